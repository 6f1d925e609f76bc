import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { clamp } from '../../board/clamp';
import { getNailGapMm } from '../../board/nailGeometry';
import { colors, fonts, spacing, typography } from '../../styles/theme';
import { findMapLabelPoint } from '../../template/assemblyMap';
import { fitBox, formatViewBox, getBoxSize } from '../../template/boxes';
import { describeSheetNails } from '../../template/describeSheet';
import { isTenthNail } from '../../template/nailLabels';
import { DIGIT_HEIGHT_EM } from '../../template/shapes';
import { Touchable } from '../Touchable';
import { formatCirclesPath } from './circlesPath';

// In points on the screen.
const SHEET_GAP = 2;
const MIN_NAIL_RADIUS = 0.6;
const MAX_NAIL_RADIUS = 1.6;
const TENTH_NAIL_EXTRA_RADIUS = 1.1;

// At true size, so that labels shrink with the sheets of a large board and stay clear of the nails.
const MAX_LABEL_SIZE_MM = 50;

function getSheetFrame({ visibleBox }, gridBox, scale) {
  const { width, height } = getBoxSize(visibleBox);
  return {
    left: (visibleBox.left - gridBox.left) * scale + SHEET_GAP / 2,
    top: (visibleBox.top - gridBox.top) * scale + SHEET_GAP / 2,
    width: width * scale - SHEET_GAP,
    height: height * scale - SHEET_GAP,
  };
}

function MapNails({ board, nails, scale }) {
  const nailRadius = clamp((getNailGapMm(board) * scale) / 4, MIN_NAIL_RADIUS, MAX_NAIL_RADIUS);
  const formatNails = (subset, radius) =>
    formatCirclesPath(subset.map(({ position }) => ({ centre: position, radiusMm: radius / scale })));
  const tenthNails = nails.filter(({ number }) => isTenthNail(number));
  return (
    <>
      <Path d={formatNails(nails, nailRadius)} fill={colors.text} />
      <Path d={formatNails(tenthNails, nailRadius + TENTH_NAIL_EXTRA_RADIUS)} fill={colors.primary} />
    </>
  );
}

function MapLabel({ board, sheet, scale }) {
  const { x, y } = findMapLabelPoint(board, sheet);
  const sizeMm = Math.min(typography.small.fontSize / scale, MAX_LABEL_SIZE_MM);
  return (
    <Text
      x={x}
      y={y + (sizeMm * DIGIT_HEIGHT_EM) / 2}
      fontFamily={fonts.bold}
      fontSize={sizeMm}
      textAnchor="middle"
      fill={colors.textMuted}
    >
      {sheet.label}
    </Text>
  );
}

/** The joined sheets with their nails, fitted into `availableSize`. Pressing a sheet calls `onSelect` with its index. */
export function TileMap({ templateLayout, availableSize, onSelect }) {
  const { board, nails, sheets, gridBox } = templateLayout;
  const { scale, width, height } = fitBox(gridBox, availableSize);
  return (
    <View style={{ width, height }}>
      {sheets.map((sheet, index) => (
        <Touchable
          key={sheet.label}
          aria-label={`Sheet ${sheet.label}. ${describeSheetNails(templateLayout, sheet)}`}
          onPress={() => onSelect(index)}
          style={[styles.sheet, getSheetFrame(sheet, gridBox, scale)]}
        />
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg width="100%" height="100%" viewBox={formatViewBox(gridBox)}>
          <MapNails board={board} nails={nails} scale={scale} />
          {sheets.map((sheet) => (
            <MapLabel key={sheet.label} board={board} sheet={sheet} scale={scale} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    backgroundColor: colors.surface,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  drawing: { pointerEvents: 'none' },
});
