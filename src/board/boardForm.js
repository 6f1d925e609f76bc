import { BOARD_LIMITS, MAX_NAME_LENGTH } from './boardSettings';
import { roundNailCount } from './nailGeometry';
import { parseDecimal, parseInteger } from './parseNumber';
import { convertFromMm, convertToMm } from './units';

export const SIZE_LABELS = { round: 'Diameter', square: 'Side' };

// Anything but white space and zero-width characters.
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b-\u200f\u2060]/;

function parseSize(text, units) {
  const size = parseDecimal(text);
  if (size === null) return null;
  // "1,000" as a decimal is far below any board, so there the separator groups thousands.
  const isGrouped = units === 'mm' && size < BOARD_LIMITS.boardSizeMm.min;
  return isGrouped ? parseInteger(text) : convertToMm(size, units);
}

const PARSERS = { boardSizeMm: parseSize, nailCount: parseInteger, threadMm: parseDecimal, maxLines: parseInteger };

function describeRange(field, { shape, units }) {
  const { min, max } = BOARD_LIMITS[field];
  return {
    boardSizeMm: `${SIZE_LABELS[shape]} ${convertFromMm(min, units)}–${convertFromMm(max, units)} ${units}`,
    nailCount: `Nail count ${min}–${max}`,
    threadMm: `Thread thickness ${min}–${max} mm`,
    maxLines: `Max lines ${min}–${max}`,
  }[field];
}

/** Returns the value of the numeric `field` typed as `text`, or null if it is malformed or out of range. */
function parseBoardField(field, text, units) {
  const value = PARSERS[field](text, units);
  const { min, max } = BOARD_LIMITS[field];
  return value !== null && value >= min && value <= max ? value : null;
}

export function normaliseName(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the maker's message for an invalid name, or undefined. The length counts code points. */
export function getNameError(text) {
  const isValid = VISIBLE_CHARACTER_PATTERN.test(text) && [...normaliseName(text)].length <= MAX_NAME_LENGTH;
  return isValid ? undefined : `Name 1–${MAX_NAME_LENGTH} characters`;
}

export function getCopyName(name) {
  const suffix = ' (copy)';
  return [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** Returns the form's values, which are text, for the name and board settings of `design`. */
export function formatBoardForm(design, units) {
  return {
    name: design.name,
    shape: design.shape,
    boardSizeMm: String(convertFromMm(design.boardSizeMm, units)),
    nailCount: String(design.nailCount),
    threadMm: String(design.threadMm),
    threadColour: design.threadColour,
    maxLines: String(design.maxLines),
  };
}

/** Returns `values`, in which an invalid number is null, and `errors`, a message for each invalid field. */
export function parseBoardForm(form, units) {
  const values = { name: normaliseName(form.name), shape: form.shape, threadColour: form.threadColour };
  const nameError = getNameError(form.name);
  const errors = nameError ? { name: nameError } : {};
  for (const field of Object.keys(PARSERS)) {
    values[field] = parseBoardField(field, form[field], units);
    if (values[field] === null) errors[field] = describeRange(field, { shape: form.shape, units });
  }
  if (!errors.nailCount) values.nailCount = roundNailCount(values);
  return { values, errors };
}
