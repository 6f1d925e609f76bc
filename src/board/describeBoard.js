import { roundNailCount } from './nailGeometry';
import { formatLength } from './units';

export const SHAPE_LABELS = { round: 'Round', square: 'Square' };
export const SHAPE_OPTIONS = Object.entries(SHAPE_LABELS).map(([value, label]) => ({ value, label }));

/** Returns text such as "Round · 500 mm". */
export function describeBoardSize({ shape, boardSizeMm }, units) {
  return `${SHAPE_LABELS[shape]} · ${formatLength(boardSizeMm, units)}`;
}

/** Returns text such as "Round · 500 mm · 200 nails · 0.5 mm black thread". */
export function describeBoard(board, units) {
  const thread = `${board.threadMm} mm ${board.threadColour} thread`;
  return `${describeBoardSize(board, units)} · ${roundNailCount(board)} nails · ${thread}`;
}
