import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { isStorageFullError } from '../storage/errors';
import { useDesignStore } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';
import { useDesign } from './useDesign';
import { useShareNailList } from './useShareNailList';

function describeShareError(error) {
  return isStorageFullError(error)
    ? 'The nail list couldn’t be saved, because your phone’s storage is full.'
    : 'The nail list couldn’t be shared.';
}

/** Loads the design's pattern, and returns to the list once the design is deleted. */
export function useDesignDetail(designId) {
  const store = useDesignStore();
  const navigation = useNavigation();
  const entry = useDesign(designId);
  const shareNailList = useShareNailList();
  const { runAction, error: shareError } = useAsyncAction();
  const isDeleted = !entry;

  useFocusEffect(
    useCallback(() => {
      store.openDesign(designId);
    }, [store, designId]),
  );

  useEffect(() => {
    if (isDeleted) navigation.popTo('Designs');
  }, [isDeleted, navigation]);

  return {
    entry,
    shareNailList: () => runAction(() => shareNailList(entry)),
    shareErrorMessage: shareError && describeShareError(shareError),
  };
}
