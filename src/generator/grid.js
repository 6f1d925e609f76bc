'worklet';

import { getNailPositions } from '../board/nailGeometry';
import { IMAGE_SIZE } from './luminance';

/** Side, in cells, of the grid that the generator works on. A cell is 2 × 2 pixels of the image. */
export const GRID_SIZE = IMAGE_SIZE / 2;

/** Darkness is a byte: 0 for bare board, and this for the thread's own colour. */
export const MAX_DARKNESS = 255;

/** Returns `{ x, y }` per nail, in cells. */
export function getNailCells(board) {
  const scale = GRID_SIZE / board.boardSizeMm;
  return getNailPositions(board).map(({ x, y }) => ({ x: x * scale, y: y * scale }));
}

/** Returns the darkness of each cell. For white thread that is the photo's brightness. */
export function getDarkness(luminance, threadColour) {
  const darkness = new Uint8Array(GRID_SIZE * GRID_SIZE);
  const isWhiteThread = threadColour === 'white';
  for (let y = 0, index = 0; y < GRID_SIZE; y++) {
    for (let x = 0, top = 2 * y * IMAGE_SIZE; x < GRID_SIZE; x++, index++, top += 2) {
      const bottom = top + IMAGE_SIZE;
      const brightness = (luminance[top] + luminance[top + 1] + luminance[bottom] + luminance[bottom + 1] + 2) >> 2;
      darkness[index] = isWhiteThread ? brightness : MAX_DARKNESS - brightness;
    }
  }
  return darkness;
}

/** Returns how many cells inside `shape` have each darkness. */
export function getHistogram(darkness, shape) {
  const histogram = new Uint32Array(MAX_DARKNESS + 1);
  const radius = GRID_SIZE / 2;
  for (let y = 0; y < GRID_SIZE; y++) {
    const halfWidth = shape === 'round' ? Math.floor(Math.sqrt(radius ** 2 - (y + 0.5 - radius) ** 2)) : radius;
    const centreIndex = y * GRID_SIZE + radius;
    for (let index = centreIndex - halfWidth; index < centreIndex + halfWidth; index++) histogram[darkness[index]]++;
  }
  return histogram;
}

/** Returns the lowest darkness, 0–1, that `fraction` of the cells do not exceed. */
export function getPercentile(histogram, fraction) {
  let remainingCount = fraction * histogram.reduce((sum, count) => sum + count, 0);
  const darkness = histogram.findIndex((count) => {
    remainingCount -= count;
    return remainingCount <= 0;
  });
  return darkness / MAX_DARKNESS;
}

/** Averages each row over a sliding window and returns the transposed grid. Edge cells repeat outwards. */
function blurRowsTransposed(cells, radius) {
  const output = new Float32Array(cells.length);
  const windowSize = 2 * radius + 1;
  const row = new Float32Array(GRID_SIZE + windowSize);
  for (let y = 0; y < GRID_SIZE; y++) {
    const source = cells.subarray(y * GRID_SIZE, (y + 1) * GRID_SIZE);
    row.fill(source[0], 0, radius).fill(source[GRID_SIZE - 1], radius + GRID_SIZE);
    row.set(source, radius);
    let sum = 0;
    for (let x = 0; x < windowSize; x++) sum += row[x];
    for (let x = 0; x < GRID_SIZE; x++) {
      output[x * GRID_SIZE + y] = sum / windowSize;
      sum += row[x + windowSize] - row[x];
    }
  }
  return output;
}

/** Returns the mean of the square that reaches `radius` cells from each cell. */
export function blurGrid(cells, radius) {
  return blurRowsTransposed(blurRowsTransposed(cells, radius), radius);
}

export function transposeGrid(cells) {
  const output = new Float32Array(cells.length);
  for (let y = 0, index = 0; y < GRID_SIZE; y++) {
    for (let x = 0; x < GRID_SIZE; x++, index++) output[x * GRID_SIZE + y] = cells[index];
  }
  return output;
}
