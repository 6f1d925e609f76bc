import { Circle, Line } from 'react-native-svg';

import { colors } from '../../styles/theme';

/** Marks the 1-based line `lineNumber` inside an Svg, with a ring on its destination. Line 0 marks the first nail. */
export function LineMarker({ drawing, sequence, lineNumber }) {
  const from = drawing.nailPositions[sequence[Math.max(0, lineNumber - 1)]];
  const to = drawing.nailPositions[sequence[lineNumber]];
  const strokeWidth = drawing.extentMm * 0.01;
  return (
    <>
      <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} stroke={colors.primary} strokeWidth={strokeWidth} />
      <Circle cx={from.x} cy={from.y} r={strokeWidth * 1.3} fill={colors.primary} />
      <Circle
        cx={to.x}
        cy={to.y}
        r={strokeWidth * 2.2}
        fill={colors.accent}
        stroke={colors.primary}
        strokeWidth={strokeWidth}
      />
    </>
  );
}
