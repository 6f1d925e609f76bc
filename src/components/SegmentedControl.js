import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is `[{ value, label, swatchColor? }]`; `label` names the group for a screen reader. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.swatchColor && <View style={[styles.swatch, { backgroundColor: option.swatchColor }]} />}
              <AppText
                variant="small"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? colors.text : colors.textMuted}
                isCentered
                isCompact
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colors.border, borderRadius: radii.input + 2 },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.surface, ...shadows.raised },
  swatch: { width: 12, height: 12, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.textMuted },
  label: { flexShrink: 1 },
});
