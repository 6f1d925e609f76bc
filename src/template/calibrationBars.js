import { movePoint } from './boxes';
import { createCentredText, createLine } from './shapes';

export const CALIBRATION_BAR_MM = 100;
export const SECOND_BAR_MM = 50;

const BAR_WIDTH_MM = 0.35;
const TICK_INTERVAL_MM = 10;
const MAJOR_TICK_INTERVAL_MM = 50;
const MAJOR_TICK_MM = 3;
const MINOR_TICK_MM = 1.6;
const LABEL_SIZE_MM = 3.2;
const LABEL_OFFSET_MM = 5.2;

const RIGHT = { x: 1, y: 0 };
const UP = { x: 0, y: -1 };

/** Returns the length of each tick along a bar of `barLengthMm`, including both ends. */
export function getTickLengthsMm(barLengthMm) {
  return Array.from({ length: barLengthMm / TICK_INTERVAL_MM + 1 }, (_, index) =>
    (index * TICK_INTERVAL_MM) % MAJOR_TICK_INTERVAL_MM === 0 ? MAJOR_TICK_MM : MINOR_TICK_MM,
  );
}

function drawBar(start, lengthMm, direction, tickDirection) {
  const ticks = getTickLengthsMm(lengthMm).map((tickMm, index) => {
    const tickStart = movePoint(start, direction, index * TICK_INTERVAL_MM);
    return createLine(tickStart, movePoint(tickStart, tickDirection, tickMm));
  });
  const labelCentre = movePoint(movePoint(start, direction, lengthMm / 2), tickDirection, LABEL_OFFSET_MM);
  const angle = Math.atan2(direction.y, direction.x);
  return [
    createLine(start, movePoint(start, direction, lengthMm), { widthMm: BAR_WIDTH_MM }),
    ...ticks,
    createCentredText(`${lengthMm} mm`, labelCentre, { sizeMm: LABEL_SIZE_MM, isBold: true, angle }),
  ];
}

/** Returns two labelled bars along the bottom and left edges of `box`, since a printer can scale each axis apart. */
export function drawCalibrationBars(box, { width, height }) {
  const corner = { x: box.left, y: box.bottom };
  return [...drawBar(corner, width, RIGHT, UP), ...drawBar(corner, height, UP, RIGHT)];
}
