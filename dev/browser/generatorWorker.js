import { createJobHandle } from '../../src/generator/jobHandle';

/** Returns the generator service of the browser preview. Each job gets a Web Worker, and cancelling terminates it. */
export function createBrowserGeneratorWorker() {
  function startJob({ pixels, settings, onProgress }) {
    let worker = null;
    const terminateWorker = () => worker?.terminate();

    function execute(reportProgress) {
      return new Promise((resolve, reject) => {
        // Expo's Metro splits a worker bundle off only for this exact form of the expression.
        worker = new Worker(new URL('./generatorWorkerEntry', window.location.href));
        worker.onmessage = ({ data }) => (data.progress ? reportProgress(data.progress) : resolve(data.result));
        worker.onerror = (event) => {
          event.preventDefault();
          reject(new Error(event.message ?? 'The generator worker failed to load'));
        };
        worker.postMessage({ pixels, settings });
      }).finally(terminateWorker);
    }

    return createJobHandle({ execute, abort: terminateWorker, onProgress });
  }

  return { startJob };
}
