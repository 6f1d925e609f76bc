export const HANDS_FREE_SECONDS = { min: 2, max: 30 };
export const SPEECH_RATE_LIMITS = { min: 0.5, max: 2 };

export const DOUBLE_TAP_WINDOW_MS = 250;
// A tap that lands just after a hands-free step was meant for the line before it, and would skip a line.
export const AUTOMATIC_STEP_WINDOW_MS = 1000;

/** Returns `tryAcquire(timeMs, windowMs)`, which is false until the window of its last true result has passed. */
export function createThrottle() {
  let releaseTimeMs = -Infinity;

  return function tryAcquire(timeMs, windowMs) {
    if (timeMs < releaseTimeMs) return false;
    releaseTimeMs = timeMs + windowMs;
    return true;
  };
}
