import { Pressable, StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../styles/theme';

/** The full-width area in which any tap is a step. Screen readers use the numeral's button or iOS's magic tap. */
export function StepSurface({ onPress, children }) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} onMagicTap={onPress} style={layout.fill}>
      {({ pressed }) => (
        <View style={[layout.fill, layout.column, styles.content, pressed && layout.pressed]}>{children}</View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
