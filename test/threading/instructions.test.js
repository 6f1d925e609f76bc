import {
  formatAnnouncement,
  formatInstruction,
  formatUpcomingNails,
  getInstruction,
} from '../../src/threading/instructions';

const SEQUENCE = [0, 87, 23, 140, 17, 67];

it.each([
  [0, 'Tie the thread to nail 0'],
  [1, 'Line 1: nail 0 → nail 87'],
  [5, 'Line 5: nail 17 → nail 67'],
])('formats line %i as "%s"', (lineNumber, expected) => {
  expect(formatInstruction(getInstruction(SEQUENCE, lineNumber))).toBe(expected);
});

it.each([
  [0, 'then 87 · 23 · 140'],
  [2, 'then 140 · 17 · 67'],
  [4, 'then 67'],
  [5, 'Last line'],
])('lists the nails after line %i as "%s"', (lineNumber, expected) => {
  expect(formatUpcomingNails(getInstruction(SEQUENCE, lineNumber))).toBe(expected);
});

it.each([
  [{ currentLine: 2, completed: false }, true, '23'],
  [{ currentLine: 2, completed: false }, false, 'Line 2. From nail 87 to nail 23'],
  [{ currentLine: 0, completed: false }, true, 'Tie the thread to nail 0'],
  [{ currentLine: 5, completed: true }, true, 'Finished. Tie off at nail 67'],
])('announces %j with isBrief %p as "%s"', (progress, isBrief, expected) => {
  expect(formatAnnouncement(SEQUENCE, progress, { isBrief })).toBe(expected);
});
