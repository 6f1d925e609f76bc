import { clamp } from '../board/clamp';
import { createBox, expandBox, mergeBoxes } from './boxes';
import { getTileSize, OVERLAP_MM } from './paper';

// Moving the grid a little off centre often saves a sheet that the nails barely overlap, or moves a seam off a nail.
const GRID_SHIFTS_MM = [0, 3, -3, 9, -9, 16, -16];
const ROUNDING_TOLERANCE_MM = 1e-6;

/** Returns the index of the tile that shows `coordinate` once the sheets are joined. */
function getTileIndex({ start, step, count }, coordinate) {
  const index = Math.floor((coordinate - start - OVERLAP_MM / 2) / step);
  return clamp(index, 0, count - 1);
}

/**
 * Returns the candidate placements of the fewest tiles of `tileLength` that cover `contentBox` from its `minEdge`
 * to its `maxEdge`. `ranges` has, per nail, the first and last index of the tiles that show its dot or its label.
 */
function getAxisCandidates(contentBox, nails, minEdge, maxEdge, tileLength) {
  const length = contentBox[maxEdge] - contentBox[minEdge];
  const step = tileLength - OVERLAP_MM;
  const count = Math.ceil((length - OVERLAP_MM - ROUNDING_TOLERANCE_MM) / step);
  const padding = (count * step + OVERLAP_MM - length) / 2;

  return GRID_SHIFTS_MM.filter((shift) => shift === 0 || Math.abs(shift) <= padding).map((shift) => {
    const axis = { start: contentBox[minEdge] - padding + shift, step, count };
    const ranges = nails.map(({ box }) => ({
      first: getTileIndex(axis, box[minEdge]),
      last: getTileIndex(axis, box[maxEdge]),
    }));
    return { ...axis, shift, ranges, cutNailCount: ranges.filter(({ first, last }) => first !== last).length };
  });
}

/**
 * Returns the grid of `columns` and `rows` with the row-major `indices` of the tiles to print: those that show part
 * of a nail, and a bridge wherever consecutive nails are on tiles that only share a corner. The sheets thus form a
 * closed loop of full-edge joins. `costs` ranks the grid, most significant first.
 */
function createGrid(columns, rows) {
  const indices = new Set();
  const getIndex = (row, column) => row * columns.count + column;

  columns.ranges.forEach((columnRange, nail) => {
    const rowRange = rows.ranges[nail];
    for (let row = rowRange.first; row <= rowRange.last; row++) {
      for (let column = columnRange.first; column <= columnRange.last; column++) indices.add(getIndex(row, column));
    }
  });
  const nailTileCount = indices.size;

  columns.ranges.forEach((columnRange, nail) => {
    const next = (nail + 1) % columns.ranges.length;
    const [row, nextRow] = [rows.ranges[nail].first, rows.ranges[next].first];
    const [column, nextColumn] = [columnRange.first, columns.ranges[next].first];
    if (row === nextRow || column === nextColumn) return;
    const bridges = [getIndex(row, nextColumn), getIndex(nextRow, column)];
    // The nails run clockwise, so this picks the bridge nearer to the centre, which lies flat on the board.
    const innerBridge = (nextRow - row) * (nextColumn - column) < 0 ? bridges[0] : bridges[1];
    if (!bridges.some((bridge) => indices.has(bridge))) indices.add(innerBridge);
  });

  const bridgeCount = indices.size - nailTileCount;
  const cutNailCount = columns.cutNailCount + rows.cutNailCount;
  const costs = [indices.size, bridgeCount, cutNailCount, Math.hypot(columns.shift, rows.shift)];
  return { columns, rows, indices, costs };
}

function compareGrids(first, second) {
  return first.costs.map((cost, index) => cost - second.costs[index]).find((difference) => difference !== 0) ?? 0;
}

function createTile(row, column, columns, rows) {
  const tileBox = createBox(
    columns.start + column * columns.step,
    rows.start + row * rows.step,
    columns.step + OVERLAP_MM,
    rows.step + OVERLAP_MM,
  );
  const seamBox = expandBox(tileBox, -OVERLAP_MM / 2);
  const visibleBox = {
    left: column === 0 ? tileBox.left : seamBox.left,
    top: row === 0 ? tileBox.top : seamBox.top,
    right: column === columns.count - 1 ? tileBox.right : seamBox.right,
    bottom: row === rows.count - 1 ? tileBox.bottom : seamBox.bottom,
  };
  return { label: `${String.fromCharCode('A'.charCodeAt(0) + row)}${column + 1}`, row, column, tileBox, visibleBox };
}

/**
 * Returns the sheets that hold `nails`, in reading order. Each has its `label`, `row` and `column`, the `tileBox`
 * that it prints and the `visibleBox` that stays uncovered after joining, both in board coordinates.
 */
export function layOutSheets(boardSizeMm, nails, paper) {
  const tileSize = getTileSize(paper);
  const contentBox = mergeBoxes([createBox(0, 0, boardSizeMm, boardSizeMm), ...nails.map((nail) => nail.box)]);
  const columnCandidates = getAxisCandidates(contentBox, nails, 'left', 'right', tileSize.width);
  const rowCandidates = getAxisCandidates(contentBox, nails, 'top', 'bottom', tileSize.height);

  const { columns, rows, indices } = columnCandidates
    .flatMap((columnAxis) => rowCandidates.map((rowAxis) => createGrid(columnAxis, rowAxis)))
    .reduce((best, grid) => (compareGrids(grid, best) < 0 ? grid : best));
  return [...indices]
    .sort((first, second) => first - second)
    .map((index) => createTile(Math.floor(index / columns.count), index % columns.count, columns, rows));
}
