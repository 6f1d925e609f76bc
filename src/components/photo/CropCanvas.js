import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { CropZoom } from 'react-native-zoom-toolkit';

import { getCropFromTransform, getMaxZoom, getTransformFromCrop } from '../../board/crop';
import { colors } from '../../styles/theme';
import { CropMask } from './CropMask';

const NO_ROTATION = { rotate: 0, rotateX: 0, rotateY: 0 };

/** The photo under the mask. It shows `crop`, and calls `onChange` with the new crop when a drag or pinch ends. */
export function CropCanvas({ uri, imageSize, crop, shape, stageSize, frameSize, onChange }) {
  const cropZoomRef = useRef(null);
  const gestureCropRef = useRef(null);

  useEffect(() => {
    // After a gesture CropZoom is already there, or is animating back from a pinch that crossed an edge.
    if (crop === gestureCropRef.current) return;
    const transform = getTransformFromCrop(crop, frameSize, imageSize);
    cropZoomRef.current.setTransformState({ ...transform, ...NO_ROTATION }, false);
  }, [crop, frameSize, imageSize]);

  function handleGestureEnd() {
    // The callback crosses from the UI thread, and can arrive after the screen has closed.
    if (!cropZoomRef.current) return;
    gestureCropRef.current = getCropFromTransform(cropZoomRef.current.getState(), frameSize, imageSize);
    onChange(gestureCropRef.current);
  }

  return (
    <CropZoom
      ref={cropZoomRef}
      cropSize={{ width: frameSize, height: frameSize }}
      resolution={imageSize}
      maxScale={getMaxZoom(imageSize)}
      panMode="clamp"
      scaleMode="clamp"
      onPanEnd={handleGestureEnd}
      onPinchEnd={handleGestureEnd}
      OverlayComponent={() => <CropMask {...stageSize} frameSize={frameSize} shape={shape} />}
    >
      <Image source={{ uri }} cachePolicy="memory" contentFit="fill" allowDownscaling={false} style={styles.image} />
    </CropZoom>
  );
}

const styles = StyleSheet.create({
  // Transparent areas of the photo show as bare board.
  image: { width: '100%', height: '100%', backgroundColor: colors.photoGround },
});
