import { SECONDS_PER_LINE } from '../generator/statistics';

// A shorter interval is the user skipping through lines, and a longer one is a break.
const MIN_SAMPLE_SECONDS = 1;
const MAX_SAMPLE_SECONDS = 60;
const MIN_SAMPLE_COUNT = 10;
const MAX_SAMPLE_COUNT = 100;

/** `samples` holds the seconds between recent consecutive forward steps, oldest first. */
export const INITIAL_PACE = { lastStepTimeMs: null, samples: [] };

export function recordStep({ lastStepTimeMs, samples }, timeMs) {
  const seconds = lastStepTimeMs === null ? Infinity : (timeMs - lastStepTimeMs) / 1000;
  const isSample = seconds >= MIN_SAMPLE_SECONDS && seconds <= MAX_SAMPLE_SECONDS;
  return { lastStepTimeMs: timeMs, samples: isSample ? [...samples, seconds].slice(-MAX_SAMPLE_COUNT) : samples };
}

/** Excludes the interval that ends at the next step from the samples. */
export function recordInterruption(pace) {
  return { ...pace, lastStepTimeMs: null };
}

/** Returns the mean of the samples to 0.01 s, or null while there are too few. */
export function getSecondsPerLine({ samples }) {
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const totalSeconds = samples.reduce((sum, seconds) => sum + seconds, 0);
  return Math.round((totalSeconds / samples.length) * 100) / 100;
}

/** Returns text such as "About 3 h left". A null `secondsPerLine` uses SECONDS_PER_LINE. */
export function formatTimeLeft(remainingLineCount, secondsPerLine) {
  const minutes = (remainingLineCount * (secondsPerLine ?? SECONDS_PER_LINE)) / 60;
  if (minutes < 1) return 'Almost there';
  const roundedMinutes = minutes < 10 ? Math.round(minutes) : Math.round(minutes / 5) * 5;
  return roundedMinutes < 60 ? `About ${roundedMinutes} min left` : `About ${Math.round(minutes / 30) / 2} h left`;
}
