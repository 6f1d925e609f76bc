// Draws assets/sample-pattern.png: the real pattern of the sample photo, as the preview shows it.
// Run: npx tsx scripts/drawSamplePattern.mjs

import sharp from 'sharp';

import { getNailPositions } from '../src/board/nailGeometry.js';
import {
  formatNailPoints,
  getPreviewStrokeWidthMm,
  getThreadPath,
  LINES_PER_PATH,
  splitLineRange,
} from '../src/board/threadPaths.js';
import { generatePattern } from '../src/generator/generatePattern.js';
import { IMAGE_SIZE } from '../src/generator/luminance.js';
import { colors } from '../src/styles/theme.js';

const BOARD = {
  shape: 'round',
  boardSizeMm: 500,
  nailCount: 240,
  threadMm: 0.2,
  threadColour: 'black',
  maxLines: 4000,
};
const OUTPUT_SIZE_PX = 900;

const luminance = await sharp('assets/sample-photo.jpg').resize(IMAGE_SIZE, IMAGE_SIZE).greyscale().raw().toBuffer();
const { sequence, lineCount } = generatePattern({ luminance: new Uint8Array(luminance), settings: BOARD });
const nailPositions = getNailPositions(BOARD);
const nailPoints = formatNailPoints(nailPositions);
const paths = splitLineRange({ start: 0, end: lineCount }, LINES_PER_PATH).map(
  (range) => `<path d="${getThreadPath(nailPoints, sequence, range)}"/>`,
);
const nails = nailPositions.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="1.5"/>`);
const svg = `<svg width="${OUTPUT_SIZE_PX}" height="${OUTPUT_SIZE_PX}" viewBox="0 0 ${BOARD.boardSizeMm} ${BOARD.boardSizeMm}">
  <g stroke="${colors.darkBoard}" stroke-width="${getPreviewStrokeWidthMm(BOARD, lineCount)}">${paths.join('')}</g>
  <g fill="${colors.nail}">${nails.join('')}</g>
</svg>`;

await sharp(Buffer.from(svg))
  .flatten({ background: colors.lightBoard })
  .png({ palette: true, colours: 16, dither: 0 })
  .toFile('assets/sample-pattern.png');
