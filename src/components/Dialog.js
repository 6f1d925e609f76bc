import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** A question, shown while it is mounted. `actions` holds Button props; a button labelled `closeLabel` follows. */
export function Dialog({ title, message, actions = [], closeLabel = 'Cancel', onClose, children }) {
  return (
    <Overlay onClose={onClose} style={[layout.centered, styles.margin]}>
      <View style={styles.dialog}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message && <AppText color={colors.textMuted}>{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={closeLabel} variant="text" onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  margin: { padding: spacing.lg },
  dialog: { width: '100%', maxWidth: 400, flexShrink: 1, backgroundColor: colors.surface, borderRadius: radii.sheet },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
