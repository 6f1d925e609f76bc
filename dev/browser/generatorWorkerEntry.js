import { createJobResult } from '../../src/generator/jobResult';
import { runJob } from '../../src/generator/runJob';

// An exception here reaches the page as the worker's error event.
self.onmessage = ({ data: { pixels, settings } }) => {
  const output = runJob({ pixels, settings, onProgress: (progress) => self.postMessage({ progress }) });
  self.postMessage({ result: createJobResult(output) });
};
