'worklet';

import { GRID_SIZE } from './grid';

// The eye averages thread and board in linear light, where white on black shows more than black on white.
const OPACITY_FACTORS = { black: 0.6, white: 1.7 };
// Mean length of a chosen line, as a fraction of the board's size.
const MEAN_LINE_LENGTH = 0.8;
const AREA_FRACTIONS = { round: Math.PI / 4, square: 0.9 };

/** Returns the darkness that one line adds to a cell that it crosses. */
export function getOpacity({ threadColour, threadMm, boardSizeMm }) {
  return (OPACITY_FACTORS[threadColour] * threadMm) / (boardSizeMm / GRID_SIZE);
}

/** Returns the mean darkness that `maxLines` lines can supply. */
export function getDarknessBudget(settings) {
  return (settings.maxLines * MEAN_LINE_LENGTH * getOpacity(settings)) / (AREA_FRACTIONS[settings.shape] * GRID_SIZE);
}
