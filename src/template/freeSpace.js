import { expandBox, intersectsBox } from './boxes';

// Every dot and label, and the outline, is within this band around the board's edge.
const BAND_INSIDE_MM = 14;
const BAND_OUTSIDE_MM = 4;

/** Returns the size, halved, of the board-shaped outline through the point at (dx, dy) from the centre. */
function getRadius(shape, dx, dy) {
  return shape === 'round' ? Math.hypot(dx, dy) : Math.max(dx, dy);
}

function intersectsNailBand({ shape, boardSizeMm }, { left, top, right, bottom }) {
  const centre = boardSizeMm / 2;
  const maxRadius = getRadius(shape, Math.max(centre - left, right - centre), Math.max(centre - top, bottom - centre));
  if (maxRadius <= centre - BAND_INSIDE_MM) return false;
  const minRadius = getRadius(
    shape,
    Math.max(0, left - centre, centre - right),
    Math.max(0, top - centre, centre - bottom),
  );
  return minRadius < centre + BAND_OUTSIDE_MM;
}

/** Returns whether `box` is at least `clearanceMm` from the nails, outline and marks of `layout`. */
export function isBoxFree(layout, box, clearanceMm) {
  const paddedBox = expandBox(box, clearanceMm);
  return (
    !intersectsNailBand(layout.board, paddedBox) && !layout.marks.boxes.some((mark) => intersectsBox(mark, paddedBox))
  );
}

/** Returns the distance from `point` to the edge of `board`, measured from inside or outside. */
export function getDistanceFromEdge({ shape, boardSizeMm }, { x, y }) {
  const centre = boardSizeMm / 2;
  return Math.abs(getRadius(shape, Math.abs(x - centre), Math.abs(y - centre)) - centre);
}
