import { useState } from 'react';

import { BoardFields } from '../components/boardSettings/BoardFields';
import { BoardDialog } from '../components/boardSettings/BoardDialog';
import { Button } from '../components/Button';
import { FlowSteps } from '../components/FlowSteps';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useDesignStore } from '../hooks/useAppContext';
import { useBoardForm } from '../hooks/useBoardForm';
import { useBoardSubmit } from '../hooks/useBoardSubmit';

export function BoardSettingsScreen({ navigation, route }) {
  const store = useDesignStore();
  // The entry as it was on arrival: saving must not turn a new design into an edited one during the transition.
  const [entry] = useState(() => store.getEntry(route.params.designId));
  const boardForm = useBoardForm(route.params, entry?.design);
  const submit = useBoardSubmit(boardForm, entry);

  function editCrop() {
    const { id, sourceImagePath, sourceImageSize, crop, shape } = boardForm.design;
    navigation.navigate('Crop', { designId: id, sourceImagePath, sourceImageSize, crop, shape, isEditing: true });
  }

  const footer = (
    <>
      {submit.errorMessage && <Notice tone="error" message={submit.errorMessage} />}
      <Button
        label={submit.isPatternKept ? 'Save' : 'Generate'}
        isDisabled={!boardForm.isValid}
        isBusy={submit.isSaving}
        onPress={submit.submitForm}
      />
    </>
  );

  return (
    <Screen title="Board settings" footer={footer}>
      {!entry && <FlowSteps step={3} />}
      <BoardFields boardForm={boardForm} onEditCrop={editCrop} />
      <BoardDialog entry={entry} submit={submit} />
    </Screen>
  );
}
