import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useAppContext';

/**
 * Tracks which source ('library' or 'camera') the user has denied. A denied library is reported from the start. A
 * denied camera is reported only when it is asked for, so that it does not interrupt someone who uses the library.
 */
export function usePhotoPermission() {
  const { photos } = useServices();
  const [deniedSource, setDeniedSource] = useState(null);

  useEffect(() => {
    photos.getPermissionStatus('library').then((status) => {
      if (status === 'denied') setDeniedSource('library');
    });
  }, [photos]);

  useEffect(() => {
    if (!deniedSource) return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await photos.getPermissionStatus(deniedSource)) !== 'denied') setDeniedSource(null);
    });
    return () => subscription.remove();
  }, [photos, deniedSource]);

  async function requestPermission(source) {
    const isGranted = await photos.requestPermission(source);
    setDeniedSource(isGranted ? null : source);
    return isGranted;
  }

  return { deniedSource, setDeniedSource, requestPermission };
}
