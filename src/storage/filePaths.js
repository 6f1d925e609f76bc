// Paths are relative to the app's documents directory, whose location changes when iOS updates the app.

export const DESIGNS_DIRECTORY = 'designs';

/** Every file of a design is below this directory, so one call deletes them all. */
export function getDesignDirectory(designId) {
  return `${DESIGNS_DIRECTORY}/${designId}`;
}

export function getExportDirectory(designId) {
  return `${getDesignDirectory(designId)}/exports`;
}

export function getThumbnailDirectory(designId) {
  return `${getDesignDirectory(designId)}/thumbnails`;
}

/** The file name holds the pattern's checksum, so an image cache never shows an earlier pattern. */
export function getThumbnailPath(designId, patternChecksum) {
  return `${getThumbnailDirectory(designId)}/${patternChecksum}.png`;
}
