// A page is a list of these shapes, which both the PDF and the on-screen close-up render. Lengths are in mm.

/** Grey levels, from 0 (black) to 1 (white). */
export const BLACK = 0;
export const GREY = 0.4;

export const STROKE_WIDTH_MM = 0.2;

/** Advance width and height of a digit in Helvetica, regular or bold, as fractions of the font size. */
export const DIGIT_WIDTH_EM = 0.556;
export const DIGIT_HEIGHT_EM = 0.72;

/** `dashMm` is the length of each dash and each gap, or 0 for a solid line. */
export function createLine(from, to, { widthMm = STROKE_WIDTH_MM, grey = BLACK, dashMm = 0 } = {}) {
  return { type: 'line', from, to, widthMm, grey, dashMm };
}

/** Returns the lines that join consecutive `points`. */
export function createLines(points, options) {
  return points.slice(1).map((point, index) => createLine(points[index], point, options));
}

export function createDot(centre, radiusMm) {
  return { type: 'dot', centre, radiusMm };
}

export function createCircle(centre, radiusMm) {
  return { type: 'circle', centre, radiusMm };
}

/**
 * `position` is on the baseline, at the text's `anchor` ('start' or 'middle').
 * `angle` turns the text clockwise around `position`, in radians.
 */
export function createText(text, position, { sizeMm, isBold = false, anchor = 'start', angle = 0 }) {
  return { type: 'text', text, position, sizeMm, isBold, anchor, angle };
}

/** Returns a text whose digits and capitals are centred on `centre` in both directions. */
export function createCentredText(text, centre, { sizeMm, isBold, angle = 0 }) {
  const baselineOffset = (sizeMm * DIGIT_HEIGHT_EM) / 2;
  const position = { x: centre.x - Math.sin(angle) * baselineOffset, y: centre.y + Math.cos(angle) * baselineOffset };
  return createText(text, position, { sizeMm, isBold, anchor: 'middle', angle });
}
