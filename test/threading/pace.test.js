import * as fc from 'fast-check';

import {
  formatTimeLeft,
  getSecondsPerLine,
  INITIAL_PACE,
  recordInterruption,
  recordStep,
} from '../../src/threading/pace';

const repeatInterval = (seconds, count) => Array(count).fill(seconds);

function createPace(intervalsInSeconds) {
  return intervalsInSeconds.reduce(
    (pace, seconds) => recordStep(pace, pace.lastStepTimeMs + seconds * 1000),
    recordStep(INITIAL_PACE, 0),
  );
}

describe('getSecondsPerLine', () => {
  it.each([
    ['is null after nine intervals', repeatInterval(5, 9), null],
    ['is the mean of ten intervals', [...repeatInterval(4, 5), ...repeatInterval(7, 5)], 5.5],
    ['ignores a break', [...repeatInterval(5, 10), 61], 5],
    ['ignores lines that were skipped through', [...repeatInterval(5, 10), ...repeatInterval(0.4, 20)], 5],
    ['follows the last 100 intervals', [...repeatInterval(20, 50), ...repeatInterval(4, 100)], 4],
  ])('%s', (_, intervalsInSeconds, expected) => {
    expect(getSecondsPerLine(createPace(intervalsInSeconds))).toBe(expected);
  });

  it('ignores the interval that contains an interruption', () => {
    const pace = recordInterruption(createPace(repeatInterval(5, 10)));
    expect(getSecondsPerLine(recordStep(pace, 90000))).toBe(5);
  });

  it('stays from 1 to 60 s for any intervals', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -5, max: 200 }), { size: 'large' }), (intervalsInSeconds) => {
        const secondsPerLine = getSecondsPerLine(createPace([...repeatInterval(8, 10), ...intervalsInSeconds]));
        expect(secondsPerLine).toBeGreaterThanOrEqual(1);
        expect(secondsPerLine).toBeLessThanOrEqual(60);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [3000, null, 'About 6.5 h left'],
  [3000, 3.6, 'About 3 h left'],
  [435, 8, 'About 1 h left'],
  [200, 8, 'About 25 min left'],
  [30, 8, 'About 4 min left'],
  [7, 8, 'Almost there'],
])('formats %i lines at %p s as "%s"', (remainingLineCount, secondsPerLine, expected) => {
  expect(formatTimeLeft(remainingLineCount, secondsPerLine)).toBe(expected);
});
