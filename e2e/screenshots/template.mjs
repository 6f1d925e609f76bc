import { createTestPattern } from '../../test/support/seedDesign.js';
import { openDesign, pressControl, waitForText } from '../support/actions.mjs';

async function openTemplate(page) {
  await openDesign(page);
  await pressControl(page, 'Print template');
  await waitForText(page, 'Print at 100%, single-sided');
}

function createMapScenario(stateName, board) {
  return {
    name: 'template',
    isOnAllDevices: true,
    designs: [{ board: { ...board, maxLines: 500 }, pattern: createTestPattern({ lineCount: 500, ...board }) }],
    async run(page, capture) {
      await openTemplate(page);
      await capture(stateName);
    },
  };
}

export const SCENARIOS = [
  createMapScenario('one-sheet', { boardSizeMm: 180, nailCount: 120 }),
  createMapScenario('many-sheets', { boardSizeMm: 1200, nailCount: 300 }),
  createMapScenario('square', { shape: 'square', boardSizeMm: 700, nailCount: 200 }),
  {
    name: 'template',
    isOnAllDevices: true,
    designs: [{ board: { nailCount: 200 } }],
    async run(page, capture) {
      await openTemplate(page);
      await capture('six-sheets');
      await pressControl(page, /^Sheet A2\./);
      await capture('close-up');
      const box = await page.getByRole('img', { name: 'Sheet A2' }).boundingBox();
      await page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 6, { delay: 40 });
      await page.getByTestId('magnified-region').waitFor();
      await capture('close-up-zoomed');
    },
  },
  {
    name: 'template',
    isOnAllDevices: true,
    designs: [{}],
    prepare: (services) => {
      services.printing.printPdf = () => Promise.reject(new Error('Printing job encountered an error'));
    },
    async run(page, capture) {
      await openTemplate(page);
      await pressControl(page, 'Print');
      await waitForText(page, 'Printing didn’t start');
      await capture('failed');
      await page.evaluate(() => {
        globalThis.services.files.writeFile = () => new Promise(() => {});
      });
      await pressControl(page, 'Share PDF');
      await capture('preparing');
    },
  },
];
