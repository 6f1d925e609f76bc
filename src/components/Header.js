import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '../hooks/useGoBack';
import { colors, layout, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** `action` is an IconButton for the right-hand slot. */
export function Header({ title, action, hasBackButton = true, isDark = false }) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, !isDark && layout.headerBand, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.slot}>
        {hasBackButton && <IconButton icon="chevron-back" label="Go back" onPress={goBack} />}
      </View>
      <AppText
        role="heading"
        variant="heading"
        color={colors.onPrimary}
        isCentered
        isCompact
        numberOfLines={1}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
});
