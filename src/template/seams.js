import { createCentredBox, expandBox, intersectsBox, movePoint } from './boxes';
import { isBoxFree } from './freeSpace';
import { getMaxTextWidthMm } from './sheetText';
import { createCentredText, createCircle, createLine, GREY } from './shapes';

const CROSS_ARM_MM = 4.5;
const CROSS_CIRCLE_RADIUS_MM = 2.5;
// Distance from each end of a seam to its cross, unless the nails are in the way.
const CROSS_END_INSET_MM = 12;
const SEARCH_STEP_MM = 3;
const CLEARANCE_MM = 1;

const CAPTION_SIZE_MM = 2.9;
const CAPTION_INSET_MM = 3.2;

const TRIM_LINE_STYLE = { widthMm: 0.25, dashMm: 2 };
const GUIDE_LINE_STYLE = { widthMm: 0.15, grey: GREY };

/** Distance from a seam within which a sheet has crosses and captions. */
export const SEAM_ZONE_MM = 6;

// Sheets are joined in reading order. Each is cut along its top and left seams and laid on the earlier ones,
// so its uncut margins only reach under later sheets and hide no nail.
const EDGES = [
  { name: 'top', isVertical: false, isTrimmed: true, rowStep: -1, columnStep: 0 },
  { name: 'left', isVertical: true, isTrimmed: true, rowStep: 0, columnStep: -1 },
  { name: 'right', isVertical: true, isTrimmed: false, rowStep: 0, columnStep: 1 },
  { name: 'bottom', isVertical: false, isTrimmed: false, rowStep: 1, columnStep: 0 },
];

/** Returns the seam along `edge` of `sheet`. A position on it is an x, or a y if it is vertical. */
function createSeam({ visibleBox }, edge) {
  const [startEdge, endEdge] = edge.isVertical ? ['top', 'bottom'] : ['left', 'right'];
  const offset = visibleBox[edge.name];
  const getPoint = (position) => (edge.isVertical ? { x: offset, y: position } : { x: position, y: offset });
  return { edge, startEdge, endEdge, start: visibleBox[startEdge], end: visibleBox[endEdge], getPoint };
}

function getSearchPositions(from, to) {
  const count = Math.floor(Math.abs(to - from) / SEARCH_STEP_MM) + 1;
  return Array.from({ length: count }, (_, index) => from + Math.sign(to - from) * index * SEARCH_STEP_MM);
}

function getCrossBox(centre) {
  return createCentredBox(centre, 2 * CROSS_ARM_MM, 2 * CROSS_ARM_MM);
}

/** Returns two free points, as far apart as possible. They depend only on the seam, so both of its sheets agree. */
function findCrossCentres(layout, seam) {
  const first = seam.start + CROSS_END_INSET_MM;
  const last = seam.end - CROSS_END_INSET_MM;
  return [getSearchPositions(first, last), getSearchPositions(last, first)].map((positions) =>
    positions.map(seam.getPoint).find((centre) => isBoxFree(layout, getCrossBox(centre), CLEARANCE_MM)),
  );
}

function drawCross(centre) {
  const box = getCrossBox(centre);
  return [
    createCircle(centre, CROSS_CIRCLE_RADIUS_MM),
    createLine({ x: box.left, y: centre.y }, { x: box.right, y: centre.y }),
    createLine({ x: centre.x, y: box.top }, { x: centre.x, y: box.bottom }),
  ];
}

/** Returns the line along `seam`, interrupted where it would run through one of `obstacleBoxes`. */
function drawSeamLine(seam, obstacleBoxes) {
  const { startEdge, endEdge, getPoint } = seam;
  const style = seam.edge.isTrimmed ? TRIM_LINE_STYLE : GUIDE_LINE_STYLE;
  const [from, to] = [getPoint(seam.start), getPoint(seam.end)];
  const seamBox = expandBox({ left: from.x, top: from.y, right: to.x, bottom: to.y }, CLEARANCE_MM / 2);
  const gaps = obstacleBoxes
    .filter((box) => intersectsBox(box, seamBox))
    .map((box) => ({ start: box[startEdge] - CLEARANCE_MM, end: box[endEdge] + CLEARANCE_MM }))
    .sort((first, second) => first.start - second.start);

  const lines = [];
  let position = seam.start;
  for (const gap of [...gaps, { start: seam.end, end: seam.end }]) {
    if (gap.start > position) lines.push(createLine(getPoint(position), getPoint(gap.start), style));
    position = Math.max(position, gap.end);
  }
  return lines;
}

function getCaptionText(edge, neighbour) {
  if (!neighbour) return 'Cut here';
  return edge.isTrimmed ? `Cut here, lay on ${neighbour.label}` : `${neighbour.label} joins here`;
}

/** Returns the caption on the sheet's side of `seam`, at the free position nearest to the seam's middle. */
function drawCaption(layout, seam, text, crossBoxes) {
  const { edge } = seam;
  const length = getMaxTextWidthMm(text, CAPTION_SIZE_MM);
  const [width, height] = edge.isVertical ? [CAPTION_SIZE_MM, length] : [length, CAPTION_SIZE_MM];
  const middle = (seam.start + seam.end) / 2;
  const endInset = SEAM_ZONE_MM + length / 2;

  const centre = getSearchPositions(seam.start + endInset, seam.end - endInset)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle))
    .map((position) => movePoint(seam.getPoint(position), { x: edge.columnStep, y: edge.rowStep }, -CAPTION_INSET_MM))
    .find((candidate) => {
      const box = createCentredBox(candidate, width, height);
      return isBoxFree(layout, box, CLEARANCE_MM) && !crossBoxes.some((crossBox) => intersectsBox(crossBox, box));
    });
  return createCentredText(text, centre, { sizeMm: CAPTION_SIZE_MM, angle: edge.isVertical ? -Math.PI / 2 : 0 });
}

function drawEdge(layout, sheet, edge, nailBoxes) {
  const neighbour = layout.sheets.find(
    ({ row, column }) => row === sheet.row + edge.rowStep && column === sheet.column + edge.columnStep,
  );
  const isGridBorder = sheet.visibleBox[edge.name] === sheet.tileBox[edge.name];
  if (!neighbour && (isGridBorder || !edge.isTrimmed)) return [];

  const seam = createSeam(sheet, edge);
  const crossCentres = neighbour ? findCrossCentres(layout, seam) : [];
  const crossBoxes = crossCentres.map(getCrossBox);
  return [
    ...drawSeamLine(seam, [...nailBoxes, ...crossBoxes]),
    ...crossCentres.flatMap(drawCross),
    drawCaption(layout, seam, getCaptionText(edge, neighbour), crossBoxes),
  ];
}

/** Returns the trim lines, alignment crosses and neighbour names of `sheet`. The lines avoid `nailBoxes`. */
export function drawSeams(layout, sheet, nailBoxes) {
  return EDGES.flatMap((edge) => drawEdge(layout, sheet, edge, nailBoxes));
}
