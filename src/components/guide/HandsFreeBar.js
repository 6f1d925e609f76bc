import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSettings } from '../../hooks/useSettings';
import { colors, layout, radii } from '../../styles/theme';
import { HANDS_FREE_SECONDS } from '../../threading/stepTiming';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

function IntervalButton({ icon, label, seconds }) {
  const { updateSettings } = useSettings();
  const isInRange = seconds >= HANDS_FREE_SECONDS.min && seconds <= HANDS_FREE_SECONDS.max;
  return (
    <IconButton
      isRepeatable
      icon={icon}
      label={label}
      color={isInRange ? colors.onDark : colors.textMuted}
      disabled={!isInRange}
      onPress={() => updateSettings({ handsFreeSeconds: seconds })}
    />
  );
}

/** Shows and adjusts the hands-free interval. Its fill restarts with each new `announcement`, as the timer does. */
export function HandsFreeBar({ announcement }) {
  const seconds = useSettings().settings.handsFreeSeconds;
  const intervalText = `Next line every ${seconds} s`;
  useAnnouncement(intervalText);
  const elapsedFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: elapsedFraction.get() }] }));

  useEffect(() => {
    elapsedFraction.set(0);
    elapsedFraction.set(
      withTiming(1, { duration: seconds * 1000, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [elapsedFraction, announcement, seconds]);

  return (
    // Claims the touch, so that a press that misses a button or lands on a disabled one is not a step.
    <Pressable accessible={false} tabIndex={-1} style={styles.bar}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <IntervalButton icon="remove" label="Less time for each line" seconds={seconds - 1} />
      <AppText variant="small" weight="medium" color={colors.onDark} isCentered isCompact style={layout.fill}>
        {intervalText}
      </AppText>
      <IntervalButton icon="add" label="More time for each line" seconds={seconds + 1} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.darkSurface,
    overflow: 'hidden',
  },
  fill: { backgroundColor: colors.onAccentSurface, transformOrigin: 'left' },
});
