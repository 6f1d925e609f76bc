import Svg, { Path } from 'react-native-svg';

import { colors } from '../../styles/theme';

const SHADE_OPACITY = 0.68;
const DOT_DIAMETER = 3;
const DOT_COUNT = 160;

function getOutline(shape, left, top, size) {
  if (shape === 'square') return { path: `M${left} ${top}h${size}v${size}h${-size}Z`, length: 4 * size };
  const radius = size / 2;
  const halfCircle = `a${radius} ${radius} 0 0 1`;
  return { path: `M${left + radius} ${top}${halfCircle} 0 ${size}${halfCircle} 0 ${-size}Z`, length: Math.PI * size };
}

/** Dims a `width` x `height` area except for the board at its centre, whose edge is dotted like a row of nails. */
export function CropMask({ width, height, frameSize, shape }) {
  const { path, length } = getOutline(shape, (width - frameSize) / 2, (height - frameSize) / 2, frameSize);
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 0H${width}V${height}H0Z${path}`}
        fillRule="evenodd"
        fill={colors.darkBoard}
        opacity={SHADE_OPACITY}
      />
      <Path
        d={path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={DOT_DIAMETER}
        strokeLinecap="round"
        strokeDasharray={[0.1, length / DOT_COUNT - 0.1]}
      />
    </Svg>
  );
}
