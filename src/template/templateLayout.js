import { layOutBoardMarks } from './boardMarks';
import { mergeBoxes } from './boxes';
import { layOutNails } from './nailLabels';
import { getDrawableName } from './sheetText';
import { layOutSheets } from './tileGrid';

/**
 * Returns everything that the PDF and the screen draw the template of `design` on `paper` from.
 * Coordinates are in mm from the board's top-left corner. `gridBox` contains every tile.
 */
export function layOutTemplate(design, paper) {
  const board = { shape: design.shape, boardSizeMm: design.boardSizeMm, nailCount: design.nailCount };
  const nails = layOutNails(board);
  const sheets = layOutSheets(board.boardSizeMm, nails, paper);
  return {
    name: getDrawableName(design.name),
    board,
    paper,
    nails,
    sheets,
    gridBox: mergeBoxes(sheets.map((sheet) => sheet.tileBox)),
    marks: layOutBoardMarks(board, sheets),
  };
}
