import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../styles/theme';

export function DetailBackdrop() {
  return (
    <Svg width="100%" height="42%" viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.backdrop}>
      <Path d="M0 0H100V40L0 100Z" fill={colors.accentSurface} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
});
