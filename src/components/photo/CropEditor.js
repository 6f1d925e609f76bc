import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getZoom, moveCrop, zoomCrop } from '../../board/crop';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { colors, layout, spacing } from '../../styles/theme';
import { CropCanvas } from './CropCanvas';
import { CropZoomBar } from './CropZoomBar';

const ZOOM_STEP = 1.25;
const MOVE_STEP = 0.1;
const FRAME_MARGIN = spacing.lg;

/** What a screen reader offers in place of the gestures. A swipe up or down sends 'increment' or 'decrement'. */
const ACTIONS = {
  increment: { label: 'Zoom in', apply: (crop, imageSize) => zoomCrop(crop, ZOOM_STEP, imageSize) },
  decrement: { label: 'Zoom out', apply: (crop, imageSize) => zoomCrop(crop, 1 / ZOOM_STEP, imageSize) },
  moveLeft: { label: 'Move the frame left', apply: (crop) => moveCrop(crop, -MOVE_STEP, 0) },
  moveRight: { label: 'Move the frame right', apply: (crop) => moveCrop(crop, MOVE_STEP, 0) },
  moveUp: { label: 'Move the frame up', apply: (crop) => moveCrop(crop, 0, -MOVE_STEP) },
  moveDown: { label: 'Move the frame down', apply: (crop) => moveCrop(crop, 0, MOVE_STEP) },
};
const ACCESSIBILITY_ACTIONS = Object.entries(ACTIONS).map(([name, { label }]) => ({ name, label }));

function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

function describeCrop(crop, imageSize) {
  const centreText = `${formatPercent(crop.x + crop.w / 2)} across and ${formatPercent(crop.y + crop.h / 2)} down`;
  return `Zoom ${formatPercent(getZoom(crop, imageSize))}, centred ${centreText}`;
}

/** Fills the free space with the photo under a mask of the board's shape, above the zoom buttons. */
export function CropEditor({ sourceImagePath, imageSize, crop, shape, onChange }) {
  const uri = usePhotoUri(sourceImagePath);
  const [stageSize, setStageSize] = useState(null);
  const frameSize = stageSize && Math.floor(Math.min(stageSize.width, stageSize.height)) - 2 * FRAME_MARGIN;

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by the next one can measure 0.
    if (Math.min(width, height) > 2 * FRAME_MARGIN) setStageSize({ width, height });
  }

  function applyAction(actionName) {
    onChange(ACTIONS[actionName].apply(crop, imageSize));
  }

  return (
    <View style={[layout.fill, styles.editor]}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Photo crop"
        aria-valuetext={describeCrop(crop, imageSize)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
        onLayout={handleLayout}
        style={[layout.fill, styles.stage]}
      >
        {stageSize && (
          // CropZoom animates to a new cropSize without moving its offset, so a new size mounts a new one.
          <CropCanvas key={frameSize} {...{ uri, imageSize, crop, shape, stageSize, frameSize, onChange }} />
        )}
      </View>
      <CropZoomBar
        crop={crop}
        imageSize={imageSize}
        onZoomIn={() => applyAction('increment')}
        onZoomOut={() => applyAction('decrement')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { backgroundColor: colors.darkBoard },
  stage: { overflow: 'hidden' },
});
