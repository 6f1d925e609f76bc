import { useId } from 'react';
import { Pressable } from 'react-native';

import { layout } from '../styles/theme';

const DOUBLE_TAP_INTERVAL_MS = 300;

// Shared by all controls, because a first tap often puts another one under the finger: Generate becomes Cancel.
let lastPress = { controlId: null, timeStampMs: -Infinity };

/** Returns whether a press counts, and records it if so. The second half of a double tap does not. */
function acceptPress({ controlId, timeStampMs, isRepeatable }) {
  const isDoubleTap = Math.abs(timeStampMs - lastPress.timeStampMs) < DOUBLE_TAP_INTERVAL_MS;
  const isRepeat = isRepeatable && controlId === lastPress.controlId;
  if (isDoubleTap && !isRepeat) return false;
  lastPress = { controlId, timeStampMs };
  return true;
}

/**
 * The base of every control: a button role, a pressed state, and an `onPress` that takes no argument.
 * A double tap counts once, except on a control that `isRepeatable`, such as a stepper.
 */
export function Touchable({ style, role = 'button', isRepeatable = false, onPress, ...props }) {
  const controlId = useId();

  function handlePress(event) {
    if (!event || acceptPress({ controlId, timeStampMs: event.timeStamp, isRepeatable })) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && layout.pressed]}
      {...props}
    />
  );
}
