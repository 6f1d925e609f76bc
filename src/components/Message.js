import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The centred title and explanation of an empty or failed state. */
export function Message({ icon, title, text, style }) {
  return (
    <View style={[layout.centered, styles.message, style]}>
      {icon && (
        <View style={[layout.centered, styles.badge]}>
          <Icon name={icon} size={40} color={colors.onAccentSurface} />
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textMuted} isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  badge: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
});
