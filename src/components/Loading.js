import { ActivityIndicator, View } from 'react-native';

import { colors, layout } from '../styles/theme';

export function Loading({ label }) {
  return (
    <View accessible aria-label={label} style={[layout.fill, layout.centered]}>
      <ActivityIndicator size="large" color={colors.primary} />
    </View>
  );
}
