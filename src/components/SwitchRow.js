import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, shadows, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The whole row is the switch, so that it is one large target and one screen-reader stop. */
export function SwitchRow({ label, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <AppText weight="medium" style={layout.fill}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.onDarkMuted },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface, ...shadows.raised },
});
