import { Dialog } from '../Dialog';

function describeLoss({ design, progress }) {
  const { lineCount } = design.patternSummary;
  const { currentLine, completed } = progress;
  const reachedText = completed
    ? `You have threaded all ${lineCount} lines`
    : `You have reached line ${currentLine} of ${lineCount}`;
  return `${reachedText}. A new pattern won’t match your board, so your progress goes back to 0.`;
}

/** The dialog for the question that useBoardSubmit is asking, if any. */
export function BoardQuestion({ entry, submit }) {
  const { question, closeQuestion, discardChanges, regenerate, generateCopy } = submit;
  if (!question) return null;

  if (question.type === 'discard') {
    const actions = [{ label: 'Discard', variant: 'danger', onPress: discardChanges }];
    return (
      <Dialog
        title="Discard your changes?"
        message="These board settings haven’t been saved."
        actions={actions}
        closeLabel="Keep editing"
        onClose={closeQuestion}
      />
    );
  }

  const hasProgress = entry.progress.currentLine > 0;
  const actions = hasProgress
    ? [
        { label: 'Keep this one and make a copy', onPress: generateCopy },
        { label: 'Regenerate and reset progress', variant: 'secondaryDanger', onPress: regenerate },
      ]
    : [{ label: 'Regenerate', onPress: regenerate }];
  return (
    <Dialog
      title="Replace this pattern?"
      message={
        hasProgress ? describeLoss(entry) : 'The new settings need a new pattern, which replaces the current one.'
      }
      actions={actions}
      onClose={closeQuestion}
    />
  );
}
