import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, spacing } from '../styles/theme';
import { Header } from './Header';

// Keeps a field's error text visible between the field and the keyboard.
const KEYBOARD_GAP = 64;

/**
 * The frame of a screen: header, body and a `footer` pinned at the bottom.
 * The body is a padded, scrolling column, or with `isFixed` a bare view that fills the space.
 * `header` replaces the standard Header, which takes `headerProps`. `backdrop` is drawn behind the body.
 */
export function Screen({ header, footer, backdrop, isFixed = false, isDark = false, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <View style={[layout.fill, { backgroundColor: isDark ? colors.darkBackground : colors.background }]}>
      {header ?? <Header isDark={isDark} {...headerProps} />}
      <View style={layout.fill}>
        {backdrop}
        {isFixed ? (
          children
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_GAP}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[layout.column, styles.body, !footer && bottomPadding]}>{children}</View>
          </KeyboardAwareScrollView>
        )}
      </View>
      {footer && (
        <View style={[!isDark && styles.footerSurface, bottomPadding]}>
          <View style={[layout.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  footerSurface: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
