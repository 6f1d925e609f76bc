import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { getBoardSettings } from '../board/boardSettings';
import { STORAGE_FULL_MESSAGE } from '../storage/describeSaveError';
import { isStorageFullError } from '../storage/errors';
import { useDesignStore, useServices } from './useAppContext';

const INITIAL_STATE = { phase: 'preparing', sequence: [0], errorMessage: null };

const FAILURE_MESSAGES = {
  storageFull: STORAGE_FULL_MESSAGE,
  store: 'The pattern couldn’t be saved on your phone. Your photo and board settings are safe.',
  readPhoto: 'This design’s photo couldn’t be read. If Retry doesn’t help, start a new design from the photo.',
  generate: 'The pattern couldn’t be finished. Close other apps, or try fewer nails or lines.',
};

/** Resolves to the maker's message if generation failed, and to null if it finished or `signal` aborted it. */
async function generateDesign({ store, services, designId, signal, onProgress }) {
  let stage = 'store';
  try {
    await store.startGeneration(designId);
    const { design } = store.getEntry(designId);
    stage = 'readPhoto';
    const pixels = await services.photos.readCropPixels(design);
    if (signal.aborted) return null;
    stage = 'generate';
    const job = services.generator.startJob({ pixels, settings: getBoardSettings(design), onProgress });
    signal.addEventListener('abort', job.cancel);
    const result = await job.result;
    if (signal.aborted) return null;
    stage = 'store';
    await store.completeGeneration(designId, result);
    return null;
  } catch (error) {
    if (signal.aborted) return null;
    await store.failGeneration(designId);
    return FAILURE_MESSAGES[isStorageFullError(error) ? 'storageFull' : stage];
  }
}

/** Generates the pattern of `designId` while the screen is mounted. `phase` is preparing, running, cancelled or failed. */
export function useGeneration(designId) {
  const store = useDesignStore();
  const services = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(1);
  const cancelRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function appendNails({ nails }) {
      setState((current) => ({ ...current, phase: 'running', sequence: [...current.sequence, ...nails] }));
    }

    cancelRef.current = () => {
      controller.abort();
      store.cancelGeneration(designId);
    };

    generateDesign({ store, services, designId, signal, onProgress: appendNails }).then((errorMessage) => {
      if (signal.aborted) return;
      if (errorMessage) setState((current) => ({ ...current, phase: 'failed', errorMessage }));
      else navigation.replace('DesignDetail', { designId });
    });

    return cancelRef.current;
  }, [store, services, navigation, designId, attemptCount]);

  function cancelGeneration() {
    cancelRef.current();
    setState((current) => ({ ...current, phase: 'cancelled' }));
  }

  function restartGeneration() {
    setState(INITIAL_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, cancelGeneration, restartGeneration };
}
