import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { useBoardDrawing } from '../../hooks/useBoardDrawing';
import { boardColors } from '../../styles/theme';
import { BoardSurface } from './BoardSurface';
import { PatternPicture } from './PatternPicture';

const MAX_SCALE = 4;
const MIN_MAGNIFIED_SCALE = 1.2;

/** The visible part of the board, drawn at the screen's resolution and scaled down into the zoomed view. */
function MagnifiedRegion({ board, drawing, sequence, size, region }) {
  const { x, y, width, height, scale } = region;
  const mmPerPoint = drawing.extentMm / size;
  const viewBox = [
    drawing.originMm + x * mmPerPoint,
    drawing.originMm + y * mmPerPoint,
    width * mmPerPoint,
    height * mmPerPoint,
  ];
  const style = {
    position: 'absolute',
    left: x,
    top: y,
    width: width * scale,
    height: height * scale,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / scale }],
    backgroundColor: boardColors[board.threadColour].board,
  };
  return (
    <View testID="magnified-region" style={style}>
      <PatternPicture drawing={drawing} sequence={sequence} viewBox={viewBox.join(' ')} />
    </View>
  );
}

/** Pinch, drag and double-tap a pattern. A scaled Svg is a scaled bitmap, so each gesture ends with a sharp redraw. */
export function ZoomableBoard({ board, sequence, size }) {
  const drawing = useBoardDrawing(board);
  const zoomRef = useRef(null);
  const [region, setRegion] = useState(null);

  function updateRegion() {
    const { scale } = zoomRef.current.getState();
    setRegion(scale >= MIN_MAGNIFIED_SCALE ? { ...zoomRef.current.getVisibleRect(), scale } : null);
  }

  return (
    <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures onGestureEnd={updateRegion}>
      <BoardSurface
        board={board}
        size={size}
        hasShadow={false}
        accessible
        role="img"
        aria-label="Pattern"
        style={styles.surface}
      >
        <PatternPicture drawing={drawing} sequence={sequence} />
        {region && <MagnifiedRegion board={board} drawing={drawing} sequence={sequence} size={size} region={region} />}
      </BoardSurface>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 0, overflow: 'hidden' },
});
