import { getDistance, getNailPositions } from '../board/nailGeometry';

// 0.3 mm per 100 mm, about what a ruler can tell on a calibration bar.
const RELATIVE_TOLERANCE = 0.003;

/** Returns two pairs of opposite nails, at right angles, with the distance to expect between each pair. */
export function getCheckDistances(board) {
  const positions = getNailPositions(board);
  return [0, Math.round(positions.length / 4)].map((fromNail) => {
    const toNail = fromNail + Math.floor(positions.length / 2);
    const distanceMm = getDistance(positions[fromNail], positions[toNail]);
    return {
      fromNail,
      toNail,
      distanceMm: Math.round(distanceMm * 10) / 10,
      toleranceMm: Math.ceil(distanceMm * RELATIVE_TOLERANCE),
    };
  });
}
