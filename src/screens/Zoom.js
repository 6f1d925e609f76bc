import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { ZoomableBoard } from '../components/board/ZoomableBoard';
import { Screen } from '../components/Screen';
import { useDesign } from '../hooks/useDesign';
import { colors, spacing } from '../styles/theme';

const MAX_HEIGHT_FRACTION = 0.7;

export function ZoomScreen({ route }) {
  const { design, pattern } = useDesign(route.params.designId);
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width - spacing.lg, height * MAX_HEIGHT_FRACTION));
  const hint = (
    <AppText variant="small" color={colors.onDarkMuted} isCentered>
      Pinch or double-tap to zoom
    </AppText>
  );
  return (
    <Screen title={design.name} footer={hint} isDark isFixed>
      <View style={styles.viewport}>
        <ZoomableBoard board={design} sequence={pattern.sequence} size={size} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
