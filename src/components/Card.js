import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../styles/theme';

export function Card({ style, ...props }) {
  return <View style={[layout.card, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm },
});
