import { formatLength } from '../board/units';
import { drawAssemblyMap } from './assemblyMap';
import { describeNumbering, getBoardFacts } from './boardFacts';
import { createBox, expandBox } from './boxes';
import { CALIBRATION_BAR_MM, drawCalibrationBars, SECOND_BAR_MM } from './calibrationBars';
import { getCheckDistances } from './checkDistances';
import { describeSheetCount } from './describeSheet';
import { PAPER_MARGIN_MM, PAPER_SIZES_MM } from './paper';
import { createLine, createText } from './shapes';
import { getMaxTextWidthMm } from './sheetText';

const CONTENT_MARGIN_MM = PAPER_MARGIN_MM + 5;
const TITLE_SIZE_MM = 8;
const HEADING = { sizeMm: 3.8, isBold: true };
const BODY = { sizeMm: 3.3 };
const BOLD_BODY = { ...BODY, isBold: true };
const CAPTION = { sizeMm: 2.9, anchor: 'middle' };
const LINE_HEIGHT_MM = 5.2;

// Distances from the top of the content area.
const TITLE_BASELINE_MM = 7;
const SUBTITLE_BASELINE_MM = 14;
const RULE_MM = 18;
const FACTS_BASELINE_MM = 26;
const MAP_CAPTION_BASELINE_MM = 45.5;
const MAP_TOP_MM = 48;

// Distances from the bottom of the content area.
const MAP_BOTTOM_MM = 101;
const STEPS_BASELINE_MM = 92;

const SECOND_COLUMN_MM = 108;
const FACT_VALUE_MM = 27;
const STEP_INDENT_MM = 5;

function drawRows(texts, x, y, style) {
  return texts.map((text, index) => createText(text, { x, y: y + index * LINE_HEIGHT_MM }, style));
}

function drawHeader(layout, { left, top, right }) {
  const title = layout.name ?? 'Nail template';
  const titleSizeMm = Math.min(TITLE_SIZE_MM, (right - left) / getMaxTextWidthMm(title, 1));
  const subtitle = `Threadlight template: this overview and ${describeSheetCount(layout)} of ${layout.paper} paper`;
  return [
    createText(title, { x: left, y: top + TITLE_BASELINE_MM }, { sizeMm: titleSizeMm, isBold: true }),
    createText(subtitle, { x: left, y: top + SUBTITLE_BASELINE_MM }, BODY),
    createLine({ x: left, y: top + RULE_MM }, { x: right, y: top + RULE_MM }),
  ];
}

function drawFacts(design, { left, top }) {
  return getBoardFacts(design).flatMap(({ label, value }, index) => {
    const y = top + FACTS_BASELINE_MM + index * LINE_HEIGHT_MM;
    return [createText(label, { x: left, y }, BOLD_BODY), createText(value, { x: left + FACT_VALUE_MM, y }, BODY)];
  });
}

function getSteps(layout) {
  const joiningSteps = [
    'Cut each sheet along its dashed lines, straight through the crosses.',
    'Lay the sheets out as on the map, row by row from the top left, each cut edge on top of its neighbour.',
    'Match the halves of both crosses on every join, then tape it.',
  ];
  return [
    ...(layout.sheets.length > 1 ? joiningSteps : []),
    'Measure the two distances below, from dot to dot.',
    'Tape the template to the board with the grey outline on its edge and TOP at the top.',
    `Hammer a nail through every dot. ${describeNumbering(layout.board.shape)}`,
  ];
}

function drawSteps(layout, { left, bottom }) {
  const steps = getSteps(layout);
  const y = bottom - STEPS_BASELINE_MM;
  const stepNumbers = steps.map((_, index) => `${index + 1}.`);
  return [
    createText('From paper to board', { x: left, y }, HEADING),
    ...drawRows(stepNumbers, left, y + LINE_HEIGHT_MM * 1.2, BOLD_BODY),
    ...drawRows(steps, left + STEP_INDENT_MM, y + LINE_HEIGHT_MM * 1.2, BODY),
  ];
}

function drawChecks({ units = 'mm', ...board }, { left, bottom }) {
  const barsBox = createBox(left, bottom - SECOND_BAR_MM, CALIBRATION_BAR_MM, SECOND_BAR_MM);
  const y = barsBox.top + 14;
  const rowsY = y + LINE_HEIGHT_MM * 1.2;
  const [printX, measureX] = [left + 14, left + SECOND_COLUMN_MM];
  const printRows = ['Turn off “Fit to page” and check both bars with a ruler.', 'If either is off, print again.'];
  const measureRows = getCheckDistances(board).map(
    ({ fromNail, toNail, distanceMm, toleranceMm }) =>
      `Nail ${fromNail} to nail ${toNail}: ${formatLength(distanceMm, units)} ± ${formatLength(toleranceMm, units)}`,
  );
  return [
    ...drawCalibrationBars(barsBox, { width: CALIBRATION_BAR_MM, height: SECOND_BAR_MM }),
    createText('Print at 100%, single-sided', { x: printX, y }, HEADING),
    ...drawRows(printRows, printX, rowsY, BODY),
    createText('Measure before you hammer', { x: measureX, y }, HEADING),
    ...drawRows(measureRows, measureX, rowsY, BODY),
  ];
}

/** Returns the overview page: its `shapes` and the `pageBox` of the paper. */
export function drawOverview(layout, design) {
  const { width, height } = PAPER_SIZES_MM[layout.paper];
  const pageBox = createBox(0, 0, width, height);
  const area = expandBox(pageBox, -CONTENT_MARGIN_MM);
  const mapArea = { ...area, top: area.top + MAP_TOP_MM, bottom: area.bottom - MAP_BOTTOM_MM };
  const captionPosition = { x: width / 2, y: area.top + MAP_CAPTION_BASELINE_MM };
  return {
    pageBox,
    shapes: [
      ...drawHeader(layout, area),
      ...drawFacts(design, area),
      createText('The sheets seen from the front. The large dot is nail 0.', captionPosition, CAPTION),
      ...drawAssemblyMap(layout, mapArea),
      ...drawSteps(layout, area),
      ...drawChecks(design, area),
    ],
  };
}
