import { openDesign, pressControl, typeText, waitForText } from '../support/actions.mjs';
import { createSeed } from '../support/seed.mjs';

const IN_PROGRESS = { progress: { currentLine: 1411 } };
const HELP_SEEN = { hasSeenThreadingHelp: true };

// Headless Chromium has no voices. These functions run in the page, so each must be self-contained.
function simulateVoice(services) {
  services.speech.checkAvailability = async () => true;
  services.speech.speak = async () => 'done';
}

function simulateNoVoice(services) {
  services.speech.checkAvailability = async () => false;
}

async function openGuide(page) {
  await openDesign(page);
  await pressControl(page, /^(Start threading|Resume)/);
  await waitForText(page, 'Repeat');
}

async function readSequence(design) {
  const { records } = await createSeed({ designs: [design] });
  return JSON.parse(records.find(([key]) => key.startsWith('pattern:'))[1]).sequence;
}

async function typeNails(page, previousNail, lastNail) {
  await typeText(page, 'Nail before', String(previousNail));
  await typeText(page, 'Last nail', String(lastNail));
}

function createScenario(scenario) {
  return { name: 'guide', designs: [IN_PROGRESS], settings: HELP_SEEN, prepare: simulateVoice, ...scenario };
}

export const SCENARIOS = [
  createScenario({
    isOnAllDevices: true,
    designs: [{}],
    settings: undefined,
    async run(page, capture) {
      await openGuide(page);
      await capture('help');
      await pressControl(page, 'Got it');
      await capture('tie-on');
    },
  }),
  createScenario({
    isOnAllDevices: true,
    async run(page, capture) {
      await openGuide(page);
      await capture('resumed');
      await page.keyboard.press('ArrowUp');
      await waitForText(page, 'Line 1412:');
      await capture('line');
      await pressControl(page, 'Hands-free');
      await capture('hands-free');
      await pressControl(page, 'Guide options');
      await capture('options');
      await pressControl(page, 'Lost your place?');
      const sequence = await readSequence(IN_PROGRESS);
      await typeNails(page, sequence[1403], sequence[1404]);
      await capture('search-found');
    },
  }),
  createScenario({
    async run(page, capture) {
      await openGuide(page);
      await pressControl(page, /Not there/);
      await capture('search-empty');
      await typeNails(page, 12, 13);
      await capture('search-not-found');
      await typeNails(page, 12, 900);
      await capture('search-invalid');
      const sequence = await readSequence(IN_PROGRESS);
      await typeNails(page, sequence[1404], sequence[1403]);
      await capture('search-reversed');
      await pressControl(page, 'By line number', 'radio');
      await typeText(page, 'Line number', '2000');
      await capture('search-line-number');
    },
  }),
  createScenario({
    isOnAllDevices: true,
    prepare: simulateNoVoice,
    async run(page, capture) {
      await openGuide(page);
      await capture('no-voice');
      await page.evaluate(() => {
        globalThis.services.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));
      });
      await pressControl(page, 'Next line');
      await waitForText(page, 'isn’t saved');
      await capture('save-failed');
    },
  }),
  createScenario({
    designs: [{ progress: { currentLine: 600 }, board: { shape: 'square', threadColour: 'white', threadMm: 0.15 } }],
    async run(page, capture) {
      await openGuide(page);
      await capture('square-white');
    },
  }),
  createScenario({
    isOnAllDevices: true,
    designs: [{ board: { maxLines: 2000 }, progress: { currentLine: 2000 } }],
    async run(page, capture) {
      await openGuide(page);
      await pressControl(page, 'Next line');
      await capture('finished');
      await pressControl(page, 'Thread it again');
      await capture('restart');
    },
  }),
];
