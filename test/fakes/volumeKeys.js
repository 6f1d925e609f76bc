/** `pressKey()` reaches the app only while the keys are captured. */
export function createFakeVolumeKeys() {
  let pressListener = null;
  let isAudioSessionActive = false;

  return {
    pressKey: () => pressListener?.(),
    isCapturing: () => pressListener !== null,
    isAudioSessionActive: () => isAudioSessionActive,

    async startCapture(onPress) {
      pressListener = onPress;
    },
    async stopCapture() {
      pressListener = null;
    },
    async activateAudioSession() {
      isAudioSessionActive = true;
    },
    async resetAudioSession() {
      isAudioSessionActive = false;
    },
  };
}
