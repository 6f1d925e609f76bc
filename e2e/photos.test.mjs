import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';

import sharp from 'sharp';

import { getLuminance } from '../src/generator/luminance.js';
import { pressControl, waitForText } from './support/actions.mjs';
import { dragPhoto, getMaskCentre, pickFile, zoomIn } from './support/photos.mjs';
import { startPreview } from './support/preview.mjs';

const PHOTO_PATH = 'bench/photos/hopper.png';
const SIDE_PX = 500;
/** Mean absolute luminance difference, of 255. The mirror image of the photo differs from it by more than 40. */
const TOLERANCE = 4;
/** The mask's side on a 390 pt screen. */
const MASK_SIDE = 358;

let preview;
let page;

/** Runs in the page. Keeps the request and the pixels that the app reads for the generator. */
function recordCropReads({ photos }) {
  const { readCropPixels } = photos;
  photos.readCropPixels = async (request) => {
    const pixels = await readCropPixels(request);
    globalThis.lastCropRead = {
      ...request,
      base64: btoa(Array.from(pixels, (byte) => String.fromCharCode(byte)).join('')),
    };
    return pixels;
  };
}

async function confirmCrop() {
  await pressControl(page, 'Next');
  const { base64, ...request } = await (await page.waitForFunction(() => globalThis.lastCropRead)).jsonValue();
  return { ...request, pixels: Buffer.from(base64, 'base64') };
}

function loadPhoto() {
  return sharp(PHOTO_PATH).removeAlpha();
}

async function readPixels(source) {
  return sharp(source).resize(SIDE_PX, SIDE_PX).toColourspace('srgb').ensureAlpha().raw().toBuffer();
}

function assertSamePicture(context, pixels, expectedPixels, tolerance = TOLERANCE) {
  const [luminance, expectedLuminance] = [pixels, expectedPixels].map((rgba) => getLuminance(rgba, 'black'));
  const differenceSum = luminance.reduce((sum, value, index) => sum + Math.abs(value - expectedLuminance[index]), 0);
  const meanDifference = differenceSum / luminance.length;
  context.diagnostic(`mean luminance difference ${meanDifference.toFixed(2)}`);
  assert.ok(meanDifference < tolerance, `mean luminance difference ${meanDifference} exceeds ${tolerance}`);
}

/** Returns a JPEG whose pixels a viewer must transform by EXIF `orientation` to see the photo upright. */
async function createOrientedJpeg(orientation) {
  const isMirrored = [2, 4, 5, 7].includes(orientation);
  const storedAngle = { 1: 0, 2: 0, 3: 180, 4: 180, 5: 270, 6: 270, 7: 90, 8: 90 }[orientation];
  const landscape = await loadPhoto().extend({ left: 100, right: 100 }).flop(isMirrored).toBuffer();
  return sharp(landscape).rotate(storedAngle).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();
}

/** Returns a JPEG with the photo at `photoSidePx`, between the given margins. */
function createLargeJpeg(photoSidePx, margins) {
  return loadPhoto().resize(photoSidePx).extend(margins).jpeg({ quality: 90 }).toBuffer();
}

async function pinchPhoto(startSpan, endSpan) {
  const { x, y } = await getMaskCentre(page);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, span) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: span ? [-1, 1].map((side, id) => ({ id, x: x + 30 + (side * span) / 2, y: y - 40 })) : [],
    });
  await sendTouches('touchStart', startSpan);
  for (let span = startSpan; span <= endSpan; span += 10) await sendTouches('touchMove', span);
  await sendTouches('touchEnd');
}

/** Resolves to the pixels inside the square mask once the photo has stopped moving. */
async function captureMask() {
  const { x, y } = await getMaskCentre(page);
  const clip = { x: x - MASK_SIDE / 2, y: y - MASK_SIDE / 2, width: MASK_SIDE, height: MASK_SIDE };
  let [previous, current] = [null, await page.screenshot({ clip })];
  while (!previous?.equals(current)) {
    await page.waitForTimeout(400);
    [previous, current] = [current, await page.screenshot({ clip })];
  }
  return readPixels(current);
}

function listDesignDirectories() {
  return page.evaluate(() => globalThis.services.files.listDirectory('designs'));
}

before(async () => (preview = await startPreview()));
after(() => preview.stop());
beforeEach(async () => (page = await preview.openApp({ prepare: recordCropReads })));
afterEach(() => page.context().close());

describe('the generator gets the upright photo', () => {
  const FILES = [
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((value) => [`EXIF orientation ${value}`, 'jpeg', () => createOrientedJpeg(value)]),
    ['WebP', 'webp', () => loadPhoto().webp({ quality: 95 }).toBuffer()],
    ['AVIF', 'avif', () => loadPhoto().avif({ quality: 90, effort: 0 }).toBuffer()],
    ['GIF', 'gif', () => loadPhoto().gif({ dither: 0, effort: 1 }).toBuffer()],
    ['16-bit PNG', 'png', () => loadPhoto().toColourspace('rgb16').png().toBuffer()],
    ['progressive JPEG', 'jpeg', () => loadPhoto().jpeg({ quality: 95, progressive: true }).toBuffer()],
    ['48 MP JPEG', 'jpeg', () => createLargeJpeg(6000, { left: 1000, right: 1000 })],
    ['a 16000 x 3200 panorama', 'jpeg', () => createLargeJpeg(3200, { left: 6400, right: 6400 })],
  ];

  for (const [description, format, createFile] of FILES) {
    it(`from ${description}`, async (context) => {
      await pickFile(page, await createFile(), `image/${format}`);
      assertSamePicture(context, (await confirmCrop()).pixels, await readPixels(PHOTO_PATH));
    });
  }

  it('from a one-channel greyscale JPEG', async (context) => {
    const greyJpeg = await loadPhoto().toColourspace('b-w').jpeg({ quality: 95 }).toBuffer();
    await pickFile(page, greyJpeg);
    assertSamePicture(context, (await confirmCrop()).pixels, await readPixels(greyJpeg));
  });

  it("from a crop dragged against the image's edge", async (context) => {
    await pickFile(page, await createLargeJpeg(1000, { left: 301 }));
    await dragPhoto(page, -180, 0);
    assertSamePicture(context, (await confirmCrop()).pixels, await readPixels(PHOTO_PATH));
  });
});

describe('transparent areas', () => {
  for (const [threadColour, boardLuminance] of [
    ['black', 255],
    ['white', 0],
  ]) {
    it(`are bare board for ${threadColour} thread`, async () => {
      const circle = Buffer.from('<svg width="500" height="500"><circle cx="250" cy="250" r="150"/></svg>');
      const cutOut = sharp(PHOTO_PATH).composite([{ input: circle, blend: 'dest-in' }]);
      await pickFile(page, await cutOut.png().toBuffer(), 'image/png');
      const topRows = getLuminance((await confirmCrop()).pixels, threadColour).slice(0, 90 * SIDE_PX);
      assert.deepEqual([...new Set(topRows)], [boardLuminance]);
    });
  }
});

describe('the generator gets what the mask shows', () => {
  // The screenshot includes the mask's dotted edge and a second resampling.
  const MASK_TOLERANCE = 6;

  beforeEach(async () => {
    await pickFile(page, await createLargeJpeg(1200, { left: 200, right: 200, extendWith: 'mirror' }));
    await pressControl(page, 'Square', 'radio');
  });

  it('after the zoom buttons and a drag', async (context) => {
    await zoomIn(page, 3);
    await dragPhoto(page, 70, -90);
    const maskPixels = await captureMask();
    const { crop, pixels } = await confirmCrop();
    assert.ok(crop.x < 0.28 && crop.y > 0.3, `the drag did not move the crop: ${JSON.stringify(crop)}`);
    assertSamePicture(context, pixels, maskPixels, MASK_TOLERANCE);
  });

  it('after an off-centre pinch', async (context) => {
    await pinchPhoto(80, 220);
    const maskPixels = await captureMask();
    const { crop, pixels } = await confirmCrop();
    assert.ok(crop.h < 0.7, `the pinch did not zoom: ${JSON.stringify(crop)}`);
    assertSamePicture(context, pixels, maskPixels, MASK_TOLERANCE);
  });

  it('after the window changes size', async (context) => {
    await zoomIn(page, 3);
    await dragPhoto(page, 70, -90);
    await page.setViewportSize({ width: 320, height: 568 });
    await page.waitForTimeout(400);
    await page.setViewportSize({ width: 390, height: 844 });
    const maskPixels = await captureMask();
    assertSamePicture(context, (await confirmCrop()).pixels, maskPixels, MASK_TOLERANCE);
  });
});

describe('the stored copy', () => {
  async function importAndReadMetadata(file) {
    await pickFile(page, file);
    const { sourceImagePath } = await confirmCrop();
    const bytes = await page.evaluate(async (path) => {
      const response = await fetch(globalThis.services.files.getUri(path));
      return [...new Uint8Array(await response.arrayBuffer())];
    }, sourceImagePath);
    return sharp(Buffer.from(bytes)).metadata();
  }

  it('has no location or other EXIF data', async () => {
    const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
    const { exif, xmp } = await importAndReadMetadata(await loadPhoto().withExif(location).jpeg().toBuffer());
    assert.deepEqual([exif, xmp], [undefined, undefined]);
  });

  it('of a 12 MP photo has 4.2 MP', async () => {
    const { width, height } = await importAndReadMetadata(await createLargeJpeg(3024, { left: 1008 }));
    assert.deepEqual([width, height], [2364, 1773]);
  });
});

describe('a refused file gets a message and leaves no design', () => {
  /** Returns a JPEG whose header declares 20000 x 15000 pixels. Its data ends after 500 x 500. */
  async function createOversizedJpeg() {
    const jpeg = await loadPhoto().jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]));
    jpeg.writeUInt16BE(15000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(20000, frameHeaderOffset + 7);
    return jpeg;
  }

  const FILES = [
    ['text named as a JPEG', 'image/jpeg', () => Buffer.from('not an image'), 'That photo can’t be opened'],
    ['an empty file', 'image/png', () => Buffer.alloc(0), 'That photo can’t be opened'],
    ['a PDF', 'application/pdf', () => Buffer.from('%PDF-1.7'), 'That photo can’t be opened'],
    ['300 MP', 'image/jpeg', createOversizedJpeg, 'That photo is too large'],
  ];

  for (const [description, mimeType, createFile, expectedTitle] of FILES) {
    it(description, async () => {
      await pickFile(page, await createFile(), mimeType);
      await waitForText(page, expectedTitle);
      assert.deepEqual(await listDesignDirectories(), []);
    });
  }
});
