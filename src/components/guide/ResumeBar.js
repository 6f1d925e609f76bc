import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** States where the thread is before the line on screen, so that the user can check it against the board. */
export function ResumeBar({ fromNail, onSearch }) {
  return (
    <View style={styles.bar}>
      <AppText variant="small" weight="medium" color={colors.onAccentSurface} isCompact style={layout.fill}>
        Your thread should hang from nail {fromNail}.
      </AppText>
      <Touchable aria-label="Not there? Find my place" onPress={onSearch} style={[layout.centered, styles.action]}>
        <AppText variant="small" weight="bold" color={colors.onAccentSurface} isCompact style={styles.actionLabel}>
          Not there?
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.accentSurface,
  },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
