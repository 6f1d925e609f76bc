import { StyleSheet, View } from 'react-native';

import { REPLAY_SPEED_LIMITS } from '../../hooks/useReplay';
import { colors, layout, spacing } from '../../styles/theme';
import { IconButton } from '../IconButton';
import { SliderRow } from '../SliderRow';

const PLAY_BUTTON_SIZE = 60;

function getPlayButton({ hasEnded, isPaused, playAgain, togglePause }) {
  if (hasEnded) return { icon: 'refresh', label: 'Play again', onPress: playAgain };
  return isPaused
    ? { icon: 'play', label: 'Play', onPress: togglePause }
    : { icon: 'pause', label: 'Pause', onPress: togglePause };
}

/** `replay` comes from useReplay. The line slider has no `step`: it would build an array of every step on each frame. */
export function ReplayControls({ replay, lineCount }) {
  return (
    <View style={styles.controls}>
      <SliderRow
        label={`Line ${replay.currentLine}`}
        valueText={`of ${lineCount}`}
        isProminent
        accessibilityLabel="Line"
        value={replay.currentLine}
        minimumValue={0}
        maximumValue={lineCount}
        onSlidingStart={replay.startScrub}
        onValueChange={replay.scrubTo}
        onSlidingComplete={replay.endScrub}
      />
      <View style={[layout.row, styles.playRow]}>
        <IconButton {...getPlayButton(replay)} style={styles.playButton} />
        <SliderRow
          label="Speed"
          valueText={`${replay.speed}×`}
          value={replay.speed}
          minimumValue={REPLAY_SPEED_LIMITS.min}
          maximumValue={REPLAY_SPEED_LIMITS.max}
          step={1}
          onValueChange={replay.setSpeed}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.xs },
  playRow: { gap: spacing.lg },
  playButton: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE, backgroundColor: colors.primary },
});
