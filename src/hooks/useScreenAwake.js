import { useEffect } from 'react';

import { useServices } from './useAppContext';

export function useScreenAwake(isEnabled) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake, isEnabled]);
}
