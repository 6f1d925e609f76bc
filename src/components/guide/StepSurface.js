import { Pressable, StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../../styles/theme';

/** The full-width area in which any tap is a step. Screen readers use the numeral's button. */
export function StepSurface({ onPress, children }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [layout.fill, pressed && styles.pressed]}
    >
      <View style={[layout.fill, layout.column, styles.content]}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm, userSelect: 'none' },
  // A change of opacity would composite the preview's layers off screen on every step.
  pressed: { backgroundColor: colors.darkSurface },
});
