import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { LINES_PER_LAYER, LINES_PER_PATH, splitLineRange } from '../../board/threadPaths';
import { useBoardDrawing } from '../../hooks/useBoardDrawing';
import { BoardSurface } from './BoardSurface';
import { LineMarker } from './LineMarker';
import { Nails } from './Nails';
import { isSameLineRange, ThreadPaths } from './ThreadPaths';

function Layer({ drawing, ...props }) {
  return <Svg width="100%" height="100%" viewBox={drawing.viewBox} style={styles.layer} {...props} />;
}

const ThreadLayer = memo(function ThreadLayer(props) {
  return (
    <Layer drawing={props.drawing} testID={`thread-layer-${props.start}`}>
      <ThreadPaths {...props} />
    </Layer>
  );
}, isSameLineRange);

const NailLayer = memo(function NailLayer({ drawing }) {
  return (
    <Layer drawing={drawing} testID="nail-layer">
      <Nails drawing={drawing} />
    </Layer>
  );
});

/**
 * A board whose thread grows: draws the first `lineCount` lines and marks the 1-based `highlightedLine`.
 *
 * Any change redraws a whole Svg, so the lines are stacked in layers. The top layer holds the marker and the
 * unfinished path. A finished path moves into the last thread layer, and a full layer is never redrawn.
 */
export function BoardPreview({ board, sequence, lineCount, highlightedLine = null, size }) {
  const drawing = useBoardDrawing(board);
  const completePathLineCount = lineCount - (lineCount % LINES_PER_PATH);
  return (
    <BoardSurface board={board} size={size} accessible role="img" aria-label="Board preview">
      {splitLineRange({ start: 0, end: completePathLineCount }, LINES_PER_LAYER).map((range) => (
        <ThreadLayer key={range.start} drawing={drawing} sequence={sequence} {...range} />
      ))}
      <NailLayer drawing={drawing} />
      <Layer drawing={drawing} testID="top-layer">
        <ThreadPaths drawing={drawing} sequence={sequence} start={completePathLineCount} end={lineCount} />
        {highlightedLine !== null && <LineMarker drawing={drawing} sequence={sequence} lineNumber={highlightedLine} />}
      </Layer>
    </BoardSurface>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
