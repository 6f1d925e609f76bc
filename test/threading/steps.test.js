import * as fc from 'fast-check';

import { countThreadedLines, jumpToLine, stepBack, stepForward } from '../../src/threading/steps';

const LINE_COUNT = 30;
const createProgress = (currentLine, completed = false) => ({ currentLine, completed, secondsPerLine: 6 });

describe('stepForward', () => {
  it.each([
    ['moves from the start step to line 1', createProgress(0), createProgress(1)],
    ['shows the last line without completing', createProgress(29), createProgress(30)],
    ['completes the design past the last line', createProgress(30), createProgress(30, true)],
    ['does not move a completed design', createProgress(30, true), createProgress(30, true)],
  ])('%s', (_, progress, expected) => {
    expect(stepForward(progress, LINE_COUNT)).toEqual(expected);
  });

  it('visits every line exactly once, in order', () => {
    const visitedLines = [];
    for (let progress = createProgress(0); !progress.completed; progress = stepForward(progress, 4)) {
      visitedLines.push(progress.currentLine);
    }
    expect(visitedLines).toEqual([0, 1, 2, 3, 4]);
  });
});

describe('stepBack', () => {
  it.each([
    ['moves to the previous line', createProgress(12), createProgress(11)],
    ['does not move before the start step', createProgress(0), createProgress(0)],
    ['reopens a completed design on its last line', createProgress(30, true), createProgress(30)],
  ])('%s', (_, progress, expected) => {
    expect(stepBack(progress)).toEqual(expected);
  });

  it('undoes stepForward on every line', () => {
    fc.assert(
      fc.property(fc.nat(6000), fc.nat(50), (currentLine, remainingLineCount) => {
        const progress = createProgress(currentLine);
        expect(stepBack(stepForward(progress, currentLine + remainingLineCount))).toEqual(progress);
      }),
      { seed: 1 },
    );
  });
});

describe('jumpToLine', () => {
  it.each([
    ['moves to a line', createProgress(3), 20, createProgress(20)],
    ['reopens a completed design', createProgress(30, true), 0, createProgress(0)],
    ['completes the design one past the last line', createProgress(3), 31, createProgress(30, true)],
  ])('%s', (_, progress, lineNumber, expected) => {
    expect(jumpToLine(progress, lineNumber, LINE_COUNT)).toEqual(expected);
  });

  it.each([-1, 32, 1.5, NaN])('rejects line %p', (lineNumber) => {
    expect(() => jumpToLine(createProgress(3), lineNumber, LINE_COUNT)).toThrow(RangeError);
  });
});

it.each([
  [createProgress(0), 0],
  [createProgress(1), 0],
  [createProgress(30), 29],
  [createProgress(30, true), 30],
])('counts the threaded lines of %j as %i', (progress, expected) => {
  expect(countThreadedLines(progress)).toBe(expected);
});
