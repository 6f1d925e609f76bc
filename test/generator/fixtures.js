import { readFileSync } from 'node:fs';

import UPNG from '@pdf-lib/upng';

import { getLuminance } from '../../src/generator/luminance';

export const BOARD = {
  shape: 'round',
  boardSizeMm: 400,
  nailCount: 100,
  threadMm: 0.5,
  threadColour: 'black',
  maxLines: 500,
};

/** Returns a 500 × 500 luminance image from `getValue(x, y)`. */
export function createLuminance(getValue) {
  return new Uint8Array(500 * 500).map((_, index) => getValue(index % 500, (index / 500) | 0));
}

/** Returns 500 × 500 RGBA bytes from `getRgba(x, y)`. */
export function createPixels(getRgba) {
  const pixels = new Uint8Array(500 * 500 * 4);
  for (let index = 0; index < 500 * 500; index++) pixels.set(getRgba(index % 500, (index / 500) | 0), index * 4);
  return pixels;
}

export function decodePng(bytes) {
  const image = UPNG.decode(bytes);
  return { width: image.width, height: image.height, pixels: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

export const PORTRAIT_PIXELS = decodePng(readFileSync('bench/photos/hopper.png')).pixels;
export const PORTRAIT = getLuminance(PORTRAIT_PIXELS, 'black');

/** Returns each line of `sequence` as `[lowNail, highNail]`. */
export function getLines(sequence) {
  return sequence.slice(1).map((nail, index) => [sequence[index], nail].sort((first, second) => first - second));
}
