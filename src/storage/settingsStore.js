import { createListeners } from './listeners';
import { createRecords } from './records';
import { DEFAULT_SETTINGS } from './schemas';
import { createTaskQueue } from './taskQueue';

/** Holds `{ settings, isLoaded, isUnsaved }`. A change applies at once; `isUnsaved` reports a failed write. */
export function createSettingsStore({ keyValueStore }) {
  const records = createRecords(keyValueStore);
  const enqueue = createTaskQueue();
  const listeners = createListeners();
  let state = { settings: DEFAULT_SETTINGS, isLoaded: false, isUnsaved: false };

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.notify();
  }

  async function writeSettings() {
    try {
      await records.settings.write(state.settings);
      setState({ isUnsaved: false });
    } catch {
      setState({ isUnsaved: true });
    }
  }

  return {
    subscribe: listeners.subscribe,
    getState: () => state,
    async loadSettings() {
      setState({ settings: (await records.settings.read()) ?? DEFAULT_SETTINGS, isLoaded: true });
    },
    updateSettings(changes) {
      setState({ settings: { ...state.settings, ...changes } });
      return enqueue(writeSettings);
    },
  };
}
