import { createJobResult } from '../../src/generator/jobResult';
import { renderThumbnail } from '../../src/generator/thumbnail';
import { BOARD, decodePng } from './fixtures';

// One thumbnail pixel is 2 mm. Nails 10 and 40 end a vertical line at x = 394 mm, the edge between two pixels.
const SETTINGS = { ...BOARD, boardSizeMm: 500, threadMm: 2 };
const VERTICAL_LINE = [10, 40];

function getPixel(pixels, x, y) {
  const offset = 4 * (y * 250 + x);
  return Array.from(pixels.subarray(offset, offset + 4));
}

it.each([
  ['black', [0xff, 0xfd, 0xf9, 0xff]],
  ['white', [0x17, 0x14, 0x1a, 0xff]],
])('shows the bare board for %s thread as %j', (threadColour, expected) => {
  expect(getPixel(renderThumbnail([0], { ...SETTINGS, threadColour }), 125, 125)).toEqual(expected);
});

// Half of the light is 0.65 of the way from black to white in sRGB, and the nearest of 16 levels is 10/15.
it.each(['black', 'white'])('mixes a pixel that %s thread half covers in linear light', (threadColour) => {
  const pixels = renderThumbnail(VERTICAL_LINE, { ...SETTINGS, threadColour });
  expect(getPixel(pixels, 197, 125)).toEqual([178, 175, 175, 255]);
});

it('draws a line at its true position and width', () => {
  const pixels = renderThumbnail([25, 75], { ...SETTINGS, boardSizeMm: 250 });
  expect([123, 124, 125, 126].map((y) => getPixel(pixels, 60, y)[0])).toEqual([0xff, 0x17, 0x17, 0xff]);
});

it('encodes to a PNG without loss', () => {
  const thumbnailPixels = renderThumbnail([0, 37, 81, 12, 60], SETTINGS);
  const { width, height, pixels } = decodePng(createJobResult({ thumbnailPixels }).thumbnailPng);
  expect([width, height, Buffer.compare(pixels, thumbnailPixels)]).toEqual([250, 250, 0]);
});
