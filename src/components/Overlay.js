import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, spacing } from '../styles/theme';

/** The dimmed modal behind Dialog and Sheet. A tap outside and Android's back button call `onClose`. */
export function Overlay({ onClose, style, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <Pressable aria-hidden focusable={false} onPress={onClose} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, styles.passThrough]}>
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[layout.fill, styles.passThrough, { paddingTop: insets.top + spacing.sm }, style]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  passThrough: { pointerEvents: 'box-none' },
});
