import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { createBox, fitBox, formatViewBox } from '../template/boxes';

const MAX_ZOOM = 4;

/** The visible part of the drawing at the screen's resolution, scaled down into the zoomed view. */
function MagnifiedRegion({ box, pointsPerMm, region, backgroundColor, renderPicture }) {
  const { x, y, width, height, zoom } = region;
  const regionBox = createBox(
    box.left + x / pointsPerMm,
    box.top + y / pointsPerMm,
    width / pointsPerMm,
    height / pointsPerMm,
  );
  const frame = { left: x, top: y, width: width * zoom, height: height * zoom, transform: [{ scale: 1 / zoom }] };
  return (
    <View testID="magnified-region" style={[styles.region, frame, { backgroundColor }]}>
      {renderPicture(formatViewBox(regionBox))}
    </View>
  );
}

/**
 * Fits the drawing that spans `box`, in mm, into `availableSize`, with pinch, drag and double-tap zoom.
 * `renderPicture(viewBox)` returns its Svg. A zoomed Svg is a stretched bitmap, so each gesture ends with a redraw.
 */
export function ZoomableDrawing({ label, box, availableSize, backgroundColor, cornerFraction = 0, renderPicture }) {
  const { scale: pointsPerMm, width, height } = fitBox(box, availableSize);
  const zoomRef = useRef(null);
  const [region, setRegion] = useState(null);
  const surfaceStyle = { width, height, backgroundColor, borderRadius: width * cornerFraction };

  function updateRegion() {
    const zoom = zoomRef.current?.getState().scale;
    setRegion(zoom > 1 ? { ...zoomRef.current.getVisibleRect(), zoom } : null);
  }

  return (
    <View style={[availableSize, styles.clipped]}>
      <ResumableZoom ref={zoomRef} maxScale={MAX_ZOOM} extendGestures onGestureEnd={updateRegion}>
        <View accessible role="img" aria-label={label} style={[surfaceStyle, styles.clipped]}>
          {renderPicture(formatViewBox(box))}
          {region && <MagnifiedRegion {...{ box, pointsPerMm, region, backgroundColor, renderPicture }} />}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  region: { position: 'absolute', transformOrigin: 'top left' },
});
