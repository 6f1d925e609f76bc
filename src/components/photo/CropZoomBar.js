import { StyleSheet, View } from 'react-native';

import { getDefaultCrop, getMaxZoom, getZoom, isLowDetailCrop } from '../../board/crop';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, layout, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const ZOOM_TOLERANCE = 0.001;
const HINT = 'Pinch and drag until the face fills the board';

function getWarning(crop, imageSize) {
  if (isLowDetailCrop(getDefaultCrop(imageSize), imageSize)) return 'Detail will be low.\nThis photo is small.';
  return isLowDetailCrop(crop, imageSize) ? 'Detail will be low.\nZoom out a little.' : null;
}

function ZoomButton({ isEnabled, ...props }) {
  return (
    <IconButton isRepeatable disabled={!isEnabled} style={[styles.button, !isEnabled && styles.disabled]} {...props} />
  );
}

/** The zoom buttons around a hint. The low-detail warning replaces the hint, so that the photo does not move. */
export function CropZoomBar({ crop, imageSize, onZoomIn, onZoomOut }) {
  const zoom = getZoom(crop, imageSize);
  const canZoomOut = zoom > 1 + ZOOM_TOLERANCE;
  const canZoomIn = zoom < getMaxZoom(imageSize) - ZOOM_TOLERANCE;
  const warning = getWarning(crop, imageSize);
  useAnnouncement(warning);

  return (
    <View style={[layout.column, styles.bar]}>
      <ZoomButton icon="remove" label="Zoom out" isEnabled={canZoomOut} onPress={onZoomOut} />
      <View style={[styles.message, warning && styles.warning]}>
        <AppText
          variant="small"
          weight="medium"
          color={warning ? colors.onWarningSurface : colors.onDark}
          isCentered
          isCompact
        >
          {warning ?? HINT}
        </AppText>
      </View>
      <ZoomButton icon="add" label="Zoom in" isEnabled={canZoomIn} onPress={onZoomIn} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { backgroundColor: colors.darkSurface },
  disabled: { opacity: 0.4 },
  message: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  warning: { backgroundColor: colors.warningSurface },
});
