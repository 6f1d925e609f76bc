import { fireEvent, screen } from '@testing-library/react-native';

import { renderGuide } from '../support/guideActions';
import { advanceTime, pressControl } from '../support/renderApp';

let timeStamp = 0;

/** Presses the buttons named in `names`, `intervalMs` apart, with the timestamps that real touches carry. */
async function pressInSequence(names, intervalMs) {
  timeStamp += 10000;
  for (const name of names) {
    timeStamp += intervalMs;
    fireEvent.press(screen.getByRole('button', { name }), { timeStamp });
    await advanceTime(intervalMs);
  }
}

beforeEach(async () => {
  await renderGuide();
  await pressControl('Hands-free');
});

it('stays paused after a double tap on Pause', async () => {
  await pressInSequence(['Pause', 'Hands-free'], 120);

  expect(screen.getByRole('button', { name: 'Hands-free' })).toBeOnTheScreen();
});

it('takes two presses 300 ms apart', async () => {
  await pressInSequence(['Pause', 'Hands-free'], 300);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('counts every rapid press on a stepper', async () => {
  await pressInSequence(Array(3).fill('More time for each line'), 120);

  expect(screen.getByText('Next line every 11 s')).toBeOnTheScreen();
});
