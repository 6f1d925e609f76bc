import { Path } from 'react-native-svg';

import { colors } from '../../styles/theme';

/** Draws every nail inside an Svg, as one path of round-capped dots. */
export function Nails({ drawing }) {
  return (
    <Path
      d={drawing.nailPoints.map((point) => `M${point}h0.01`).join('')}
      fill="none"
      stroke={colors.nail}
      strokeWidth={drawing.nailDiameterMm}
      strokeLinecap="round"
    />
  );
}
