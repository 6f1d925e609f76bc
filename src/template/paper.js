export const PAPER_SIZES_MM = {
  A4: { width: 210, height: 297 },
  Letter: { width: 215.9, height: 279.4 },
};

export const PAPERS = Object.keys(PAPER_SIZES_MM);

/** Nothing is drawn closer than this to the paper's edge. */
export const PAPER_MARGIN_MM = 10;

/** Width of the strip that two adjacent tiles both show. Their seam runs along its middle. */
export const OVERLAP_MM = 10;

/** Returns `{ width, height }` in mm of the printable area of `paper`, all of which is one tile. */
export function getTileSize(paper) {
  const paperSize = PAPER_SIZES_MM[paper];
  if (!paperSize) throw new RangeError(`paper must be 'A4' or 'Letter', received ${paper}`);
  return { width: paperSize.width - 2 * PAPER_MARGIN_MM, height: paperSize.height - 2 * PAPER_MARGIN_MM };
}
