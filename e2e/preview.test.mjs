import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import sharp from 'sharp';

import { BOARDS } from '../bench/boards.mjs';
import { renderBoard } from '../bench/ssim.mjs';
import { getMean } from '../bench/statistics.mjs';
import { DEFAULT_BOARD } from '../src/board/boardSettings.js';
import { openDesign } from './support/actions.mjs';
import { startPreview } from './support/preview.mjs';
import { createSeed, generateFromPhoto } from './support/seed.mjs';

const TOLERANCE = 0.04;
const MODEL_SIZE_PX = 250;
const MEASURED_RADIUS = 0.85;
// The grey levels of the theme's dark and light boards, which stand for the model's 0 and 1.
const BLACK_LEVEL = 21;
const WHITE_LEVEL = 253;
// The picture spans the board and a margin of 2.5% on each side.
const PICTURE_TO_BOARD_RATIO = 1.05;

const TESTED_BOARDS = {
  ...BOARDS,
  default: DEFAULT_BOARD,
  'default white': { ...DEFAULT_BOARD, threadColour: 'white' },
  'small with 1.5 mm thread': { ...DEFAULT_BOARD, boardSizeMm: 250, nailCount: 120, threadMm: 1.5 },
  'sparse white': { ...BOARDS.white, maxLines: 500 },
  'square white': { ...BOARDS.square, threadColour: 'white', threadMm: 1 },
  'large white with 0.1 mm thread': { ...BOARDS.white, boardSizeMm: 1000, threadMm: 0.1 },
};

let preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

/** Returns the mean of a square image within `radius`, a fraction of half its side. */
function getMeanInCircle(values, sidePx, radius) {
  const convertToUnitRange = (pixel) => ((pixel + 0.5) / sidePx) * 2 - 1;
  const inside = values.filter(
    (_, index) =>
      Math.hypot(convertToUnitRange(index % sidePx), convertToUnitRange(Math.floor(index / sidePx))) < radius,
  );
  return getMean(inside);
}

async function measurePreviewBrightness(board, deviceScaleFactor) {
  const page = await preview.openApp({ deviceScaleFactor, seed: await createSeed({ designs: [{ board }] }) });
  await openDesign(page);
  const picture = await page.getByRole('button', { name: 'Zoom in on the pattern' }).locator('svg').screenshot();
  await page.context().close();
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const meanLevel = getMeanInCircle(data, info.width, MEASURED_RADIUS / PICTURE_TO_BOARD_RATIO);
  return (meanLevel - BLACK_LEVEL) / (WHITE_LEVEL - BLACK_LEVEL);
}

for (const [boardName, board] of Object.entries(TESTED_BOARDS)) {
  for (const deviceScaleFactor of [2, 3]) {
    it(`previews the ${boardName} board as dark as it will be, at ${deviceScaleFactor} pixels a point`, async (test) => {
      const { pattern } = await generateFromPhoto('bench/photos/hopper.png', board);
      const expected = getMeanInCircle(renderBoard(pattern.sequence, board), MODEL_SIZE_PX, MEASURED_RADIUS);

      const difference = (await measurePreviewBrightness(board, deviceScaleFactor)) - expected;

      test.diagnostic(`brightness ${expected.toFixed(3)}, preview differs by ${difference.toFixed(3)}`);
      assert.ok(
        Math.abs(difference) <= TOLERANCE,
        `brightness must be within ${TOLERANCE} of ${expected}, off by ${difference}`,
      );
    });
  }
}
