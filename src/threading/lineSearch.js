import { parseInteger } from '../board/parseNumber';

const MAX_NEARBY_LINE_COUNT = 100;

/** Returns the 1-based number of the line from `fromNail` to `toNail`, or null. A pattern never repeats a pair. */
function findLineNumber(sequence, fromNail, toNail) {
  const index = sequence.findIndex((nail, nailIndex) => nail === fromNail && sequence[nailIndex + 1] === toNail);
  return index === -1 ? null : index + 1;
}

/**
 * Finds the line that was threaded last. `status` is 'incomplete' (a nail is null), 'found',
 * 'reversed' (only the opposite direction exists) or 'notFound'; `lineNumber` is null unless it is 'found'.
 */
export function searchByNails(sequence, { previousNail, lastNail }) {
  if (previousNail === null || lastNail === null) return { status: 'incomplete', lineNumber: null };
  const lineNumber = findLineNumber(sequence, previousNail, lastNail);
  if (lineNumber !== null) return { status: 'found', lineNumber };
  const isReversed = findLineNumber(sequence, lastNail, previousNail) !== null;
  return { status: isReversed ? 'reversed' : 'notFound', lineNumber };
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
