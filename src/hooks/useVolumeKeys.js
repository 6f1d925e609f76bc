import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useServices } from './useAppContext';

// Android stays 'active' under the notification shade, where a volume slider would count as a key press.
function useHasWindowFocus() {
  const [hasWindowFocus, setHasWindowFocus] = useState(true);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      AppState.addEventListener('focus', () => setHasWindowFocus(true)),
      AppState.addEventListener('blur', () => setHasWindowFocus(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return hasWindowFocus;
}

/** Captures the volume keys while `isEnabled`, and calls `onPress` once per press. */
export function useVolumeKeys({ isEnabled, onPress }) {
  const { volumeKeys } = useServices();
  const hasWindowFocus = useHasWindowFocus();
  const handlePress = useEffectEvent(onPress);
  const shouldCapture = isEnabled && hasWindowFocus;

  useEffect(() => {
    if (!shouldCapture) return;
    volumeKeys.startCapture(() => handlePress());
    return () => {
      volumeKeys.stopCapture();
    };
  }, [volumeKeys, shouldCapture]);
}
