import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../styles/theme';
import { AppText } from './AppText';

/** `stats` is `[{ value, label }]`. */
export function StatRow({ stats, isDark = false }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="heading" color={isDark ? colors.onDark : colors.text}>
            {value}
          </AppText>
          <AppText variant="caption" color={isDark ? colors.onDarkMuted : colors.textMuted}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  stat: { flexGrow: 1, alignItems: 'center' },
});
