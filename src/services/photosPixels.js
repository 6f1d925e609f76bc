import UPNG from '@pdf-lib/upng';

/** Returns the straight-alpha, 8-bit RGBA pixels of a base64-encoded PNG of any colour type and depth. */
export function decodePng(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  const [pixelBuffer] = UPNG.toRGBA8(UPNG.decode(bytes.buffer));
  return new Uint8Array(pixelBuffer);
}

/**
 * Returns the side after each resize from `sourceSidePx` to `targetSidePx`. Android resizes in one bilinear step,
 * which aliases beyond 2:1, so no step reduces by more than that.
 */
export function getResizeSteps(sourceSidePx, targetSidePx) {
  if (sourceSidePx <= 2 * targetSidePx) return [targetSidePx];
  const halvedSidePx = Math.ceil(sourceSidePx / 2);
  return [halvedSidePx, ...getResizeSteps(halvedSidePx, targetSidePx)];
}
