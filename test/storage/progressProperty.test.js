import * as fc from 'fast-check';

import { jumpToLine, stepBack, stepForward } from '../../src/threading/steps';
import { createTestPattern, seedDesign } from '../support/seedDesign';
import { createStorageServices, startDesignStore } from '../support/storage';

const LINE_COUNT = 12;
const SETTLE_DURATION_MS = 600000;
const INSTANT_WRITE = { delayMs: 0, isFailing: false };

const commandArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant({ type: 'step' }) },
  { weight: 2, arbitrary: fc.constant({ type: 'back' }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('jump'), line: fc.nat(LINE_COUNT + 1) }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(3000) }) },
  { weight: 1, arbitrary: fc.constant({ type: 'kill' }) },
);
const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 60 });
const writesArbitrary = fc.array(fc.record({ delayMs: fc.nat(2500), isFailing: fc.boolean() }), { maxLength: 40 });

function getPosition({ currentLine, completed }) {
  return { currentLine, completed };
}

/** Runs `commands` against storage whose nth write behaves as `writes[n]`, and then lets every write settle. */
async function simulateThreading(commands, writes) {
  const services = createStorageServices();
  await seedDesign(services, { id: 'a', pattern: createTestPattern({ lineCount: LINE_COUNT }) });
  const { setItem } = services.keyValueStore;
  const pendingWrites = [...writes];
  const restarts = [];
  let lastWritten = { currentLine: 0, completed: false };

  services.keyValueStore.setItem = async (key, value) => {
    const { delayMs, isFailing } = pendingWrites.shift() ?? INSTANT_WRITE;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isFailing) throw new Error('Database error');
    await setItem(key, value);
    lastWritten = getPosition(JSON.parse(value));
  };

  let store = await startDesignStore(services);
  const getProgress = () => store.getEntry('a').progress;
  const handlers = {
    step: () => void store.saveProgress('a', stepForward(getProgress(), LINE_COUNT)),
    back: () => void store.saveProgress('a', stepBack(getProgress())),
    jump: ({ line }) => void store.saveProgress('a', jumpToLine(getProgress(), line, LINE_COUNT)),
    wait: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    async kill() {
      // Without their timers, the old process's writes and retries never happen.
      await jest.advanceTimersByTimeAsync(0);
      jest.clearAllTimers();
      store = await startDesignStore(services);
      restarts.push({ resumed: getPosition(getProgress()), lastWritten });
    },
  };
  for (const command of commands) await handlers[command.type](command);
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return { restarts, onScreen: getPosition(getProgress()), lastWritten };
}

beforeEach(() => jest.useFakeTimers());

describe('any mix of steps, backs, jumps, slow or failed writes and kills', () => {
  it('resumes at the last line written', async () => {
    const property = fc.asyncProperty(commandsArbitrary, writesArbitrary, async (commands, writes) => {
      const { restarts } = await simulateThreading([...commands, { type: 'kill' }], writes);

      expect(restarts.map(({ resumed }) => resumed)).toEqual(restarts.map(({ lastWritten }) => lastWritten));
    });
    await fc.assert(property, { seed: 4, numRuns: 200 });
  });

  it('stores the line on screen once writes succeed again', async () => {
    const property = fc.asyncProperty(commandsArbitrary, writesArbitrary, async (commands, writes) => {
      const { onScreen, lastWritten } = await simulateThreading(commands, writes);

      expect(lastWritten).toEqual(onScreen);
    });
    await fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
