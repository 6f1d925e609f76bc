import * as fc from 'fast-check';

import { DEFAULT_BOARD } from '../../src/board/boardSettings';

export const DESIGN = { name: 'The General', ...DEFAULT_BOARD };

/** Any valid board, to a tenth of a millimetre, on either paper. */
export const TEMPLATE_ARBITRARY = fc.record(
  {
    shape: fc.constantFrom('round', 'square'),
    boardSizeMm: fc.integer({ min: 1500, max: 12000 }).map((tenths) => tenths / 10),
    nailCount: fc.integer({ min: 60, max: 400 }),
    paper: fc.constantFrom('A4', 'Letter'),
  },
  { noNullPrototype: true },
);

export function getExpectedNailCount({ shape, nailCount }) {
  return shape === 'square' ? 4 * Math.round(nailCount / 4) : nailCount;
}
