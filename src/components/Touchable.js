import { useId } from 'react';
import { Pressable } from 'react-native';

import { layout } from '../styles/theme';

const DOUBLE_TAP_INTERVAL_MS = 300;

let lastPress = { controlId: null, timeStampMs: -Infinity };

/**
 * Records a press, and returns whether it is the second half of a double tap on another control. The first half
 * often puts a new control under the finger: Generate becomes Cancel, and Next becomes Generate.
 */
function isTapThrough(controlId, timeStampMs) {
  const intervalMs = timeStampMs - lastPress.timeStampMs;
  if (intervalMs >= 0 && intervalMs < DOUBLE_TAP_INTERVAL_MS && controlId !== lastPress.controlId) return true;
  lastPress = { controlId, timeStampMs };
  return false;
}

/** The base of every control: a button role, a pressed state, and an `onPress` that takes no argument. */
export function Touchable({ style, role = 'button', onPress, ...props }) {
  const controlId = useId();

  function handlePress(event) {
    if (event && isTapThrough(controlId, event.timeStamp)) return;
    onPress();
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
