import { useForm } from 'react-hook-form';

import { getNameError, normaliseName } from '../../board/boardForm';
import { describeCurrentLine, getDesignState } from '../../board/designState';
import { useDesignEditor } from '../../hooks/useDesignEditor';
import { Dialog } from '../Dialog';
import { FormField } from '../FormField';
import { Notice } from '../Notice';

function RenameDialog({ entry, onClose }) {
  const { renameDesign, isRunning, errorMessage } = useDesignEditor(entry.design.id, onClose);
  const { control, handleSubmit } = useForm({ mode: 'onChange', defaultValues: { name: entry.design.name } });
  const submitName = () => handleSubmit(({ name }) => renameDesign(normaliseName(name)))();
  return (
    <Dialog
      title="Rename design"
      actions={[{ label: 'Save', isBusy: isRunning, onPress: submitName }]}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        rules={{ validate: getNameError }}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitName}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}

function DeleteDialog({ entry, onClose }) {
  const { deleteDesign, isRunning, errorMessage } = useDesignEditor(entry.design.id, onClose);
  const progressText = getDesignState(entry) === 'inProgress' ? `You are on ${describeCurrentLine(entry)}. ` : '';
  return (
    <Dialog
      title={`Delete “${entry.design.name}”?`}
      message={`${progressText}The pattern, its progress and Threadlight’s copy of the photo will be gone for good.`}
      actions={[{ label: 'Delete', variant: 'danger', isBusy: isRunning, onPress: deleteDesign }]}
      onClose={onClose}
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}

/** Shows the dialog that useDesignMenu asks for. */
export function DesignDialog({ dialog, onClose }) {
  if (!dialog) return null;
  const DialogComponent = dialog.type === 'rename' ? RenameDialog : DeleteDialog;
  return <DialogComponent entry={dialog.entry} onClose={onClose} />;
}
