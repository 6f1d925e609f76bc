import { parseInteger } from '../board/parseNumber';

const MAX_NEARBY_LINE_COUNT = 100;

/** Returns the 1-based numbers of the lines that run from `fromNail` to `toNail`, nearest to `referenceLine` first. */
export function findLineNumbers(sequence, fromNail, toNail, referenceLine) {
  const lineNumbers = [];
  for (let lineNumber = 1; lineNumber < sequence.length; lineNumber++) {
    if (sequence[lineNumber - 1] === fromNail && sequence[lineNumber] === toNail) lineNumbers.push(lineNumber);
  }
  // Of two equally near lines the earlier comes first, since it cannot skip any.
  return lineNumbers.sort((a, b) => Math.abs(a - referenceLine) - Math.abs(b - referenceLine) || a - b);
}

/**
 * Finds the line that was threaded last. `status` is 'incomplete' (a nail is null), 'found',
 * 'reversed' (only the opposite direction exists) or 'notFound'; `lineNumbers` is empty unless it is 'found'.
 */
export function searchByNails(sequence, { previousNail, lastNail, currentLine }) {
  if (previousNail === null || lastNail === null) return { status: 'incomplete', lineNumbers: [] };
  const lineNumbers = findLineNumbers(sequence, previousNail, lastNail, currentLine);
  if (lineNumbers.length > 0) return { status: 'found', lineNumbers };
  const isReversed = findLineNumbers(sequence, lastNail, previousNail, currentLine).length > 0;
  return { status: isReversed ? 'reversed' : 'notFound', lineNumbers };
}

/** Returns whether `lineNumber` is so far from `currentLine` that a misread nail is the likelier explanation. */
export function isDistantLine(lineNumber, currentLine) {
  return Math.abs(lineNumber - currentLine) > MAX_NEARBY_LINE_COUNT;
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
