import { Platform } from 'react-native';

const IOS_LEVEL_COUNT = 16;
const EVENT_LATENCY_MS = 5;
const IOS_SLIDER_SYNC_MS = 100;
const FIRST_REPEAT_MS = 500;
const REPEAT_INTERVAL_MS = 50;

/**
 * Returns a model of react-native-volume-manager 2.2 on Platform.OS, written from its native source:
 * `volumeManager` is the library's API and `device` is the phone. It needs Jest's fake timers.
 */
export function createVolumeManagerMock({ level, androidLevelCount = 15 }) {
  const isAndroid = Platform.OS === 'android';
  const levelCount = isAndroid ? androidLevelCount : IOS_LEVEL_COUNT;
  const listeners = new Set();
  const state = { level, isUiVisible: true, isSessionActive: false, category: 'Ambient', isSliderSynced: isAndroid };
  const readVolume = () => Math.fround(state.level / levelCount);
  const emitEvent = (event) => listeners.forEach((listener) => listener(event));

  function setLevel(requestedLevel) {
    const nextLevel = Math.min(Math.max(requestedLevel, 0), levelCount);
    if (nextLevel === state.level) return;
    state.level = nextLevel;
    const iosVolume = readVolume();
    setTimeout(() => {
      // Android's broadcast receiver reads the level on delivery; iOS's observer is passed the new value.
      if (isAndroid) emitEvent({ type: 'music', volume: readVolume() });
      else if (state.isSessionActive) emitEvent({ volume: iosVolume });
    }, EVENT_LATENCY_MS);
  }

  const volumeManager = {
    getVolume: async () => ({ volume: state.isSliderSynced ? readVolume() : 0 }),
    async setVolume(volume) {
      if (isAndroid) {
        setLevel(Math.trunc(Math.fround(Math.fround(volume) * levelCount)));
      } else {
        state.isUiVisible = false;
        setLevel(Math.round(volume * levelCount));
      }
    },
    async showNativeVolumeUI({ enabled }) {
      state.isUiVisible = enabled;
      setTimeout(() => Object.assign(state, { isSliderSynced: true }), IOS_SLIDER_SYNC_MS);
    },
    addVolumeListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async setActive(isActive) {
      state.isSessionActive = isActive;
    },
    async setCategory(category, mixWithOthers = false) {
      state.category = category;
      state.isMixing = mixWithOthers;
    },
  };

  /** Presses a key (`direction` is 1 or -1) for `durationMs`, advancing the fake timers. */
  async function pressKey(direction, durationMs = 120) {
    setLevel(state.level + direction);
    for (let timeMs = FIRST_REPEAT_MS; timeMs < durationMs; timeMs += REPEAT_INTERVAL_MS) {
      setTimeout(() => setLevel(state.level + direction), timeMs);
    }
    await jest.advanceTimersByTimeAsync(durationMs);
    // The library's Android key listener does not tell key down from key up.
    if (isAndroid && !state.isUiVisible) setLevel(state.level + direction);
  }

  return { volumeManager, device: { state, listeners, emitEvent, setLevel, pressKey } };
}
