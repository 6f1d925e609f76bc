import { Platform } from 'react-native';

import { clamp } from '../board/clamp';

// The library reports volume changes, not key presses, and nothing changes at 0 or 1. The volume is
// therefore held at a baseline inside this range, and a change away from the baseline is a press.
const MIN_BASELINE = 0.2;
const MAX_BASELINE = 0.8;
// Android reports exact levels. iOS echoes setVolume rounded to its own grid, by less than half a 1/16 step.
const BASELINE_TOLERANCE = Platform.select({ android: 0.001, default: 0.03 });
// Android truncates volume × levelCount in float arithmetic, which can land one level too low.
const TRUNCATION_MARGIN = Platform.select({ android: 0.001, default: 0 });
// iOS reads the volume from an MPVolumeView slider, which holds 0 until it has synchronised with the system.
const SLIDER_SYNC_DELAY_MS = Platform.select({ ios: 300, default: 0 });
// A press starts with a change of at most two of Android's 15 levels. More is a change of audio output.
const MAX_PRESS_DELTA = 0.16;
// Android changes the volume on key down, on each repeat and on key up; the first repeat takes up to 500 ms.
const BURST_GAP_MS = 600;
// Keeps the maker's music playing. patches/ removes the AllowBluetooth option, which iOS rejects for Playback.
const MIX_WITH_OTHERS = true;

// Evaluating the library throws where its native module is not linked, so it is loaded on first use.
function getVolumeManager() {
  return require('react-native-volume-manager').VolumeManager;
}

function setVolume(volume) {
  return getVolumeManager().setVolume(volume + TRUNCATION_MARGIN);
}

/** Moves `volume` into the baseline range, and resolves to the level that the system really took. */
async function applyBaseline(volume) {
  const baseline = clamp(volume, MIN_BASELINE, MAX_BASELINE);
  if (baseline === volume) return baseline;
  await setVolume(baseline);
  return (await getVolumeManager().getVolume()).volume;
}

/** Calls `onPress` once per key press. Resolves to a function that ends the capture and restores the volume. */
async function captureKeys(onPress) {
  const volumeManager = getVolumeManager();
  // iOS reports volume changes only to an active audio session, and deactivates it in the background.
  await volumeManager.setActive(true);
  await volumeManager.showNativeVolumeUI({ enabled: false });
  await new Promise((resolve) => setTimeout(resolve, SLIDER_SYNC_DELAY_MS));

  let userVolume = (await volumeManager.getVolume()).volume;
  let baseline = await applyBaseline(userVolume);
  let lastChangeTimeMs = -Infinity;

  async function handleVolumeChange({ volume, type = 'music' }) {
    const delta = Math.abs(volume - baseline);
    if (type !== 'music' || delta <= BASELINE_TOLERANCE) return;

    const isBurstStart = performance.now() - lastChangeTimeMs >= BURST_GAP_MS;
    lastChangeTimeMs = performance.now();
    if (isBurstStart && delta > MAX_PRESS_DELTA) {
      userVolume = volume;
      // Events that arrive during the await are compared with the new level.
      baseline = volume;
      baseline = await applyBaseline(volume);
      return;
    }
    if (isBurstStart) onPress();
    await setVolume(baseline);
  }

  const subscription = volumeManager.addVolumeListener(handleVolumeChange);

  return async function releaseKeys() {
    subscription.remove();
    // On iOS setVolume hides the system's volume display, so it must come before showNativeVolumeUI.
    await setVolume(userVolume);
    await volumeManager.showNativeVolumeUI({ enabled: true });
  };
}

export function createVolumeKeys() {
  let pressListener = null;
  let releaseKeys = null;
  let lastTransition = Promise.resolve();

  async function synchroniseCapture() {
    if (pressListener && !releaseKeys) {
      releaseKeys = await captureKeys(() => pressListener?.());
    } else if (!pressListener && releaseKeys) {
      // Cleared first, so that a rejected release does not block the next capture.
      const releaseCapturedKeys = releaseKeys;
      releaseKeys = null;
      await releaseCapturedKeys();
    }
  }

  // Transitions run one at a time; an overlapping capture would save the baseline as the user's volume.
  function setPressListener(listener) {
    pressListener = listener;
    lastTransition = lastTransition.then(synchroniseCapture, synchroniseCapture);
    return lastTransition;
  }

  return {
    startCapture: (onPress) => setPressListener(onPress),
    stopCapture: () => setPressListener(null),

    /** Activates iOS's audio session in the Playback category, which the silent switch does not mute. */
    async activateAudioSession() {
      await getVolumeManager().setCategory('Playback', MIX_WITH_OTHERS);
      await getVolumeManager().setActive(true);
    },
    resetAudioSession: () => getVolumeManager().setCategory('Ambient'),
  };
}
