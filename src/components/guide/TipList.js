import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const BADGE_SIZE = 40;

/** `tips` is `[{ icon, title, text }]`. */
export function TipList({ tips, isDark = false }) {
  return (
    <View style={styles.list}>
      {tips.map(({ icon, title, text }) => (
        <View key={title} accessible style={[layout.row, styles.tip]}>
          <View style={[layout.centered, styles.badge, isDark && styles.darkBadge]}>
            <Icon name={icon} color={isDark ? colors.accent : colors.onAccentSurface} />
          </View>
          <View style={layout.fill}>
            <AppText weight="bold" color={isDark ? colors.onDark : colors.text}>
              {title}
            </AppText>
            <AppText variant="small" color={isDark ? colors.onDarkMuted : colors.textMuted}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingVertical: spacing.xs },
  tip: { alignItems: 'flex-start' },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: radii.pill, backgroundColor: colors.accentSurface },
  darkBadge: { backgroundColor: colors.darkSurface },
});
