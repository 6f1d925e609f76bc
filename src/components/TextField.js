import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, fonts, maxFontScales, radii, sizes, spacing, typography } from '../styles/theme';
import { AppText } from './AppText';

/** A labelled input with a unit `suffix`, and below it `error`. Other props go to TextInput. */
export function TextField({ label, suffix, error, style, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="small" weight="medium" color={colors.textMuted} isCompact aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          maxFontSizeMultiplier={maxFontScales.content}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="small" color={colors.textMuted} isCompact aria-hidden style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {error && (
        <AppText variant="caption" weight="medium" color={colors.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { paddingRight: spacing.md },
});
