import vm from 'node:vm';

import { createSynchronizable, createWorkletRuntime, runOnRuntimeAsync, scheduleOnRN } from 'react-native-worklets';

import { rebuildWorklet, serializeWorklet } from '../../bench/workletCode';
import { generatePattern } from '../../src/generator/generatePattern';
import { createGeneratorWorker } from '../../src/services/generatorWorker';
import { BOARD, decodePng, PORTRAIT, PORTRAIT_PIXELS } from '../generator/fixtures';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: jest.fn(),
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
  scheduleOnRN: jest.fn(),
}));

const EXPECTED_PATTERN = generatePattern({ luminance: PORTRAIT, settings: BOARD });

// As in the library: the runtime has a serial queue, and progress and results reach the JS thread in order.
let workerQueue;
let jsThreadQueue;

function runWorkerQueue() {
  workerQueue.splice(0).forEach((task) => task());
}

function runJsThreadQueue() {
  jsThreadQueue.splice(0).forEach((task) => task());
}

function runBothQueues() {
  runWorkerQueue();
  runJsThreadQueue();
}

/** Runs the code that Babel extracted from `worklet` in a context of its own. */
function runInIsolation(worklet, args) {
  const context = vm.createContext();
  const evaluate = (code) => vm.runInContext(code, context);
  const __closure = {
    ...worklet.__closure,
    runJob: rebuildWorklet(serializeWorklet(worklet.__closure.runJob), evaluate),
  };
  return evaluate(`(${worklet.__initData.code})`).apply({ __closure }, args);
}

function startJob(generator, overrides) {
  return generator.startJob({ pixels: PORTRAIT_PIXELS, settings: BOARD, ...overrides });
}

beforeEach(() => {
  workerQueue = [];
  jsThreadQueue = [];
  createWorkletRuntime.mockReset().mockReturnValue({ name: 'generator' });
  createSynchronizable.mockImplementation((initialValue) => {
    let value = initialValue;
    return { getBlocking: () => value, setBlocking: (newValue) => (value = newValue) };
  });
  scheduleOnRN.mockReset().mockImplementation((callback, ...args) => jsThreadQueue.push(() => callback(...args)));
  runOnRuntimeAsync.mockReset().mockImplementation(
    (_, worklet, ...args) =>
      new Promise((resolve, reject) => {
        workerQueue.push(() => {
          try {
            const output = runInIsolation(worklet, args);
            jsThreadQueue.push(() => resolve(output));
          } catch (error) {
            jsThreadQueue.push(() => reject(error));
          }
        });
      }),
  );
});

it('creates no runtime before the first job', () => {
  createGeneratorWorker();
  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it('reuses one runtime', () => {
  const generator = createGeneratorWorker();
  startJob(generator);
  startJob(generator);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

it('resolves to the pattern and a PNG thumbnail', async () => {
  const job = startJob(createGeneratorWorker());
  runBothQueues();

  const { pattern, thumbnailPng } = await job.result;
  expect(pattern).toEqual(EXPECTED_PATTERN);
  expect(decodePng(thumbnailPng)).toMatchObject({ width: 250, height: 250 });
});

it('reports every nail on the JS thread', () => {
  const nails = [0];
  startJob(createGeneratorWorker(), { onProgress: (progress) => nails.push(...progress.nails) });
  runBothQueues();
  expect(nails).toEqual(EXPECTED_PATTERN.sequence);
});

it('sends copies, because the library caches arguments by identity', () => {
  startJob(createGeneratorWorker());
  const [, , pixels, settings] = runOnRuntimeAsync.mock.calls[0];
  expect([pixels === PORTRAIT_PIXELS, settings === BOARD]).toEqual([false, false]);
});

it('rejects when the worker throws', async () => {
  const job = startJob(createGeneratorWorker(), { settings: { ...BOARD, nailCount: 50 } });
  runBothQueues();
  await expect(job.result).rejects.toMatchObject({
    message: 'nailCount must be an integer from 60 to 400, received 50',
  });
});

it('rejects when the runtime cannot be created', async () => {
  createWorkletRuntime.mockImplementation(() => {
    throw new Error('Out of memory');
  });
  await expect(startJob(createGeneratorWorker()).result).rejects.toThrow('Out of memory');
});

describe('cancel', () => {
  it('resolves to null without waiting for the worker', async () => {
    const job = startJob(createGeneratorWorker());
    job.cancel();
    await expect(job.result).resolves.toBeNull();
  });

  it('stops a running worker', () => {
    const job = startJob(createGeneratorWorker());
    scheduleOnRN.mockImplementation(job.cancel);
    runWorkerQueue();
    expect(scheduleOnRN).toHaveBeenCalledTimes(1);
  });

  it('discards the progress and the result that are already queued', async () => {
    const onProgress = jest.fn();
    const job = startJob(createGeneratorWorker(), { onProgress });
    runWorkerQueue();
    job.cancel();
    runJsThreadQueue();

    await expect(job.result).resolves.toBeNull();
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('does not affect a job that starts before the cancelled one has returned', async () => {
    const generator = createGeneratorWorker();
    startJob(generator).cancel();
    const secondJob = startJob(generator);
    runBothQueues();
    expect((await secondJob.result).pattern).toEqual(EXPECTED_PATTERN);
  });
});
