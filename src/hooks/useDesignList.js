import { useCallback, useEffect, useState } from 'react';

import { useDesignStore } from './useAppContext';
import { useDesignSelector } from './useDesignSelector';

/** Returns the entries, most recently used first. `status` is 'loading', 'loaded' or 'failed'. */
export function useDesignList() {
  const store = useDesignStore();
  const entries = useDesignSelector(() => store.listEntries());
  const [loadState, setLoadState] = useState({ status: 'loading', unreadableCount: 0 });

  const loadDesigns = useCallback(() => {
    store.loadDesigns().then(
      ({ unreadableCount }) => setLoadState({ status: 'loaded', unreadableCount }),
      () => setLoadState({ status: 'failed', unreadableCount: 0 }),
    );
  }, [store]);

  useEffect(loadDesigns, [loadDesigns]);

  return { ...loadState, entries, loadDesigns };
}
