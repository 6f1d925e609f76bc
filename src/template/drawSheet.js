import { clipLine, containsBox, expandBox, intersectsBox } from './boxes';
import { drawInfoPanel } from './infoPanel';
import { PAPER_MARGIN_MM } from './paper';
import { drawSeams } from './seams';

/** Returns `shapes` with every line cut back so that its stroke is inside `tileBox`. */
function clipLines(shapes, tileBox) {
  return shapes
    .map((shape) => (shape.type === 'line' ? clipLine(shape, expandBox(tileBox, -shape.widthMm / 2)) : shape))
    .filter(Boolean);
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
  const { tileBox, visibleBox } = sheet;
  const nails = layout.nails.filter((nail) => intersectsBox(tileBox, nail.box));
  const nailShapes = nails.flatMap((nail) => drawNail(nail, sheet));
  const nailBoxes = nails.flatMap((nail) => [nail.dotBox, nail.labelBox]);
  const hasNails = nailShapes.some((shape) => shape.type === 'dot');
  return {
    pageBox: expandBox(tileBox, PAPER_MARGIN_MM),
    shapes: [
      ...clipLines([...marks.lines, ...drawSeams(layout, sheet, nailBoxes)], tileBox),
      ...(containsBox(visibleBox, marks.topLabel.box) ? [marks.topLabel.text] : []),
      ...drawInfoPanel(layout, sheet, hasNails),
      ...nailShapes,
    ],
  };
}
