import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { colors } from '../../styles/theme';
import { createBox } from '../../template/boxes';
import { drawSheet } from '../../template/drawSheet';
import { SheetPicture } from './SheetPicture';
import { fitBox } from './svgGeometry';

const MAX_ZOOM = 4;

/** The visible part of the page at the screen's resolution, since a zoomed Svg is only a stretched bitmap. */
function SharpRegion({ page, pointsPerMm, region }) {
  const { x, y, width, height, zoom } = region;
  const { left, top } = page.pageBox;
  const viewBox = createBox(left + x / pointsPerMm, top + y / pointsPerMm, width / pointsPerMm, height / pointsPerMm);
  const frame = { left: x, top: y, width: width * zoom, height: height * zoom, transform: [{ scale: 1 / zoom }] };
  return (
    <View testID="sharp-region" style={[styles.paper, styles.region, frame]}>
      <SheetPicture shapes={page.shapes} viewBox={viewBox} />
    </View>
  );
}

/** The page of `sheet` as the PDF has it, fitted into `space`, with pinch, drag and double-tap zoom. */
export function ZoomableSheet({ templateLayout, sheet, space }) {
  const page = useMemo(() => drawSheet(templateLayout, sheet), [templateLayout, sheet]);
  const { scale: pointsPerMm, width, height } = fitBox(page.pageBox, space);
  const zoomRef = useRef(null);
  const [region, setRegion] = useState(null);

  function handleGestureEnd() {
    const zoom = zoomRef.current.getState().scale;
    setRegion(zoom > 1 ? { ...zoomRef.current.getVisibleRect(), zoom } : null);
  }

  return (
    <View style={space}>
      <ResumableZoom ref={zoomRef} maxScale={MAX_ZOOM} extendGestures onGestureEnd={handleGestureEnd}>
        <View accessible role="img" aria-label={`Sheet ${sheet.label}`} style={[styles.paper, { width, height }]}>
          <SheetPicture shapes={page.shapes} viewBox={page.pageBox} />
          {region && <SharpRegion page={page} pointsPerMm={pointsPerMm} region={region} />}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.surface, overflow: 'hidden' },
  region: { position: 'absolute', transformOrigin: 'top left' },
});
