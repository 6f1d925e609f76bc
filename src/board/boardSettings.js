export const SHAPES = ['round', 'square'];
export const THREAD_COLOURS = ['black', 'white'];

export const BOARD_LIMITS = {
  boardSizeMm: { min: 150, max: 1200 },
  nailCount: { min: 60, max: 400 },
  threadMm: { min: 0.1, max: 2 },
  maxLines: { min: 500, max: 6000 },
};

export const MAX_NAME_LENGTH = 60;

/** Below this distance between nails, hammering splits the wood and the thread is hard to pass. */
export const MIN_NAIL_GAP_MM = 4;

export const DEFAULT_BOARD = {
  shape: 'round',
  boardSizeMm: 500,
  nailCount: 200,
  threadMm: 0.5,
  threadColour: 'black',
  maxLines: 3000,
};

/** Returns the values of `design` that the generator takes as `settings`. */
export function getBoardSettings({ shape, boardSizeMm, nailCount, threadMm, threadColour, maxLines }) {
  return { shape, boardSizeMm, nailCount, threadMm, threadColour, maxLines };
}

function hasEqualValues(first, second) {
  return Object.keys(first).every((key) => first[key] === second[key]);
}

/** Returns whether a pattern generated for `design` is stale for `editedDesign`. */
export function isPatternStale(design, editedDesign) {
  return !hasEqualValues(getBoardSettings(design), editedDesign) || !hasEqualValues(design.crop, editedDesign.crop);
}
