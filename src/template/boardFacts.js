import { SHAPE_LABELS } from '../board/describeBoard';
import { getNailGapMm, roundNailCount } from '../board/nailGeometry';
import { formatLength } from '../board/units';

/** Returns the `{ label, value }` rows that describe `design`. Its `units` and `threadLengthM` are optional. */
export function getBoardFacts(design) {
  const { shape, boardSizeMm, threadMm, threadColour, threadLengthM, units = 'mm' } = design;
  const threadLength = threadLengthM > 0 ? `, at least ${Math.ceil(threadLengthM)} m` : '';
  return [
    { label: 'Board', value: `${SHAPE_LABELS[shape]}, ${formatLength(boardSizeMm, units)} across` },
    { label: 'Nails', value: `${roundNailCount(design)}, ${getNailGapMm(design).toFixed(1)} mm apart` },
    { label: 'Thread to buy', value: `${threadMm} mm ${threadColour}${threadLength}` },
  ];
}

/** Returns the sentence that says where nail 0 is on a board of `shape`. */
export function describeNumbering(shape) {
  return `Nail 0 is ${shape === 'round' ? 'at the top' : 'in the top-left corner'} and the numbers run clockwise.`;
}
