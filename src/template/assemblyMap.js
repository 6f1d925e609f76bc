import { fitBox, getBoxCentre, getBoxSize, getClosedCorners } from './boxes';
import { getDistanceFromEdge } from './freeSpace';
import { createCentredText, createDot, createLines, GREY } from './shapes';

const SHEET_LABEL = { sizeMm: 3.6, isBold: true };
const NAIL_RADIUS_MM = 0.22;
const FIRST_NAIL_RADIUS_MM = 1;

// Fractions of a sheet's width and height at which its label may go, in order of preference.
const LABEL_FRACTIONS = [0.5, 0.3, 0.7];
// Distance that a label keeps from the board's edge, at true size. It grows with the board as the map's scale falls.
const MIN_LABEL_CLEARANCE_MM = 30;
const LABEL_CLEARANCE_FRACTION = 0.045;

/** Returns the point of `sheet` for its label on a map: its centre, unless the nails pass too close. */
export function findMapLabelPoint(board, { visibleBox }) {
  const { width, height } = getBoxSize(visibleBox);
  const requiredClearanceMm = Math.max(MIN_LABEL_CLEARANCE_MM, board.boardSizeMm * LABEL_CLEARANCE_FRACTION);
  const candidates = LABEL_FRACTIONS.flatMap((yFraction) =>
    LABEL_FRACTIONS.map((xFraction) => {
      const point = { x: visibleBox.left + xFraction * width, y: visibleBox.top + yFraction * height };
      return { point, clearanceMm: Math.min(getDistanceFromEdge(board, point), requiredClearanceMm) };
    }),
  );
  return candidates.reduce((best, candidate) => (candidate.clearanceMm > best.clearanceMm ? candidate : best)).point;
}

/** Returns a scale drawing of the joined sheets and their nails, centred in `area`. Nail 0 has a larger dot. */
export function drawAssemblyMap(layout, area) {
  const { scale } = fitBox(layout.gridBox, getBoxSize(area));
  const gridCentre = getBoxCentre(layout.gridBox);
  const areaCentre = getBoxCentre(area);
  const convertToPagePoint = ({ x, y }) => ({
    x: areaCentre.x + (x - gridCentre.x) * scale,
    y: areaCentre.y + (y - gridCentre.y) * scale,
  });

  return [
    ...layout.sheets.flatMap((sheet) => [
      ...createLines(getClosedCorners(sheet.visibleBox).map(convertToPagePoint), { grey: GREY }),
      createCentredText(sheet.label, convertToPagePoint(findMapLabelPoint(layout.board, sheet)), SHEET_LABEL),
    ]),
    ...layout.nails.map(({ number, position }) =>
      createDot(convertToPagePoint(position), number === 0 ? FIRST_NAIL_RADIUS_MM : NAIL_RADIUS_MM),
    ),
  ];
}
