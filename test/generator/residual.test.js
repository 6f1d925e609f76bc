import * as fc from 'fast-check';

import { createResidual } from '../../src/generator/residual';
import { BOARD } from './fixtures';

const UNIFORM_TARGET = { darkness: new Float32Array(62500).fill(0.5), weights: new Float32Array(62500).fill(1) };

const boardArbitrary = fc.record({
  shape: fc.constantFrom('round', 'square'),
  boardSizeMm: fc.constantFrom(150, 500, 1200),
  threadMm: fc.constantFrom(0.1, 0.5, 2),
});
const lineArbitrary = fc
  .tuple(fc.nat(99), fc.integer({ min: 6, max: 94 }))
  .map(([from, offset]) => [from, (from + offset) % 100]);

function assertForAnyLines(assertResidual) {
  const property = fc.property(boardArbitrary, lineArbitrary, lineArbitrary, (board, firstLine, secondLine) => {
    assertResidual(createResidual(UNIFORM_TARGET, { ...BOARD, ...board }), firstLine, secondLine);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
}

it('scores every line of a uniform target alike', () => {
  assertForAnyLines(({ scoreLine }, firstLine, secondLine) => {
    expect(scoreLine(...firstLine)).toBeCloseTo(scoreLine(...secondLine), 6);
  });
});

it('never raises a score', () => {
  assertForAnyLines(({ scoreLine, subtractLine }, firstLine, secondLine) => {
    const scoreBefore = scoreLine(...secondLine);
    subtractLine(...firstLine);
    expect(scoreLine(...secondLine)).toBeLessThanOrEqual(scoreBefore);
  });
});

it('scores a line the same in both directions', () => {
  assertForAnyLines(({ scoreLine, subtractLine }, firstLine, [from, to]) => {
    subtractLine(...firstLine);
    expect(scoreLine(from, to)).toBe(scoreLine(to, from));
  });
});

// factor × threadMm / (boardSizeMm / 500) in image pixels, spread over a width of 6 pixels.
it.each([
  ['black', 0.5, 500, 0.05],
  ['black', 1, 500, 0.1],
  ['black', 0.5, 1000, 0.025],
  ['white', 0.6, 500, 0.17],
])('lowers a line of %s %d mm thread on a %i mm board by %d', (threadColour, threadMm, boardSizeMm, expected) => {
  const { scoreLine, subtractLine } = createResidual(UNIFORM_TARGET, { ...BOARD, threadColour, threadMm, boardSizeMm });
  const scoreBefore = scoreLine(10, 40);
  subtractLine(10, 40);
  expect(scoreBefore - scoreLine(10, 40)).toBeCloseTo(expected, 4);
});

it('lowers the score of a horizontal line when a vertical one crosses it', () => {
  const { scoreLine, subtractLine } = createResidual(UNIFORM_TARGET, BOARD);
  const scoreBefore = scoreLine(25, 75);
  subtractLine(0, 50);
  expect(scoreLine(25, 75)).toBeLessThan(scoreBefore);
});

it('goes below zero where there is too much thread', () => {
  const { scoreLine, subtractLine } = createResidual(UNIFORM_TARGET, { ...BOARD, boardSizeMm: 150, threadMm: 2 });
  subtractLine(0, 50);
  expect(scoreLine(0, 50)).toBeLessThan(0);
});
