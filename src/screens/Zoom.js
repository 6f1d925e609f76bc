import { AppText } from '../components/AppText';
import { CORNER_FRACTIONS } from '../components/board/BoardSurface';
import { PatternPicture } from '../components/board/PatternPicture';
import { FittedArea } from '../components/FittedArea';
import { Screen } from '../components/Screen';
import { ZoomableDrawing } from '../components/ZoomableDrawing';
import { useBoardDrawing } from '../hooks/useBoardDrawing';
import { useDesign } from '../hooks/useDesign';
import { boardColors, colors, spacing } from '../styles/theme';

const MIN_PICTURE_HEIGHT = 120;

export function ZoomScreen({ route }) {
  const { design, pattern } = useDesign(route.params.designId);
  const drawing = useBoardDrawing(design);
  const hint = (
    <AppText variant="small" color={colors.onDarkMuted} isCentered>
      Pinch or double-tap to zoom
    </AppText>
  );
  return (
    <Screen title={design.name} footer={hint} isDark isFixed>
      <FittedArea minHeight={MIN_PICTURE_HEIGHT} style={{ margin: spacing.sm }}>
        {(availableSize) => (
          <ZoomableDrawing
            label="Pattern"
            box={drawing.box}
            availableSize={availableSize}
            backgroundColor={boardColors[design.threadColour].board}
            cornerFraction={CORNER_FRACTIONS[design.shape]}
            renderPicture={(viewBox) => (
              <PatternPicture drawing={drawing} sequence={pattern.sequence} viewBox={viewBox} />
            )}
          />
        )}
      </FittedArea>
    </Screen>
  );
}
