import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

/** A bottom sheet, shown while it is mounted. iOS presents one modal at a time: change its content, do not swap it. */
export function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={styles.anchor}>
      <Touchable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[layout.column, styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={[layout.row, styles.titleRow]}>
          <AppText role="heading" variant="title" isCompact style={layout.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color={colors.textMuted} onPress={onClose} />
        </View>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  anchor: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
});
