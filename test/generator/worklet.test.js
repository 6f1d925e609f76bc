import vm from 'node:vm';

import { rebuildWorklet, serializeWorklet } from '../../bench/workletCode';
import { runJob } from '../../src/generator/runJob';
import { BOARD, PORTRAIT_PIXELS } from './fixtures';

// The new context has only the language's globals, so anything that Babel did not capture is undefined in it.
const context = vm.createContext();
const runJobAsWorklet = rebuildWorklet(serializeWorklet(runJob), (code) => vm.runInContext(code, context));

function recordJob(run, settings) {
  const reports = [];
  const output = run({
    pixels: PORTRAIT_PIXELS,
    settings,
    onProgress: (report) => reports.push(report),
    isCancelled: () => false,
  });
  return { reports, pattern: output.pattern, thumbnail: Buffer.from(output.thumbnailPixels).toString('base64') };
}

it.each([
  ['round', 'black', 500],
  ['square', 'white', 3000],
])('gives the output of a direct call on a %s board with %s thread', (shape, threadColour, maxLines) => {
  const settings = { ...BOARD, shape, threadColour, maxLines };
  expect(recordJob(runJobAsWorklet, settings)).toEqual(recordJob(runJob, settings));
});

it('names an invalid setting', () => {
  expect(() => recordJob(runJobAsWorklet, { ...BOARD, nailCount: 50 })).toThrow(
    'nailCount must be an integer from 60 to 400',
  );
});
