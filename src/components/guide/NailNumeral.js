import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colors, fonts, layout, sizes } from '../../styles/theme';
import { Touchable } from '../Touchable';

const PHONE_FONT_SIZE = 148;
const TABLET_FONT_SIZE = 220;
// The width of the widest three digits of DM Sans Bold, and its natural line height, in em.
const MAX_WIDTH_EM = 2.15;
const LINE_HEIGHT_EM = 1.3;

/**
 * The destination nail, sized by its box and not by the number or the system text size.
 * It is also the screen reader's button for the next line; its label is constant so that a step is not read twice.
 */
export function NailNumeral({ nail, onPress }) {
  const { width: windowWidth } = useWindowDimensions();
  const maxFontSize = windowWidth > sizes.maxContentWidth ? TABLET_FONT_SIZE : PHONE_FONT_SIZE;
  const [fontSize, setFontSize] = useState(maxFontSize);
  const lineHeight = fontSize * LINE_HEIGHT_EM;

  function handleLayout({ nativeEvent }) {
    setFontSize(Math.floor(Math.min(nativeEvent.layout.height, nativeEvent.layout.width / MAX_WIDTH_EM)));
  }

  return (
    <Touchable
      isRepeatable
      aria-label="Next line"
      onPress={onPress}
      onLayout={handleLayout}
      style={[styles.box, { height: maxFontSize }]}
    >
      {/* The line box is taller than the digits; iOS clips them if lineHeight is reduced to fit. */}
      <View style={[layout.centered, styles.lineBox, { height: lineHeight }]}>
        <Text allowFontScaling={false} style={[styles.numeral, { fontSize, lineHeight }]}>
          {nail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  lineBox: { pointerEvents: 'none' },
  numeral: { fontFamily: fonts.bold, color: colors.accent },
});
