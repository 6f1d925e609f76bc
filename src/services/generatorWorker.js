import { createSynchronizable, createWorkletRuntime, runOnRuntimeAsync, scheduleOnRN } from 'react-native-worklets';

import { createJobHandle } from '../generator/jobHandle';
import { createJobResult } from '../generator/jobResult';
import { runJob } from '../generator/runJob';

function runJobInWorker(pixels, settings, reportProgress, cancellationFlag) {
  'worklet';
  return runJob({
    pixels,
    settings,
    onProgress: (progress) => scheduleOnRN(reportProgress, progress),
    // getDirty would race with the JS thread's write; getBlocking takes the lock.
    isCancelled: () => cancellationFlag.getBlocking(),
  });
}

/** Returns the generator service, which runs jobs on a worklet runtime with a thread of its own. */
export function createGeneratorWorker() {
  // A runtime cannot be terminated, so one serves every job. Its queue is serial: a new job waits until a
  // cancelled one has seen its own flag and returned.
  let runtime = null;

  function startJob({ pixels, settings, onProgress }) {
    let cancellationFlag = null;

    async function execute(reportProgress) {
      runtime ??= createWorkletRuntime({ name: 'generator' });
      cancellationFlag = createSynchronizable(false);
      // The library caches what it sends by identity and freezes objects in development, so it gets copies.
      const args = [pixels.slice(), { ...settings }, reportProgress, cancellationFlag];
      const output = await runOnRuntimeAsync(runtime, runJobInWorker, ...args);
      return output && createJobResult(output);
    }

    return createJobHandle({ execute, abort: () => cancellationFlag?.setBlocking(true), onProgress });
  }

  return { startJob };
}
