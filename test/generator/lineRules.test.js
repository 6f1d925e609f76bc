import { isLineAllowed } from '../../src/generator/lineRules';

describe('isLineAllowed with 80 nails', () => {
  it.each([
    ['round', 10, 10, false],
    ['round', 10, 15, false],
    ['round', 10, 16, true],
    ['round', 2, 77, false],
    ['round', 2, 76, true],
    ['square', 3, 17, false],
    ['square', 0, 20, false],
    ['square', 20, 35, false],
    ['square', 25, 40, false],
    ['square', 0, 60, false],
    ['square', 0, 70, false],
    ['square', 18, 23, false],
    ['square', 18, 24, true],
    ['square', 0, 21, true],
    ['square', 0, 59, true],
    ['square', 1, 60, true],
    ['square', 19, 40, true],
  ])('on a %s board answers %i–%i with %s in both directions', (shape, first, second, expected) => {
    expect([isLineAllowed(first, second, 80, shape), isLineAllowed(second, first, 80, shape)]).toEqual([
      expected,
      expected,
    ]);
  });
});
