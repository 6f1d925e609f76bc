import { createJobHandle } from '../../src/generator/jobHandle';
import { createJobResult } from '../../src/generator/jobResult';
import { runJob } from '../../src/generator/runJob';

const HELD_JOB_REPORT_COUNT = 3;

function runToCompletion({ pixels, settings, onProgress }) {
  return createJobResult(runJob({ pixels, settings, onProgress }));
}

function throwCrash() {
  throw new Error('The generator worker crashed');
}

function reportProgressAndHold({ pixels, settings, onProgress }) {
  let reportCount = 0;
  const countReport = (progress) => {
    reportCount++;
    onProgress(progress);
  };
  runJob({ pixels, settings, onProgress: countReport, isCancelled: () => reportCount >= HELD_JOB_REPORT_COUNT });
  return new Promise(() => {});
}

/** Returns a generator service that runs the real job in this process, after startJob has returned. */
export function createFakeGenerator() {
  let runNextJob = runToCompletion;

  return {
    startJob({ pixels, settings, onProgress }) {
      const runThisJob = runNextJob;
      runNextJob = runToCompletion;
      let isCancelled = false;

      async function execute(reportProgress) {
        // A microtask, unlike a timeout, also runs under fake timers.
        await Promise.resolve();
        return isCancelled ? null : runThisJob({ pixels, settings, onProgress: reportProgress });
      }

      function abort() {
        isCancelled = true;
      }

      return createJobHandle({ execute, abort, onProgress });
    },

    /** Makes the next job's result reject. */
    failNextJob() {
      runNextJob = throwCrash;
    },

    /** Makes the next job report its first three batches and then stay running until it is cancelled. */
    holdNextJob() {
      runNextJob = reportProgressAndHold;
    },
  };
}
