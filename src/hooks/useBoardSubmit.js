import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { getCopyName } from '../board/boardForm';
import { isPatternStale } from '../board/boardSettings';
import { describeSaveError } from '../storage/describeSaveError';
import { useDesignStore } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';

/**
 * Saves the form of Board settings, and asks before anything is lost. `entry` is the design being edited, if any.
 * `dialog` is `{ type: 'regenerate' }`, `{ type: 'discard', action }` or null.
 */
export function useBoardSubmit({ design, isDirty }, entry) {
  const store = useDesignStore();
  const navigation = useNavigation();
  const { runAction, isRunning, error } = useAsyncAction();
  const [dialog, setDialog] = useState(null);
  const isSavedRef = useRef(false);
  const isStale = Boolean(entry) && isPatternStale(entry.design, design);
  const hasPattern = entry?.design.status === 'ready';
  // Also true of a design whose pattern is unreadable: Retry can still bring back its progress.
  const hasLines = entry?.design.patternSummary?.lineCount > 0;

  usePreventRemove(isDirty || isStale || isRunning, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else if (!isRunning) setDialog({ type: 'discard', action });
  });

  /** Makes `routeName` the only screen above the list, so that going back never re-enters the finished flow. */
  function finishFlow(routeName, designId) {
    isSavedRef.current = true;
    const [listRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [listRoute, { name: routeName, params: { designId } }] });
  }

  /** `save` resolves to the id of the design that `routeName` then shows. */
  function saveAndOpen(routeName, save) {
    setDialog(null);
    if (!isSavedRef.current) runAction(async () => finishFlow(routeName, await save()));
  }

  const regeneratePattern = () => saveAndOpen('Generating', () => store.resetDesign(design.id, design));

  function submitForm() {
    if (!entry) saveAndOpen('Generating', () => store.createDesign(design));
    else if (!isStale)
      saveAndOpen(hasPattern ? 'DesignDetail' : 'Generating', () => store.renameDesign(design.id, design.name));
    else if (hasLines) setDialog({ type: 'regenerate' });
    else regeneratePattern();
  }

  function generateCopy() {
    const name = design.name === entry.design.name ? getCopyName(design.name) : design.name;
    saveAndOpen('Generating', () => store.copyDesign(design.id, { ...design, name }));
  }

  function discardChanges() {
    setDialog(null);
    navigation.dispatch(dialog.action);
  }

  return {
    isPatternKept: hasPattern && !isStale,
    isSaving: isRunning,
    errorMessage: error && describeSaveError(error),
    dialog,
    closeDialog: () => setDialog(null),
    submitForm,
    regeneratePattern,
    generateCopy,
    discardChanges,
  };
}
