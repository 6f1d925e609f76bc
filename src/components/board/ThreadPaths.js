import { memo } from 'react';
import { Path } from 'react-native-svg';

import { getThreadPath, LINES_PER_PATH, splitLineRange } from '../../board/threadPaths';

function hasEqualNails(previous, next) {
  if (previous.sequence === next.sequence) return true;
  return next.sequence
    .slice(next.start, next.end + 1)
    .every((nail, index) => nail === previous.sequence[next.start + index]);
}

/** A memo comparator that ignores the nails outside `start`…`end`, so that a growing sequence redraws nothing. */
export function isSameLineRange(previous, next) {
  return (
    previous.drawing === next.drawing &&
    previous.start === next.start &&
    previous.end === next.end &&
    hasEqualNails(previous, next)
  );
}

const ThreadPath = memo(function ThreadPath({ drawing, sequence, start, end }) {
  return (
    <Path
      d={getThreadPath(drawing.nailPoints, sequence, { start, end })}
      fill="none"
      stroke={drawing.strokeColor}
      strokeWidth={drawing.strokeWidthMm}
    />
  );
}, isSameLineRange);

/** Draws the lines from `start` up to `end` (0-based, exclusive) inside an Svg. */
export function ThreadPaths({ drawing, sequence, start, end }) {
  return splitLineRange({ start, end }, LINES_PER_PATH).map((range) => (
    <ThreadPath key={range.start} drawing={drawing} sequence={sequence} {...range} />
  ));
}
