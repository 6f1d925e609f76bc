import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function ActionTile({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.card, layout.fill, styles.tile]}>
      <Icon name={icon} color={colors.primary} />
      <AppText variant="small" weight="medium" isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
