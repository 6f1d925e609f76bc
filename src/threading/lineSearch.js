import { parseInteger } from '../board/parseNumber';

/** Returns the 1-based numbers of the lines that run from `fromNail` to `toNail`, nearest to `referenceLine` first. */
export function findLineNumbers(sequence, fromNail, toNail, referenceLine) {
  const lineNumbers = [];
  for (let lineNumber = 1; lineNumber < sequence.length; lineNumber++) {
    if (sequence[lineNumber - 1] === fromNail && sequence[lineNumber] === toNail) lineNumbers.push(lineNumber);
  }
  // Of two equally near lines the earlier comes first, since it cannot skip any.
  return lineNumbers.sort((a, b) => Math.abs(a - referenceLine) - Math.abs(b - referenceLine) || a - b);
}

function parseIntegerInRange(text, min, max) {
  const value = parseInteger(text);
  return value !== null && value >= min && value <= max ? value : null;
}

/** Returns the nail index in `text`, or null if a board of `nailCount` nails has no such nail. */
export function parseNail(text, nailCount) {
  return parseIntegerInRange(text, 0, nailCount - 1);
}

/** Returns the line number in `text`, or null if it is not from 1 to `lineCount`. */
export function parseLineNumber(text, lineCount) {
  return parseIntegerInRange(text, 1, lineCount);
}
