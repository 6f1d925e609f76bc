import { getLuminance, getSuggestedThreadColour } from '../../src/generator/luminance';
import { createPixels } from './fixtures';

const createGrey = (value) => [value, value, value, 255];

describe('getLuminance', () => {
  it.each([
    ['red', [255, 0, 0, 255], 'black', 76],
    ['green', [0, 255, 0, 255], 'black', 150],
    ['blue', [0, 0, 255, 255], 'white', 29],
    ['white', [255, 255, 255, 255], 'white', 255],
    ['transparent black', [0, 0, 0, 0], 'black', 255],
    ['transparent white', [255, 255, 255, 0], 'white', 0],
    ['20% opaque black', [0, 0, 0, 51], 'black', 204],
  ])('converts %s %j for %s thread to %i', (_, rgba, threadColour, expected) => {
    expect(
      new Set(
        getLuminance(
          createPixels(() => rgba),
          threadColour,
        ),
      ),
    ).toEqual(new Set([expected]));
  });

  it('keeps row-major order', () => {
    const pixels = createPixels((x, y) => createGrey(x === 3 && y === 2 ? 0 : 255));
    expect(getLuminance(pixels, 'black').indexOf(0)).toBe(1003);
  });

  it('rejects an image of another size', () => {
    expect(() => getLuminance(new Uint8Array(16), 'black')).toThrow(
      'pixels must hold 1000000 RGBA bytes, received length 16',
    );
  });
});

describe('getSuggestedThreadColour', () => {
  it.each([
    [154, 'black'],
    [153, null],
    [102, null],
    [101, 'white'],
  ])('answers grey %i with %s', (value, expected) => {
    expect(
      getSuggestedThreadColour(
        createPixels(() => createGrey(value)),
        'round',
      ),
    ).toBe(expected);
  });

  it.each([
    ['round', 'white'],
    ['square', null],
  ])('answers a dark disc with white corners on a %s board with %s', (shape, expected) => {
    const pixels = createPixels((x, y) => createGrey(Math.hypot(x - 250, y - 250) < 251 ? 90 : 255));
    expect(getSuggestedThreadColour(pixels, shape)).toBe(expected);
  });

  it('ignores a thin transparent border', () => {
    const pixels = createPixels((x) => (x < 475 ? createGrey(155) : [0, 0, 0, 0]));
    expect(getSuggestedThreadColour(pixels, 'square')).toBe('black');
  });

  it.each([20, 235])('suggests nothing for a logo of grey %i on a transparent ground', (grey) => {
    const pixels = createPixels((x) => (x < 250 ? createGrey(grey) : [0, 0, 0, 0]));
    expect(getSuggestedThreadColour(pixels, 'square')).toBeNull();
  });

  it('suggests nothing for a fully transparent image', () => {
    expect(getSuggestedThreadColour(new Uint8Array(1000000), 'round')).toBeNull();
  });
});
