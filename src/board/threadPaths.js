/** Crossings inside one SVG path do not accumulate, so a path holds few lines. */
export const LINES_PER_PATH = 25;

/** The 6000 lines of the largest pattern fill 10 layers. */
export const LINES_PER_LAYER = 600;

// SVG blends in sRGB while the eye averages thread and board in linear light, so a stroke's width is a factor of the
// thread's. The factors are fitted to the board model. White thread needs more width the sparser it is, and the
// thinner, since a rasteriser loses part of a stroke that is narrower than a pixel.
const BLACK_WIDTH_FACTOR = 0.68;
const WHITE_WIDTH_FACTOR = 0.84;
const WHITE_DENSITY_EXPONENT = -0.22;
const WHITE_THICKNESS_EXPONENT = -0.08;
const TYPICAL_WHITE_DENSITY = 0.45;

/** Returns the stroke width at which a preview is as dark as the board. `lineCount` is null until it is known. */
export function getPreviewStrokeWidthMm({ threadMm, threadColour, boardSizeMm }, lineCount) {
  if (threadColour === 'black') return threadMm * BLACK_WIDTH_FACTOR;
  const thickness = threadMm / boardSizeMm;
  // Roughly the thread's area over the board's, overlaps included.
  const density = lineCount ? lineCount * thickness : TYPICAL_WHITE_DENSITY;
  return threadMm * WHITE_WIDTH_FACTOR * density ** WHITE_DENSITY_EXPONENT * thickness ** WHITE_THICKNESS_EXPONENT;
}

/** Splits the lines from `start` up to `end` (0-based, exclusive) into `{ start, end }` ranges of `rangeSize`. */
export function splitLineRange({ start, end }, rangeSize) {
  return Array.from({ length: Math.ceil((end - start) / rangeSize) }, (_, index) => ({
    start: start + index * rangeSize,
    end: Math.min(end, start + (index + 1) * rangeSize),
  }));
}

function formatPoint({ x, y }) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns the SVG coordinates of each nail, formatted once for all the paths of a board. */
export function formatNailPoints(nailPositions) {
  return nailPositions.map(formatPoint);
}

/** Returns the SVG path of a range of lines. Each is its own subpath: stroking joins is slower and adds mitres. */
export function getThreadPath(nailPoints, sequence, { start, end }) {
  let path = '';
  for (let lineIndex = start; lineIndex < end; lineIndex++) {
    path += `M${nailPoints[sequence[lineIndex]]}L${nailPoints[sequence[lineIndex + 1]]}`;
  }
  return path;
}
