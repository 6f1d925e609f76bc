'worklet';

import { roundNailCount } from '../board/nailGeometry';
import { GRID_SIZE } from './grid';

// The eye averages thread and board in linear light, where white on black shows more than black on white.
const OPACITY_FACTORS = { black: 0.6, white: 1.7 };
// Mean length of a chosen line, as a fraction of the board's size.
const MEAN_LINE_LENGTH = 0.8;
// The picture is in which pairs are left out: a board that uses all of them shows a rosette, whatever the photo.
const USABLE_PAIR_FRACTION = 0.2;
// Area inside the nails, as a fraction of the board's bounding square.
const AREA_FRACTIONS = { round: Math.PI / 4, square: 0.9 };

/** Returns the darkness that one line adds to a cell that it crosses. */
export function getOpacity({ threadColour, threadMm, boardSizeMm }) {
  return (OPACITY_FACTORS[threadColour] * threadMm) / (boardSizeMm / GRID_SIZE);
}

/** Returns the mean darkness that the board's lines can supply. */
export function getDarknessBudget(settings) {
  const nailCount = roundNailCount(settings);
  const lineCount = Math.min(settings.maxLines, (USABLE_PAIR_FRACTION * nailCount * (nailCount - 1)) / 2);
  return (lineCount * MEAN_LINE_LENGTH * getOpacity(settings)) / (AREA_FRACTIONS[settings.shape] * GRID_SIZE);
}
