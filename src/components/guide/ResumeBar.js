import { StyleSheet } from 'react-native';

import { colors, layout, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** States where the thread is before the line on screen. All of it opens the search, so that a tap on it is no step. */
export function ResumeBar({ fromNail, onSearch }) {
  return (
    <Touchable onPress={onSearch} style={[layout.row, styles.bar]}>
      <AppText variant="small" weight="medium" color={colors.onAccentSurface} isCompact style={layout.fill}>
        Thread hangs from nail&nbsp;{fromNail}
      </AppText>
      <AppText variant="small" weight="bold" color={colors.onAccentSurface} isCompact style={styles.actionLabel}>
        Not there?
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.accentSurface,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
