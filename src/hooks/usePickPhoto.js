import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { isStorageFullError } from '../storage/errors';
import { getDesignDirectory } from '../storage/filePaths';
import { useServices } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';
import { useGoBack } from './useGoBack';
import { usePhotoPermission } from './usePhotoPermission';

const ERROR_TYPES_BY_DENIED_SOURCE = { library: 'libraryDenied', camera: 'cameraDenied' };

const ERROR_TYPES_BY_CODE = {
  ERR_PHOTO_TOO_LARGE: 'tooLarge',
  // Android derives the code from the name of the picker's exception.
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'noCamera',
};

function getErrorType(error) {
  return isStorageFullError(error) ? 'storageFull' : (ERROR_TYPES_BY_CODE[error.code] ?? 'unreadable');
}

/**
 * Picks and imports a photo, then opens Crop. With `isSample` or `recoveredPhoto`, the import starts at once.
 * With `hasRecoveryFailed`, `errorType` is 'notRecovered' until the next pick.
 */
export function usePickPhoto({ isSample = false, recoveredPhoto = null, hasRecoveryFailed = false } = {}) {
  const { photos } = useServices();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { deniedSource, setDeniedSource, requestPermission } = usePhotoPermission();
  const { isRunning, error, runAction } = useAsyncAction();
  // The system can take seconds to hand over a large photo, so the pressed button stays busy meanwhile.
  const [activeSource, setActiveSource] = useState(null);
  const [isImporting, setIsImporting] = useState(isSample || recoveredPhoto !== null);

  async function importAndOpenCrop(importPhoto, openScreen = navigation.navigate) {
    setIsImporting(true);
    try {
      const importedPhoto = await importPhoto();
      if (navigation.isFocused()) openScreen('Crop', importedPhoto);
    } finally {
      setIsImporting(false);
    }
  }

  async function openPicker(source) {
    try {
      const pickedPhoto = await photos.pickPhoto(source);
      if (pickedPhoto) await importAndOpenCrop(() => photos.importPhoto(pickedPhoto, getDesignDirectory));
      else goBack();
    } catch (pickError) {
      // Before Android 10, opening the camera also prompts for the library's storage permission.
      if (pickError.code === 'ERR_USER_REJECTED_PERMISSIONS') setDeniedSource('library');
      else throw pickError;
    }
  }

  function pickPhoto(source) {
    runAction(async () => {
      setActiveSource(source);
      if (await requestPermission(source)) await openPicker(source);
    });
  }

  const importInitialPhoto = useEffectEvent(() => {
    if (isSample) {
      runAction(() => importAndOpenCrop(() => photos.importSamplePhoto(getDesignDirectory), navigation.replace));
    } else if (recoveredPhoto) {
      runAction(() => importAndOpenCrop(() => photos.importPhoto(recoveredPhoto, getDesignDirectory)));
    }
  });

  useEffect(() => importInitialPhoto(), []);

  function getDisplayedErrorType() {
    if (error) return getErrorType(error);
    if (hasRecoveryFailed && activeSource === null) return 'notRecovered';
    return ERROR_TYPES_BY_DENIED_SOURCE[deniedSource];
  }

  return {
    isImporting,
    deniedSource,
    busySource: isRunning ? activeSource : null,
    errorType: getDisplayedErrorType(),
    pickPhoto,
    openSystemSettings: photos.openSystemSettings,
  };
}
