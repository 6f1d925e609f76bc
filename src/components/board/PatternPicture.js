import { memo } from 'react';
import Svg from 'react-native-svg';

import { Nails } from './Nails';
import { ThreadPaths } from './ThreadPaths';

/** A whole pattern in one Svg, for a picture that does not grow. `viewBox` selects a part of it. */
export const PatternPicture = memo(function PatternPicture({ drawing, sequence, viewBox = drawing.viewBox }) {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <ThreadPaths drawing={drawing} sequence={sequence} start={0} end={sequence.length - 1} />
      <Nails drawing={drawing} />
    </Svg>
  );
});
