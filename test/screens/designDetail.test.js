import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, chooseMenuItem, openDesign, pressControl, renderAppWithDesign } from '../support/renderApp';
import { createTestPattern } from '../support/seedDesign';

async function openDetail(options) {
  const services = await renderAppWithDesign({ maxLines: 500, ...options });
  await openDesign();
  return services;
}

it.each(['500', '812.4 m', '6.5 h', 'Stopped at your line limit'])('shows "%s" among the totals', async (expected) => {
  await openDetail();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('gives the reason for an early stop', async () => {
  await openDetail({ pattern: createTestPattern({ lineCount: 300, stopReason: 'noImprovement' }) });

  expect(screen.getByText('No more improvement')).toBeOnTheScreen();
});

it.each([
  [{}, 'Start threading'],
  [{ progress: { currentLine: 120 } }, 'Resume · line 120 of 500'],
  [{ progress: { currentLine: 500, completed: true } }, /^Finished/],
  [{ status: 'draft' }, 'Generate'],
  [{ status: 'failed' }, 'Retry'],
])('offers the next action for %j', async (options, expected) => {
  await openDetail(options);

  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});

it('says why a pattern has no lines and what to try', async () => {
  await openDetail({
    threadColour: 'white',
    pattern: createTestPattern({ lineCount: 0, stopReason: 'noImprovement' }),
  });

  expect(screen.getByText(/too dark or plain for white thread.*Try a closer crop/)).toBeOnTheScreen();
});

it('offers Retry for a corrupt pattern', async () => {
  const { keyValueStore } = await renderAppWithDesign({ id: 'a' });
  keyValueStore.values.set('pattern:a', '{"sequence":[0,3');

  await openDesign();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens the pattern full screen', async () => {
  await openDetail();

  await pressControl('Zoom in on the pattern');

  expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

it('returns to the list after deleting', async () => {
  await openDetail();
  await pressControl('Delete design');

  await pressControl('Delete');

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
});

it('closes one screen for a double tap on back', async () => {
  await openDetail();
  await pressControl('Zoom in on the pattern');
  const backButton = screen.getByRole('button', { name: 'Go back' });

  fireEvent.press(backButton);
  fireEvent.press(backButton);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Start threading' })).toBeOnTheScreen();
});

it('says so when the nail list cannot be shared', async () => {
  const { files } = await openDetail();
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('ENOSPC (No space left on device)'));
  await pressControl('Design options');

  await chooseMenuItem('Share nail list');

  expect(screen.getByText(/nail list couldn’t be saved.*storage is full/)).toBeOnTheScreen();
});
