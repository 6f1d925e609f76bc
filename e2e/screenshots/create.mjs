import { openDesign, openSampleBoardSettings, pressControl, typeText, waitForText } from '../support/actions.mjs';

const KEYBOARD_HEIGHT = 300;

/** Runs in the page. A job shows its first 1200 lines and then waits; `failJob()` makes it crash. */
function holdGenerator(services) {
  const { startJob } = services.generator;
  services.generator.startJob = ({ onProgress, ...input }) => {
    const job = startJob({ ...input, onProgress: (progress) => progress.lineCount <= 1200 && onProgress(progress) });
    const result = new Promise((resolve, reject) => (globalThis.failJob = () => reject(new Error('Out of memory'))));
    return { cancel: job.cancel, result };
  };
}

export const SCENARIOS = [
  {
    name: 'board',
    isOnAllDevices: true,
    async run(page, capture) {
      await openSampleBoardSettings(page);
      await capture('new');
      await typeText(page, 'Name', ' ');
      await typeText(page, 'Diameter', '1e3');
      await typeText(page, 'Nails', '50');
      await typeText(page, 'Thread thickness', '3');
      await typeText(page, 'Max lines', '');
      await capture('errors');
    },
  },
  {
    name: 'board',
    prepare: (services) =>
      (services.photos.readCropPixels = async () =>
        new Uint8Array(500 * 500 * 4).map((_, index) => (index % 4 === 3 ? 255 : 40))),
    async run(page, capture) {
      await openSampleBoardSettings(page);
      await capture('colour-warning');
      await pressControl(page, 'Use white');
      await pressControl(page, 'Square', 'radio');
      await typeText(page, 'Nails', '202');
      await capture('square-rounded');
      await typeText(page, 'Side', '180');
      await capture('nails-too-close');
      await pressControl(page, 'Go back');
      await capture('discard');
      await pressControl(page, 'Keep editing');
      // The browser has no keyboard; a shorter window shows the room that one leaves.
      await page.setViewportSize({ width: 390, height: 844 - KEYBOARD_HEIGHT });
      await page.getByRole('textbox', { name: 'Max lines' }).focus();
      await capture('keyboard');
    },
  },
  {
    name: 'board',
    isOnAllDevices: true,
    designs: [{ progress: { currentLine: 1412 } }],
    async run(page, capture) {
      await openDesign(page);
      await pressControl(page, 'Edit settings');
      await capture('editing');
      await typeText(page, 'Nails', '200');
      await pressControl(page, 'Generate');
      await capture('reset-confirmation');
    },
  },
  {
    name: 'generating',
    isOnAllDevices: true,
    designs: [{ status: 'draft' }],
    prepare: holdGenerator,
    async run(page, capture) {
      await openDesign(page);
      await pressControl(page, 'Generate');
      await waitForText(page, /^1\d{3}$/);
      await capture('running');
      await pressControl(page, 'Cancel');
      await capture('cancelled');
      await pressControl(page, 'Generate again');
      await waitForText(page, 'No connection needed');
      await page.evaluate(() => globalThis.failJob());
      await capture('failed');
    },
  },
  {
    name: 'generating',
    designs: [{ status: 'failed', photo: 'chelsea', board: { shape: 'square' } }],
    prepare: (services) => (services.photos.readCropPixels = () => new Promise(() => {})),
    async run(page, capture) {
      await pressControl(page, 'Retry');
      await capture('preparing');
    },
  },
];
