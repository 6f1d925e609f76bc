import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, it } from 'node:test';

import sharp from 'sharp';

import { getMean } from '../bench/statistics.mjs';
import { openDesign, openSampleBoardSettings, pressControl, typeText, waitForText } from './support/actions.mjs';
import { pickFile } from './support/photos.mjs';
import { startPreview } from './support/preview.mjs';
import { createSeed } from './support/seed.mjs';

const COMPARISON_SIZE_PX = 48;

let preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

/** Resolves to the grey levels of the middle 60% of an image. */
async function readCentre(image) {
  const sidePx = Math.round(COMPARISON_SIZE_PX * 0.6);
  const offsetPx = Math.round((COMPARISON_SIZE_PX - sidePx) / 2);
  const resized = sharp(image).resize(COMPARISON_SIZE_PX, COMPARISON_SIZE_PX);
  return [
    ...(await resized
      .extract({ left: offsetPx, top: offsetPx, width: sidePx, height: sidePx })
      .greyscale()
      .raw()
      .toBuffer()),
  ];
}

function getCorrelation(first, second) {
  const getCovariance = (a, b) => getMean(a.map((value, index) => value * b[index])) - getMean(a) * getMean(b);
  return getCovariance(first, second) / Math.sqrt(getCovariance(first, first) * getCovariance(second, second));
}

async function assertPatternResembles(page, photoPath) {
  const picture = await page.getByRole('button', { name: 'Zoom in on the pattern' }).screenshot();
  const correlation = getCorrelation(await readCentre(picture), await readCentre(photoPath));
  assert.ok(correlation > 0.6, `correlation with ${photoPath} must exceed 0.6, received ${correlation}`);
}

it('turns the sample photo into a portrait that is still there after a restart', async () => {
  const page = await preview.openApp();
  await openSampleBoardSettings(page);
  await pressControl(page, 'Generate');
  await waitForText(page, 'Start threading');

  await page.reload();
  await openDesign(page, 'My string art');

  await assertPatternResembles(page, 'assets/sample-photo.jpg');
});

it('turns a chosen photo into a square pattern in white thread', async () => {
  const photoPath = 'bench/photos/astronaut.png';
  const page = await preview.openApp();
  await pickFile(page, await readFile(photoPath), 'image/png');
  await pressControl(page, 'Square', 'radio');
  await pressControl(page, 'Next');
  await typeText(page, 'Thread thickness', '0,25');
  await pressControl(page, 'White thread', 'radio');

  await pressControl(page, 'Generate');

  await waitForText(page, 'Square · 500 mm · 200 nails · 0.25 mm white thread');
  await assertPatternResembles(page, photoPath);
});

it('does not cancel the generation with the second tap on Generate', async () => {
  const page = await preview.openApp();
  await openSampleBoardSettings(page);
  const box = await page.getByRole('button', { name: 'Generate' }).boundingBox();
  const session = await page.context().newCDPSession(page);
  const click = { x: box.x + box.width / 2, y: box.y + box.height / 2, button: 'left', clickCount: 1 };
  const startSeconds = Date.now() / 1000;
  await page.evaluate(() => void (globalThis.services.photos.readCropPixels = () => new Promise(() => {})));

  // Explicit timestamps keep the taps 150 ms apart on a slow machine too.
  for (const timestamp of [startSeconds, startSeconds + 0.15]) {
    await session.send('Input.dispatchMouseEvent', { type: 'mousePressed', timestamp, ...click });
    await session.send('Input.dispatchMouseEvent', { type: 'mouseReleased', timestamp, ...click });
    await waitForText(page, /Preparing your photo|Cancelled/);
  }

  assert.equal(await page.getByText('Cancelled').count(), 0);
});

it('closes a sheet with a tap outside it', async () => {
  const page = await preview.openApp({ seed: await createSeed({ designs: [{}] }) });
  await openDesign(page);
  await pressControl(page, 'Start threading');
  await waitForText(page, 'How to thread');

  await page.mouse.click(195, 120);

  await assert.doesNotReject(page.getByText('How to thread').waitFor({ state: 'detached' }));
});

it('resumes at the same line after a restart', async () => {
  const seed = await createSeed({
    designs: [{ progress: { currentLine: 1199 } }],
    settings: { hasSeenThreadingHelp: true },
  });
  const page = await preview.openApp({ seed });
  await openDesign(page);
  await pressControl(page, /^Resume/);
  await page.keyboard.press('ArrowUp');
  await waitForText(page, 'Line 1200:');

  await page.reload();
  await openDesign(page);

  assert.match(await page.getByRole('button', { name: /^Resume/ }).textContent(), /line 1200 of/);
});
