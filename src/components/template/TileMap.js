import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getNailGapMm } from '../../board/nailGeometry';
import { colors, layout, radii } from '../../styles/theme';
import { findMapLabelPoint } from '../../template/assemblyMap';
import { createCentredBox, expandBox, getBoxSize } from '../../template/boxes';
import { describeSheetNails } from '../../template/describeSheet';
import { isTenthNail } from '../../template/nailLabels';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { fitBox, formatCirclesPath, formatViewBox } from './svgGeometry';

const SHEET_GAP = 2;
const LABEL_BOX_SIZE = 40;
const MIN_NAIL_RADIUS = 0.6;
const MAX_NAIL_RADIUS = 1.6;
const TENTH_NAIL_RADIUS = 2.4;

/** Returns the style that places `box` inside `parentBox`, both in mm, at `scale` points per mm. */
function getFrameStyle(box, parentBox, scale) {
  const { width, height } = getBoxSize(box);
  return {
    position: 'absolute',
    left: (box.left - parentBox.left) * scale,
    top: (box.top - parentBox.top) * scale,
    width: width * scale,
    height: height * scale,
  };
}

function SheetTile({ templateLayout, sheet, scale, onPress }) {
  const box = expandBox(sheet.visibleBox, -SHEET_GAP / 2 / scale);
  const labelPoint = findMapLabelPoint(templateLayout.board, sheet);
  const labelBox = createCentredBox(labelPoint, LABEL_BOX_SIZE / scale, LABEL_BOX_SIZE / scale);
  return (
    <Touchable
      aria-label={`Sheet ${sheet.label}. ${describeSheetNails(templateLayout, sheet)}`}
      onPress={onPress}
      style={[styles.sheet, getFrameStyle(box, templateLayout.gridBox, scale)]}
    >
      <View style={[layout.centered, getFrameStyle(labelBox, box, scale)]}>
        <AppText variant="caption" weight="bold" color={colors.textMuted} isCompact>
          {sheet.label}
        </AppText>
      </View>
    </Touchable>
  );
}

function MapNails({ templateLayout, scale }) {
  const { board, nails, gridBox } = templateLayout;
  const nailRadius = Math.min(MAX_NAIL_RADIUS, Math.max(MIN_NAIL_RADIUS, (getNailGapMm(board) * scale) / 4));
  const formatNails = (subset, radius) =>
    formatCirclesPath(subset.map(({ position }) => ({ centre: position, radiusMm: radius / scale })));
  const tenthNails = nails.filter(({ number }) => isTenthNail(number));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.nails]}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(gridBox)}>
        <Path d={formatNails(nails, nailRadius)} fill={colors.text} />
        <Path d={formatNails(tenthNails, TENTH_NAIL_RADIUS)} fill={colors.primary} />
      </Svg>
    </View>
  );
}

/** The joined sheets with their nails, fitted into `space`. Pressing a sheet calls `onSelect` with its index. */
export function TileMap({ templateLayout, space, onSelect }) {
  const { scale, width, height } = fitBox(templateLayout.gridBox, space);
  return (
    <View style={{ width, height }}>
      {templateLayout.sheets.map((sheet, index) => (
        <SheetTile
          key={sheet.label}
          templateLayout={templateLayout}
          sheet={sheet}
          scale={scale}
          onPress={() => onSelect(index)}
        />
      ))}
      <MapNails templateLayout={templateLayout} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.surface,
    borderRadius: radii.input / 3,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  nails: { pointerEvents: 'none' },
});
