import { act, screen } from '@testing-library/react-native';

import { advanceTime, openDesign, pressControl, renderAppWithDesign } from '../support/renderApp';
import { createTestPattern, listStoredRecords } from '../support/seedDesign';
import { failWrites } from '../support/storage';
import { findRedrawnLayers } from '../support/svgLayers';

/** Starts to generate a draft, after `prepare(services)`. */
async function startGenerating(prepare) {
  const services = await renderAppWithDesign({ status: 'draft', maxLines: 500 });
  prepare(services);
  await openDesign();
  await pressControl('Generate');
  return services;
}

/** Starts a job that never ends, and resolves to `reportLines(start, end)`, which sends it those lines. */
async function startScriptedJob() {
  const { sequence } = createTestPattern();
  const { generator } = await startGenerating((services) => {
    services.generator.startJob = jest.fn(() => ({ result: new Promise(() => {}), cancel: jest.fn() }));
  });
  const [{ onProgress }] = generator.startJob.mock.lastCall;
  return (start, end) => act(async () => onProgress({ lineCount: end, nails: sequence.slice(start + 1, end + 1) }));
}

const holdJob = ({ generator }) => generator.holdNextJob();
const crashJob = ({ generator }) => generator.failNextJob();

it('shows the lines chosen so far', async () => {
  const reportLines = await startScriptedJob();

  await reportLines(0, 75);
  await reportLines(75, 150);

  expect(screen.getByRole('progressbar')).toHaveTextContent(/^150\s*of 500 lines/);
});

it('does not redraw full layers for a new batch', async () => {
  const reportLines = await startScriptedJob();
  await reportLines(0, 1300);

  expect(await findRedrawnLayers(() => reportLines(1300, 1375))).toEqual(['thread-layer-1200', 'top-layer']);
});

it('leaves a draft when cancelled', async () => {
  const services = await startGenerating(holdJob);

  await pressControl('Cancel');

  expect(listStoredRecords(services, 'design')).toMatchObject([{ status: 'draft' }]);
});

it('generates again after Cancel', async () => {
  await startGenerating(holdJob);
  await pressControl('Cancel');

  await pressControl('Generate again');

  expect(screen.getByRole('button', { name: 'Start threading' })).toBeOnTheScreen();
});

it('starts no job when cancelled while the photo is being read', async () => {
  let resolvePixels;
  const { generator } = await startGenerating((services) => {
    services.photos.readCropPixels.mockReturnValue(new Promise((resolve) => (resolvePixels = resolve)));
    jest.spyOn(services.generator, 'startJob');
  });

  await pressControl('Cancel');
  resolvePixels(new Uint8Array(4));
  await advanceTime();

  expect(generator.startJob).not.toHaveBeenCalled();
});

it('stays failed after leaving a crashed generation', async () => {
  const services = await startGenerating(crashJob);

  await pressControl('Go back');

  expect(listStoredRecords(services, 'design')).toMatchObject([{ status: 'failed' }]);
});

it('finishes with Retry after a crash', async () => {
  await startGenerating(crashJob);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Start threading' })).toBeOnTheScreen();
});

it.each([
  ['a crash', crashJob, /couldn’t be finished/],
  ['a full phone', (services) => failWrites(services, 'pattern:'), /storage is full/],
  ['a failed write', (services) => failWrites(services, 'pattern:', 'Database error'), /couldn’t be saved/],
  [
    'a missing photo',
    ({ photos }) => photos.readCropPixels.mockRejectedValue(new Error('ENOENT')),
    /photo couldn’t be read/,
  ],
])('names %s as the cause', async (_, prepare, expected) => {
  await startGenerating(prepare);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
