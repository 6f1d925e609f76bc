'worklet';

import { getNailCells, GRID_SIZE, transposeGrid } from './grid';
import { getOpacity } from './opacity';

const LINE_WIDTH_CELLS = 3;
// Thread at least this opaque is sampled in every row.
const DENSE_SAMPLING_OPACITY = 0.15;

/**
 * Returns the rows between two samples of a line. Thick thread gives few lines, each of which shows, so it gets
 * dense samples in about the same run time. A stride above the line width would step over crossing lines.
 */
function getSampleStride(opacity) {
  return Math.min(LINE_WIDTH_CELLS, Math.max(1, Math.round(DENSE_SAMPLING_OPACITY / opacity)));
}

/**
 * Returns the grid and the nails twice: as they are, and transposed. Each line is steep in one of the two views,
 * where it crosses every row once and its cell index grows by a constant step. That halves the cost of a sample.
 */
function createViews({ darkness, weights }, settings) {
  const nails = getNailCells(settings);
  const nailXs = nails.map(({ x }) => x);
  const nailYs = nails.map(({ y }) => y);
  // A line improves a cell only if more than half of what it adds is missing there. This matters for thick thread.
  const breakEvenDarkness = getOpacity(settings) / LINE_WIDTH_CELLS / 2;
  const cells = darkness.map((value, index) => (value - breakEvenDarkness) * weights[index]);
  return [
    { cells, weights, nailXs, nailYs },
    { cells: transposeGrid(cells), weights: transposeGrid(weights), nailXs: nailYs, nailYs: nailXs },
  ];
}

/**
 * Returns the weighted darkness that thread has yet to supply, as `{ scoreLine, subtractLine }`.
 *
 * The residual is signed, so darkening a light area counts against a line. It only ever falls, and a line has the
 * same score in both directions; findBestLine depends on both.
 */
export function createResidual(target, settings) {
  const [upright, transposed] = createViews(target, settings);
  const opacity = getOpacity(settings);
  const sampleStride = getSampleStride(opacity);

  /** Returns the line's view, its rows, its x at the centre of `firstRow`, and the change in x per row. */
  function traceLine(fromNail, toNail) {
    const deltaX = upright.nailXs[toNail] - upright.nailXs[fromNail];
    const deltaY = upright.nailYs[toNail] - upright.nailYs[fromNail];
    const view = deltaY * deltaY >= deltaX * deltaX ? upright : transposed;
    const { nailXs, nailYs } = view;
    const topNail = nailYs[fromNail] < nailYs[toNail] ? fromNail : toNail;
    const bottomNail = fromNail + toNail - topNail;
    const slope = view === upright ? deltaX / deltaY : deltaY / deltaX;
    const firstRow = (nailYs[topNail] + 0.5) | 0;
    const endRow = (nailYs[bottomNail] + 0.5) | 0;
    return { view, firstRow, endRow, firstX: nailXs[topNail] + slope * (firstRow + 0.5 - nailYs[topNail]), slope };
  }

  /** Returns the mean residual along the line. */
  function scoreLine(fromNail, toNail) {
    const { view, firstRow, endRow, firstX, slope } = traceLine(fromNail, toNail);
    const { cells } = view;
    const step = sampleStride * (GRID_SIZE + slope);
    // Two samples per iteration spare the interpreter half of the loop's bookkeeping.
    const pairStep = 2 * step;
    const pairCount = ((endRow - firstRow + sampleStride - 1) / (2 * sampleStride)) | 0;
    const start = firstRow * GRID_SIZE + firstX;
    const end = start + pairCount * pairStep - step;
    let sum = 0;
    for (let position = start; position < end; position += pairStep) {
      sum += cells[position | 0] + cells[(position + step) | 0];
    }
    return sum / (2 * pairCount);
  }

  /** Subtracts the line from both views. Nails are at least one cell from the edge, so no index leaves its row. */
  function subtractLine(fromNail, toNail) {
    const { view, firstRow, endRow, firstX, slope } = traceLine(fromNail, toNail);
    const { cells, weights } = view;
    const otherCells = (view === upright ? transposed : upright).cells;
    const amount = (opacity * Math.hypot(1, slope)) / LINE_WIDTH_CELLS;
    for (let row = firstRow, x = firstX; row < endRow; row++, x += slope) {
      const column = x | 0;
      const index = row * GRID_SIZE + column;
      const otherIndex = column * GRID_SIZE + row;
      otherCells[otherIndex - GRID_SIZE] = cells[index - 1] -= amount * weights[index - 1];
      otherCells[otherIndex] = cells[index] -= amount * weights[index];
      otherCells[otherIndex + GRID_SIZE] = cells[index + 1] -= amount * weights[index + 1];
    }
  }

  return { scoreLine, subtractLine };
}
