import { Dialog } from '../Dialog';

function describeProgressReset({ design, progress }) {
  const { lineCount } = design.patternSummary;
  const { currentLine, completed } = progress;
  const reachedText = completed
    ? `You have threaded all ${lineCount} lines`
    : `You have reached line ${currentLine} of ${lineCount}`;
  return `${reachedText}. A new pattern won’t match your board, so your progress goes back to 0.`;
}

/** Shows the dialog that useBoardSubmit asks for, if any. */
export function BoardDialog({ entry, submit }) {
  const { dialog, closeDialog, discardChanges, regeneratePattern, generateCopy } = submit;
  if (!dialog) return null;

  if (dialog.type === 'discard') {
    const actions = [{ label: 'Discard', variant: 'danger', onPress: discardChanges }];
    return (
      <Dialog
        title="Discard your changes?"
        message="These board settings haven’t been saved."
        actions={actions}
        closeLabel="Keep editing"
        onClose={closeDialog}
      />
    );
  }

  const hasProgress = entry.progress.currentLine > 0;
  const actions = hasProgress
    ? [
        { label: 'Keep this one and make a copy', onPress: generateCopy },
        { label: 'Regenerate and reset progress', variant: 'secondaryDanger', onPress: regeneratePattern },
      ]
    : [{ label: 'Regenerate', onPress: regeneratePattern }];
  return (
    <Dialog
      title="Replace this pattern?"
      message={
        hasProgress
          ? describeProgressReset(entry)
          : 'The new settings need a new pattern, which replaces the current one.'
      }
      actions={actions}
      onClose={closeDialog}
    />
  );
}
