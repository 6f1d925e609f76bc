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
      const recoveredPhoto = await photos.getPendingPhoto();
      if (recoveredPhoto) navigation.navigate('PickPhoto', { recoveredPhoto });
      else await photos.clearCache();
    }

    // The user has asked for nothing yet, and the next import or start-up clears the cache again.
    recoverPhoto().catch(() => {});
  }, [navigation, photos]);
}
