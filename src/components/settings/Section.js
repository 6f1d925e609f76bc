import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="small" weight="medium" color={colors.textMuted}>
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: spacing.md },
});
