import { getNailGapMm, getNailPositions, roundNailCount } from '../../src/board/nailGeometry';

const ROUND_BOARD = { shape: 'round', boardSizeMm: 400, nailCount: 200 };
const SQUARE_BOARD = { shape: 'square', boardSizeMm: 410, nailCount: 80 };

describe('getNailPositions', () => {
  it.each([
    [0, 200, 5],
    [50, 395, 200],
    [100, 200, 395],
    [150, 5, 200],
  ])('puts nail %i of a round board at (%d, %d)', (nail, x, y) => {
    expect(getNailPositions(ROUND_BOARD)[nail]).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it.each([
    [0, 5, 5],
    [1, 25, 5],
    [20, 405, 5],
    [40, 405, 405],
    [60, 5, 405],
    [79, 5, 25],
  ])('puts nail %i of a square board at (%d, %d)', (nail, x, y) => {
    expect(getNailPositions(SQUARE_BOARD)[nail]).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

describe('roundNailCount', () => {
  it.each([
    ['round', 201, 201],
    ['square', 201, 200],
    ['square', 202, 204],
    ['square', 399, 400],
  ])('gives a %s board with nailCount %i a total of %i', (shape, nailCount, expected) => {
    expect(roundNailCount({ shape, nailCount })).toBe(expected);
  });
});

describe('getNailGapMm', () => {
  it.each([
    [ROUND_BOARD, 6.126],
    [SQUARE_BOARD, 20],
  ])('measures adjacent nails of %j', (board, expected) => {
    expect(getNailGapMm(board)).toBeCloseTo(expected, 3);
  });
});
