import { getEstimatedHours, getThreadLengthM } from '../../src/generator/statistics';

describe('getThreadLengthM', () => {
  it.each([
    ['no line', 'round', [0], 0],
    ['four diameters of 1 m', 'round', [0, 50, 0, 50, 0], 4.2],
    ['three quarter chords of 0.707 m', 'round', [0, 25, 50, 75], 2.2],
    ['a diagonal of 1.414 m', 'square', [0, 50], 1.5],
  ])('adds 5%% to %s on a %s board', (_, shape, sequence, expected) => {
    expect(getThreadLengthM(sequence, { shape, boardSizeMm: 1010, nailCount: 100 })).toBe(expected);
  });
});

describe('getEstimatedHours', () => {
  it.each([
    [0, 0],
    [112, 0],
    [113, 0.5],
    [450, 1],
    [3000, 6.5],
    [6000, 13.5],
  ])('estimates %i lines at %d hours', (lineCount, expected) => {
    expect(getEstimatedHours(lineCount)).toBe(expected);
  });
});
