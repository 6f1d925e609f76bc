import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, labelColor: colors.onPrimary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.borderStrong, labelColor: colors.text },
  accent: { backgroundColor: colors.accent, labelColor: colors.text },
  dark: { backgroundColor: colors.darkSurface, labelColor: colors.onDark },
  danger: { backgroundColor: colors.error, labelColor: colors.onPrimary },
  secondaryDanger: { backgroundColor: colors.surface, borderColor: colors.borderStrong, labelColor: colors.error },
  text: { labelColor: colors.text },
  textOnDark: { labelColor: colors.onDark },
  textDanger: { labelColor: colors.error },
};
const DISABLED_VARIANT = { backgroundColor: colors.border, labelColor: colors.textMuted };

export function Button({ label, icon, variant = 'primary', isDisabled = false, isBusy = false, onPress, style }) {
  const isFilled = Boolean(VARIANTS[variant].backgroundColor);
  const { labelColor, ...surfaceStyle } = isDisabled && isFilled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, isDisabled && !isFilled && styles.dimmed, surfaceStyle, style]}
    >
      {isBusy ? <ActivityIndicator color={labelColor} aria-hidden /> : icon && <Icon name={icon} color={labelColor} />}
      <AppText weight={isFilled ? 'bold' : 'medium'} color={labelColor} isCentered isCompact style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  filled: { minHeight: sizes.button },
  dimmed: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
