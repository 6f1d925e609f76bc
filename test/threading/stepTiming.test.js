import { createThrottle } from '../../src/threading/stepTiming';

it.each([
  ['rejects a call inside the window', [0, 249], [true, false]],
  ['accepts a call at the end of the window', [0, 250], [true, true]],
  ['does not extend the window on a rejected call', [0, 200, 300], [true, false, true]],
])('%s', (_, timesMs, expected) => {
  const tryAcquire = createThrottle();
  expect(timesMs.map((timeMs) => tryAcquire(timeMs, 250))).toEqual(expected);
});
