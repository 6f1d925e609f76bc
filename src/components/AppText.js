import { Text } from 'react-native';

import { colors, fonts, maxFontScales, typography } from '../styles/theme';

/** `variant` is a key of `typography`, `weight` of `fonts`. `isCompact` limits text scaling inside controls. */
export function AppText({ variant = 'body', weight, color = colors.text, isCentered, isCompact, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? maxFontScales.control : maxFontScales.content}
      style={[
        typography[variant],
        { color },
        weight && { fontFamily: fonts[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
