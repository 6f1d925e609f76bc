'worklet';

/** Side, in pixels, of the square image that spans the whole board. */
export const IMAGE_SIZE = 500;

const BYTES_PER_PIXEL = 4;
// A cut-out's ground is bare board in either colour, so its brightness says nothing: a dark logo suits black thread.
const MIN_OPAQUE_FRACTION = 0.9;
const MIN_BRIGHTNESS_FOR_BLACK_THREAD = 0.6;
const MAX_BRIGHTNESS_FOR_WHITE_THREAD = 0.4;
// An odd stride does not lock on to two-pixel patterns, and 10,000 samples fix a mean to about 0.005.
const BRIGHTNESS_SAMPLE_STRIDE = 5;

function assertPixels(pixels) {
  const expectedLength = IMAGE_SIZE * IMAGE_SIZE * BYTES_PER_PIXEL;
  if (pixels?.length !== expectedLength) {
    throw new RangeError(`pixels must hold ${expectedLength} RGBA bytes, received length ${pixels?.length}`);
  }
}

/** Returns the Rec. 601 luma, 0–255, of each RGBA pixel. Transparent areas take the bare board's value. */
export function getLuminance(pixels, threadColour) {
  assertPixels(pixels);
  const boardLuma = threadColour === 'white' ? 0 : 255;
  const luminance = new Uint8ClampedArray(IMAGE_SIZE * IMAGE_SIZE);
  for (let index = 0, offset = 0; index < luminance.length; index++, offset += BYTES_PER_PIXEL) {
    const luma = 0.299 * pixels[offset] + 0.587 * pixels[offset + 1] + 0.114 * pixels[offset + 2];
    luminance[index] = boardLuma + ((luma - boardLuma) * pixels[offset + 3]) / 255;
  }
  return new Uint8Array(luminance.buffer);
}

/** Returns the alpha-weighted mean brightness, 0–1, inside `shape`, or null for a cut-out. */
function getMeanBrightness(pixels, shape) {
  const radius = IMAGE_SIZE / 2;
  const firstSample = Math.floor(BRIGHTNESS_SAMPLE_STRIDE / 2);
  let lumaSum = 0;
  let alphaSum = 0;
  let sampleCount = 0;
  for (let y = firstSample; y < IMAGE_SIZE; y += BRIGHTNESS_SAMPLE_STRIDE) {
    const halfWidth = shape === 'round' ? Math.sqrt(radius ** 2 - (y + 0.5 - radius) ** 2) : radius;
    for (let x = Math.round(radius - halfWidth) + firstSample; x < radius + halfWidth; x += BRIGHTNESS_SAMPLE_STRIDE) {
      const offset = (y * IMAGE_SIZE + x) * BYTES_PER_PIXEL;
      const alpha = pixels[offset + 3];
      lumaSum += alpha * (299 * pixels[offset] + 587 * pixels[offset + 1] + 114 * pixels[offset + 2]);
      alphaSum += alpha;
      sampleCount++;
    }
  }
  if (alphaSum < MIN_OPAQUE_FRACTION * 255 * sampleCount) return null;
  // The sums are integers, so a brightness exactly at a threshold compares equal to it.
  return lumaSum / (alphaSum * 1000 * 255);
}

/** Returns 'black' for a bright photo, 'white' for a dark one, and null when either thread suits it. */
export function getSuggestedThreadColour(pixels, shape) {
  assertPixels(pixels);
  const brightness = getMeanBrightness(pixels, shape);
  if (brightness === null) return null;
  if (brightness > MIN_BRIGHTNESS_FOR_BLACK_THREAD) return 'black';
  return brightness < MAX_BRIGHTNESS_FOR_WHITE_THREAD ? 'white' : null;
}
