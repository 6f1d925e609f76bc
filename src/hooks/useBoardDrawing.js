import { useMemo } from 'react';

import { getNailGapMm, getNailPositions } from '../board/nailGeometry';
import { formatNailPoints, getPreviewStrokeWidthMm } from '../board/threadPaths';
import { boardColors } from '../styles/theme';
import { createBox, formatViewBox } from '../template/boxes';

// A margin outside the board's edge, so that a marker on a nail is not clipped.
const MARGIN_FRACTION = 0.025;
const NAIL_DIAMETER_FRACTION = 0.006;

/** Returns what every SVG layer of a design needs, in mm. Its identity changes only with the board's values. */
export function useBoardDrawing({ shape, boardSizeMm, nailCount, threadMm, threadColour, patternSummary }) {
  const lineCount = patternSummary?.lineCount ?? null;
  return useMemo(() => {
    const board = { shape, boardSizeMm, nailCount, threadMm, threadColour };
    const nailPositions = getNailPositions(board);
    const marginMm = boardSizeMm * MARGIN_FRACTION;
    const extentMm = boardSizeMm + 2 * marginMm;
    const box = createBox(-marginMm, -marginMm, extentMm, extentMm);
    return {
      nailPositions,
      nailPoints: formatNailPoints(nailPositions),
      nailDiameterMm: Math.min(boardSizeMm * NAIL_DIAMETER_FRACTION, getNailGapMm(board) * 0.6),
      strokeColor: boardColors[threadColour].thread,
      strokeWidthMm: getPreviewStrokeWidthMm(board, lineCount),
      box,
      extentMm,
      viewBox: formatViewBox(box),
    };
  }, [shape, boardSizeMm, nailCount, threadMm, threadColour, lineCount]);
}
