import { normaliseName } from '../board/boardForm';

// The printable characters of WinAnsi, the encoding of the PDF's standard fonts, without the soft hyphen.
const DRAWABLE_TEXT_PATTERN = /^[ -~¡-¬®-ÿ€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]*$/;

const WIDE_CHARACTER_PATTERN = /[MWmw@%ÆŒæœ—…‰™¼½¾]/;
const CAPITAL_WIDTH_PATTERN = /[A-ZÀ-ÞŠŸ&©®]/;

/** Returns `name` on one line, or null if it is blank or has a character that the font cannot draw. */
export function getDrawableName(name) {
  const text = normaliseName(name.normalize('NFC'));
  return text !== '' && DRAWABLE_TEXT_PATTERN.test(text) ? text : null;
}

function getMaxCharacterWidthEm(character) {
  if (WIDE_CHARACTER_PATTERN.test(character)) return 1.02;
  return CAPITAL_WIDTH_PATTERN.test(character) ? 0.78 : 0.62;
}

/** Returns an upper bound for the width of `text` in Helvetica, so that layout does not load the PDF library. */
export function getMaxTextWidthMm(text, sizeMm) {
  return [...text].reduce((widthEm, character) => widthEm + getMaxCharacterWidthEm(character), 0) * sizeMm;
}

/** Returns `text`, shortened with an ellipsis if it could be wider than `maxWidthMm`. */
export function truncateText(text, sizeMm, maxWidthMm) {
  if (getMaxTextWidthMm(text, sizeMm) <= maxWidthMm) return text;
  let prefix = text;
  while (getMaxTextWidthMm(`${prefix}…`, sizeMm) > maxWidthMm) prefix = prefix.slice(0, -1);
  return `${prefix.trimEnd()}…`;
}
