async function doNothing() {}

/** Stand-in for Expo Go, which does not link react-native-volume-manager. It never reports a press. */
export function createInertVolumeKeys() {
  return {
    startCapture: doNothing,
    stopCapture: doNothing,
    activateAudioSession: doNothing,
    resetAudioSession: doNothing,
  };
}
