import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** A card with a `symbol` on a disc, a title and a message, which a screen reader announces. */
export function PhotoStatus({ symbol, discColor, title, message, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View style={styles.space}>
      <Card style={styles.card}>
        <View style={[layout.centered, styles.disc, { backgroundColor: discColor }]}>{symbol}</View>
        <AppText role="heading" variant="heading" isCentered isCompact>
          {title}
        </AppText>
        <AppText color={colors.textMuted} isCentered>
          {message}
        </AppText>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, justifyContent: 'center' },
  card: { paddingVertical: spacing.lg + spacing.xs },
  disc: { alignSelf: 'center', width: 56, height: 56, borderRadius: radii.pill },
});
