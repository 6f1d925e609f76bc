import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../board/clamp';
import { colors, layout, sizes } from '../styles/theme';
import { AppText } from './AppText';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const CONTINUOUS_ADJUSTMENT_COUNT = 20;

/**
 * A slider under its label and value; `isProminent` emphasises the label instead of the value.
 * `sliderProps` go to @react-native-community/slider.
 */
export function SliderRow({
  label,
  valueText,
  isProminent = false,
  accessibilityLabel = label,
  style,
  ...sliderProps
}) {
  // VoiceOver cannot adjust the native slider, and TalkBack never completes a slide, so the wrapper does both.
  function adjustValue({ nativeEvent }) {
    const { value, minimumValue, maximumValue, step, onValueChange, onSlidingComplete } = sliderProps;
    const distance = step ?? (maximumValue - minimumValue) / CONTINUOUS_ADJUSTMENT_COUNT;
    const movedValue = nativeEvent.actionName === 'increment' ? value + distance : value - distance;
    const nextValue = clamp(movedValue, minimumValue, maximumValue);
    onValueChange(nextValue);
    onSlidingComplete?.(nextValue);
  }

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
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={isProminent ? `${label} ${valueText}` : valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <View aria-hidden>
          <Slider
            testID={`${accessibilityLabel} slider`}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.primary}
            tapToSeek
            style={styles.slider}
            {...sliderProps}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: sizes.touchTarget },
});
