import { ActivityIndicator } from 'react-native';

import { colors, layout } from '../styles/theme';

export function Loading({ label }) {
  return <ActivityIndicator aria-label={label} size="large" color={colors.primary} style={layout.fill} />;
}
