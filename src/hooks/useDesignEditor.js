import { describeSaveError } from '../storage/describeSaveError';
import { useDesignStore, useServices } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';

/** Renames or deletes `designId`, and calls `onDone` once the change is stored. */
export function useDesignEditor(designId, onDone) {
  const store = useDesignStore();
  const { photos } = useServices();
  const { runAction, isRunning, error } = useAsyncAction();

  return {
    isRunning,
    errorMessage: error && describeSaveError(error),
    renameDesign: (name) => runAction(() => store.renameDesign(designId, name).then(onDone)),
    deleteDesign: () =>
      runAction(async () => {
        await store.deleteDesign(designId);
        onDone();
        await photos.clearCache();
      }),
  };
}
