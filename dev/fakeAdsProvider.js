import { View } from 'react-native';

import { AppText } from '../src/components/AppText';
import { colors, layout } from '../src/styles/theme';

const BANNER_HEIGHT = 50;

/** Returns an AdsProvider whose banner is a grey placeholder. */
export function createFakeAdsProvider() {
  return {
    isReady: async () => true,
    showBanner: () => (
      <View style={[layout.centered, { height: BANNER_HEIGHT, backgroundColor: colors.border }]}>
        <AppText variant="caption" color={colors.textMuted} isCompact>
          Ad
        </AppText>
      </View>
    ),
  };
}
