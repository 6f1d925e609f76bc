import { createTestPattern } from '../../test/support/seedDesign.js';
import { openDesign, pressControl, waitForText } from '../support/actions.mjs';

function createDetailScenario(stateName, design, isOnAllDevices = false) {
  return {
    name: 'detail',
    isOnAllDevices,
    designs: [design],
    async run(page, capture) {
      await openDesign(page, design.name);
      await waitForText(page, 'Delete design');
      await capture(stateName);
    },
  };
}

async function dragSlider(page, label, fraction) {
  const box = await page.getByRole('slider', { name: label }).boundingBox();
  await page.mouse.move(box.x + box.width * (fraction - 0.02), box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, box.y + box.height / 2, { steps: 3 });
}

export const SCENARIOS = [
  createDetailScenario('not-started', {}, true),
  createDetailScenario('in-progress', { board: { threadMm: 0.5, nailCount: 200 }, progress: { currentLine: 812 } }),
  createDetailScenario('finished', { progress: { currentLine: 1, completed: true } }),
  createDetailScenario('white', { board: { threadColour: 'white', threadMm: 0.15, boardSizeMm: 600 } }),
  createDetailScenario('square', { name: 'Chelsea', photo: 'chelsea', board: { shape: 'square', maxLines: 2000 } }),
  createDetailScenario('no-lines', { pattern: createTestPattern({ lineCount: 0, stopReason: 'noImprovement' }) }),
  createDetailScenario('draft', { status: 'draft' }),
  createDetailScenario('failed', { status: 'failed' }),
  {
    name: 'detail',
    isOnAllDevices: true,
    designs: [{}],
    async run(page, capture) {
      await openDesign(page);
      await pressControl(page, 'Design options');
      await capture('menu');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Zoom in on the pattern');
      await capture('full-screen');
      await page.mouse.dblclick(160, 400, { delay: 40 });
      await page.getByTestId('magnified-region').waitFor();
      await capture('zoomed');
    },
  },
  {
    name: 'replay',
    isOnAllDevices: true,
    designs: [{}],
    async run(page, capture) {
      await openDesign(page);
      await pressControl(page, 'Replay build');
      await waitForText(page, /^Line \d{3}/);
      await capture('playing');
      await pressControl(page, 'Pause');
      await capture('paused');
      await dragSlider(page, 'Line', 0.45);
      await capture('scrubbing');
      await page.mouse.up();
      await dragSlider(page, 'Line', 0.995);
      await page.mouse.up();
      await capture('ended');
    },
  },
];
