import { useSyncExternalStore } from 'react';

import { useSettingsStore } from './useAppContext';

export function useSettings() {
  const store = useSettingsStore();
  const { settings, isUnsaved } = useSyncExternalStore(store.subscribe, store.getState);
  return { settings, isUnsaved, updateSettings: store.updateSettings };
}
