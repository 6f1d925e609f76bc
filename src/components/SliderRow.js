import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { colors, layout, sizes } from '../styles/theme';
import { AppText } from './AppText';

/** A slider under its label and value; `isProminent` emphasises the label instead of the value.
 *  `sliderProps` go to @react-native-community/slider. */
export function SliderRow({
  label,
  valueText,
  isProminent = false,
  accessibilityLabel = label,
  style,
  ...sliderProps
}) {
  return (
    <View style={style}>
      <View style={layout.row} aria-hidden>
        <AppText
          variant={isProminent ? 'heading' : 'body'}
          weight={isProminent ? 'bold' : 'medium'}
          style={layout.fill}
        >
          {label}
        </AppText>
        <AppText
          weight={isProminent ? 'regular' : 'bold'}
          color={isProminent ? colors.textMuted : colors.text}
          style={styles.value}
        >
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: valueText }}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        tapToSeek
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: sizes.touchTarget },
});
