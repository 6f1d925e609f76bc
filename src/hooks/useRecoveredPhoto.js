import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useAppContext';

/**
 * Resumes the new-design flow with a photo that was picked while Android had destroyed the activity. Without one, it
 * deletes the cached copies that an interrupted import left; with one, the import does.
 */
export function useRecoveredPhoto() {
  const { photos } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    async function recoverPhoto() {
      try {
        const recoveredPhoto = await photos.getPendingPhoto();
        if (recoveredPhoto) {
          navigation.navigate('PickPhoto', { recoveredPhoto });
          return;
        }
      } catch {
        // The picker rejects only when it holds a result that it cannot read.
        navigation.navigate('PickPhoto', { hasRecoveryFailed: true });
      }
      await photos.clearCache();
    }

    recoverPhoto();
  }, [navigation, photos]);
}
