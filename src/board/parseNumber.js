const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const INTEGER_PATTERN = /^\d+$/;
// Thousands written as "3,000", "3.000" or "3 000".
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}[., ]\d{3}$/;

/** Trims `text` and turns full-width digits and no-break spaces into their ASCII forms. */
function normaliseText(text) {
  return text.normalize('NFKC').trim();
}

/** Returns the non-negative number in `text`, with a point or a comma as decimal separator, or null. */
export function parseDecimal(text) {
  const normalisedText = normaliseText(text);
  return DECIMAL_PATTERN.test(normalisedText) ? Number(normalisedText.replace(',', '.')) : null;
}

/** Returns the non-negative integer in `text`, which may have a thousands separator, or null. */
export function parseInteger(text) {
  const normalisedText = normaliseText(text);
  const isInteger = INTEGER_PATTERN.test(normalisedText) || GROUPED_INTEGER_PATTERN.test(normalisedText);
  return isInteger ? Number(normalisedText.replace(/\D/g, '')) : null;
}
