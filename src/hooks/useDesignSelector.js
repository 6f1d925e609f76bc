import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDesignStore } from './useAppContext';

function subscribeToNothing() {
  return () => {};
}

/** Returns `select(designStore)`. Only the focused screen subscribes, so a threading step renders no other screen. */
export function useDesignSelector(select) {
  const store = useDesignStore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () => select(store));
}
