import UPNG from '@pdf-lib/upng';

import { THUMBNAIL_SIZE } from './thumbnail';

const LOSSLESS = 0;

/**
 * Turns runJob's output into `{ pattern, thumbnailPng }`.
 * The PNG encoder is not a worklet, so on a phone this step runs on the JS thread.
 */
export function createJobResult({ pattern, thumbnailPixels }) {
  const png = UPNG.encode([thumbnailPixels.buffer], THUMBNAIL_SIZE, THUMBNAIL_SIZE, LOSSLESS);
  return { pattern, thumbnailPng: new Uint8Array(png) };
}
