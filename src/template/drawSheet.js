import { clipLine, containsBox, expandBox, intersectsBox } from './boxes';
import { drawInfoPanel } from './infoPanel';
import { PAPER_MARGIN_MM } from './paper';
import { drawSeams } from './seams';

/** Returns the parts of `lines` whose stroke is inside `tileBox`. */
function clipLines(lines, tileBox) {
  return lines.map((line) => clipLine(line, expandBox(tileBox, -line.widthMm / 2))).filter(Boolean);
}

/**
 * Returns the shapes of `nail` on `sheet`. Of a nail that runs off the tile, only the part that stays visible
 * after joining is drawn; the neighbouring sheet has that nail whole.
 */
function drawNail(nail, { tileBox, visibleBox }) {
  if (containsBox(tileBox, nail.box)) return [nail.leader, nail.dot, nail.label];
  if (!intersectsBox(visibleBox, nail.box)) return [];
  return [
    ...clipLines([nail.leader], tileBox),
    ...(intersectsBox(visibleBox, nail.dotBox) ? [nail.dot] : []),
    ...(intersectsBox(visibleBox, nail.labelBox) ? [nail.label] : []),
  ];
}

/** Returns the page of `sheet`: its `shapes` and the `pageBox` of the paper, in board coordinates. */
export function drawSheet(layout, sheet) {
  const { marks } = layout;
  const nails = layout.nails.filter((nail) => intersectsBox(sheet.tileBox, nail.box));
  const nailBoxes = nails.flatMap((nail) => [nail.dotBox, nail.labelBox]);
  return {
    pageBox: expandBox(sheet.tileBox, PAPER_MARGIN_MM),
    shapes: [
      ...clipLines(marks.lines, sheet.tileBox),
      ...(containsBox(sheet.visibleBox, marks.topLabel.box) ? [marks.topLabel.text] : []),
      ...drawSeams(layout, sheet, nailBoxes),
      ...drawInfoPanel(layout, sheet),
      ...nails.flatMap((nail) => drawNail(nail, sheet)),
    ],
  };
}
