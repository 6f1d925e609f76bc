'worklet';

import { getNailPositions } from '../board/nailGeometry';
import { IMAGE_SIZE } from './luminance';

const GRID_SIZE = 250;

/** Returns the darkness that thread has yet to supply, or null for a blank photo. */
export function createResidual(luminance, settings) {
  const isWhite = settings.threadColour === 'white';
  const cells = new Float32Array(GRID_SIZE * GRID_SIZE).map((_, index) => {
    const value = luminance[2 * Math.floor(index / GRID_SIZE) * IMAGE_SIZE + 2 * (index % GRID_SIZE)] / 255;
    return isWhite ? value : 1 - value;
  });
  const scale = GRID_SIZE / settings.boardSizeMm;
  const opacity = (isWhite ? 1.7 : 0.6) * settings.threadMm * scale;
  const nails = getNailPositions(settings).map(({ x, y }) => ({ x: x * scale, y: y * scale }));

  function visitLine(from, to, amount) {
    const start = nails[Math.min(from, to)];
    const end = nails[Math.max(from, to)];
    const count = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y));
    let sum = 0;
    for (let step = 0; step < count; step++) {
      const x = Math.floor(start.x + ((end.x - start.x) * step) / count);
      const y = Math.floor(start.y + ((end.y - start.y) * step) / count);
      sum += cells[y * GRID_SIZE + x];
      cells[y * GRID_SIZE + x] -= amount;
    }
    return sum / count;
  }

  return { scoreLine: (from, to) => visitLine(from, to, 0), subtractLine: (from, to) => visitLine(from, to, opacity) };
}
