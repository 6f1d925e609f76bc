import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { colors } from '../../styles/theme';
import { BLACK, STROKE_WIDTH_MM } from '../../template/shapes';
import { formatCirclesPath } from './circlesPath';

// Font engines round the metrics of a 2-unit font, so text is set larger and scaled down.
const FONT_SCALE = 10;

/** Returns one `{ widthMm, grey, dashMm, pathData }` for each stroke style among `lines`. */
function groupLines(lines) {
  const groups = new Map();
  for (const { from, to, widthMm, grey, dashMm } of lines) {
    const key = [widthMm, grey, dashMm].join();
    if (!groups.has(key)) groups.set(key, { key, widthMm, grey, dashMm, pathData: '' });
    groups.get(key).pathData += `M${from.x} ${from.y}L${to.x} ${to.y}`;
  }
  return [...groups.values()];
}

function SheetText({ text, position, sizeMm, isBold, anchor, angle }) {
  return (
    <Text
      transform={`translate(${position.x} ${position.y}) rotate(${(angle * 180) / Math.PI}) scale(${1 / FONT_SCALE})`}
      fontFamily="Helvetica"
      fontSize={sizeMm * FONT_SCALE}
      fontWeight={isBold ? 'bold' : 'normal'}
      textAnchor={anchor}
      fill={colors.text}
    >
      {text}
    </Text>
  );
}

/** Draws the part of a page's `shapes` that is inside `viewBox`, in mm, and fills its parent. */
export const SheetPicture = memo(function SheetPicture({ shapes, viewBox }) {
  const getShapes = (type) => shapes.filter((shape) => shape.type === type);
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {groupLines(getShapes('line')).map(({ key, widthMm, grey, dashMm, pathData }) => (
        <Path
          key={key}
          d={pathData}
          fill="none"
          stroke={grey === BLACK ? colors.text : colors.textMuted}
          strokeWidth={widthMm}
          strokeDasharray={dashMm > 0 ? [dashMm, dashMm] : undefined}
        />
      ))}
      <Path d={formatCirclesPath(getShapes('circle'))} fill="none" stroke={colors.text} strokeWidth={STROKE_WIDTH_MM} />
      <Path d={formatCirclesPath(getShapes('dot'))} fill={colors.text} />
      {getShapes('text').map((shape, index) => (
        <SheetText key={index} {...shape} />
      ))}
    </Svg>
  );
});
