import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { BrandFan } from '../BrandFan';
import { IconButton } from '../IconButton';

const FAN_WIDTH = 240;
const BAND_HEIGHT = 84;

export function HomeHeader({ onOpenSettings }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.headerBand, { paddingTop: insets.top }]}>
      <BrandFan width={FAN_WIDTH} height={insets.top + BAND_HEIGHT} />
      <View style={[layout.row, styles.content]}>
        <View style={layout.fill}>
          <AppText role="heading" variant="display" color={colors.onPrimary} isCompact>
            Threadlight
          </AppText>
          <AppText variant="small" weight="medium" color={colors.onPrimary} isCompact>
            Your photos, in nails and thread
          </AppText>
        </View>
        {onOpenSettings && (
          <IconButton icon="settings-outline" label="Settings" onPress={onOpenSettings} style={styles.button} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: BAND_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: { backgroundColor: colors.primaryOverlay },
});
