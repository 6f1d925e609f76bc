import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, layout, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { backgroundColor: colors.accentSurface, color: colors.onAccentSurface, icon: 'information-circle-outline' },
  success: { backgroundColor: colors.accentSurface, color: colors.onAccentSurface, icon: 'checkmark' },
  warning: { backgroundColor: colors.warningSurface, color: colors.onWarningSurface, icon: 'warning-outline' },
  error: { backgroundColor: colors.errorSurface, color: colors.error, icon: 'alert-circle-outline' },
};

/** An inline message. `action` is `{ label, onPress }`. A screen reader announces every tone except 'info'. */
export function Notice({ tone = 'info', icon, title, message, action, isCompact, style }) {
  const { backgroundColor, color, icon: defaultIcon } = TONES[tone];

  useAnnouncement(tone === 'info' ? null : message);

  return (
    <View style={[layout.row, styles.notice, { backgroundColor }, style]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={layout.fill}>
        {title && (
          <AppText variant="small" weight="bold" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="small" color={color} isCompact={isCompact}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="small" weight="bold" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
  // The negative margins keep a full touch target without making the notice taller.
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.md, marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
