import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const PRESETS = [
  { name: 'Fine', threadMm: 0.15 },
  { name: 'Sewing', threadMm: 0.25 },
  { name: 'Craft', threadMm: 0.5 },
];

export function ThreadPresets({ threadMm, onSelect }) {
  return (
    <View>
      <View role="radiogroup" aria-label="Common threads" style={styles.row}>
        {PRESETS.map((preset) => (
          <Touchable
            key={preset.name}
            role="radio"
            aria-label={`${preset.name} ${preset.threadMm} mm`}
            aria-checked={preset.threadMm === threadMm}
            onPress={() => onSelect(preset.threadMm)}
            style={styles.target}
          >
            <View style={[layout.card, styles.chip, preset.threadMm === threadMm && styles.selected]}>
              <AppText variant="small" weight="medium" isCompact>
                {preset.name} {preset.threadMm}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" color={colors.textMuted}>
        Thinner thread shows more detail.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
