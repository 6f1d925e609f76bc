import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const REPLAY_SPEED_LIMITS = { min: 1, max: 50 };

const DEFAULT_SPEED = 20;
const LINES_PER_SECOND_AT_UNIT_SPEED = 5;

/** Animates `currentLine` from 0 to `lineCount`. With Reduce Motion on, it waits for the maker to press Play. */
export function useReplay(lineCount) {
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(0);
  const [currentLine, setCurrentLine] = useState(0);
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const [isPaused, setIsPaused] = useState(isMotionReduced);
  const [isScrubbing, setIsScrubbing] = useState(false);
  // Setting the position stops its animation, so the end of each scrub has to start another.
  const [scrubCount, setScrubCount] = useState(0);
  const hasEnded = currentLine === lineCount;
  const isAnimating = !isPaused && !isScrubbing && !hasEnded;

  useAnimatedReaction(
    // An animation's first frame can predate its start time, which gives a value just below its start.
    () => Math.max(0, Math.floor(position.get())),
    (line, previousLine) => {
      if (line !== previousLine) scheduleOnRN(setCurrentLine, line);
    },
  );

  useEffect(() => {
    if (!isAnimating) return undefined;
    const durationMs = ((lineCount - position.get()) / (LINES_PER_SECOND_AT_UNIT_SPEED * speed)) * 1000;
    position.set(
      withTiming(lineCount, { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    return () => cancelAnimation(position);
  }, [isAnimating, lineCount, position, speed, scrubCount]);

  function endScrub() {
    setIsScrubbing(false);
    setScrubCount(scrubCount + 1);
  }

  function playAgain() {
    position.set(0);
    setIsPaused(false);
  }

  return {
    currentLine,
    speed,
    isPaused,
    hasEnded,
    setSpeed,
    playAgain,
    togglePause: () => setIsPaused(!isPaused),
    startScrub: () => setIsScrubbing(true),
    scrubTo: (line) => position.set(Math.round(line)),
    endScrub,
  };
}
