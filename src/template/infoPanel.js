import { createCentredBox, expandBox, getBoxCentre, getBoxSize } from './boxes';
import { CALIBRATION_BAR_MM, drawCalibrationBars, SECOND_BAR_MM } from './calibrationBars';
import { isBoxFree } from './freeSpace';
import { SEAM_ZONE_MM } from './seams';
import { createText } from './shapes';
import { truncateText } from './sheetText';

const WIDE_PANEL = { width: CALIBRATION_BAR_MM, height: SECOND_BAR_MM };
const TALL_PANEL = { width: SECOND_BAR_MM, height: CALIBRATION_BAR_MM };

// In order of preference. The tall panel is for a sheet that the nails cross from top to bottom.
const PLACEMENTS = [
  { size: WIDE_PANEL, clearanceMm: 7 },
  { size: WIDE_PANEL, clearanceMm: 1 },
  { size: TALL_PANEL, clearanceMm: 7 },
  { size: TALL_PANEL, clearanceMm: 1 },
];
const SEARCH_STEP_MM = 5;

const TEXT_INSET_MM = 10;
const TEXT_SIZE_MM = 2.9;
const LINE_HEIGHT_MM = 4.2;
const LABEL_SIZE_MM = 14;
const LABEL_BASELINE_MM = 11;

/** Returns the multiples of SEARCH_STEP_MM up to `slackMm` / 2 in both directions, smallest first. */
function getSearchOffsets(slackMm) {
  const count = 2 * Math.floor(slackMm / 2 / SEARCH_STEP_MM) + 1;
  return Array.from(
    { length: count },
    (_, index) => Math.ceil(index / 2) * SEARCH_STEP_MM * (index % 2 === 0 ? 1 : -1),
  );
}

/** Returns the free box of `size` that is nearest to the centre of `area`, or null. */
function findFreeBox(layout, area, { size, clearanceMm }) {
  const centre = getBoxCentre(area);
  const areaSize = getBoxSize(area);
  const yOffsets = getSearchOffsets(areaSize.height - size.height);
  let nearestBox = null;
  let nearestDistance = Infinity;

  for (const dx of getSearchOffsets(areaSize.width - size.width)) {
    for (const dy of yOffsets) {
      const distance = Math.hypot(dx, dy);
      if (distance >= nearestDistance) break;
      const box = createCentredBox({ x: centre.x + dx, y: centre.y + dy }, size.width, size.height);
      if (isBoxFree(layout, box, clearanceMm)) {
        nearestBox = box;
        nearestDistance = distance;
      }
    }
  }
  return nearestBox;
}

function findPanelPlacement(layout, sheet) {
  for (const placement of PLACEMENTS) {
    const area = expandBox(sheet.visibleBox, -SEAM_ZONE_MM - placement.clearanceMm);
    const box = findFreeBox(layout, area, placement);
    if (box) return { box, size: placement.size };
  }
  throw new RangeError(`Sheet ${sheet.label} has no free area for its panel, boardSizeMm ${layout.board.boardSizeMm}`);
}

/**
 * Returns the label, print instructions and calibration bars of `sheet`. They go in the space that the nails
 * leave free instead of a footer, so the whole printable area is tile and the template needs fewer sheets.
 */
export function drawInfoPanel(layout, sheet, hasNails) {
  const { box, size } = findPanelPlacement(layout, sheet);
  const x = box.left + TEXT_INSET_MM;
  const rows = [
    layout.name && { text: truncateText(layout.name, TEXT_SIZE_MM, box.right - x) },
    { text: `Sheet ${layout.sheets.indexOf(sheet) + 1} of ${layout.sheets.length}, ${layout.paper} paper` },
    { text: hasNails ? 'Numbers run clockwise.' : 'No nails: it links two sheets.' },
    { text: 'Print at 100%, single-sided.', isBold: true },
    { text: 'Turn off “Fit to page”.' },
    { text: 'Check both bars with a ruler.' },
  ].filter(Boolean);
  const labelY = box.top + LABEL_BASELINE_MM;

  return [
    ...drawCalibrationBars(box, size),
    createText(sheet.label, { x, y: labelY }, { sizeMm: LABEL_SIZE_MM, isBold: true }),
    ...rows.map(({ text, isBold }, index) =>
      createText(text, { x, y: labelY + (index + 1.4) * LINE_HEIGHT_MM }, { sizeMm: TEXT_SIZE_MM, isBold }),
    ),
  ];
}
