import { Button } from '../Button';

function getContinueLabel(lineNumber, lineCount) {
  if (lineNumber === null) return 'Continue';
  return lineNumber > lineCount ? 'Finish' : `Continue from line ${lineNumber}`;
}

/** Confirms a search result. It is disabled while `lineNumber` is null. */
export function ContinueButton({ lineNumber, lineCount, onMoveToLine }) {
  return (
    <Button
      label={getContinueLabel(lineNumber, lineCount)}
      isDisabled={lineNumber === null}
      onPress={() => onMoveToLine(lineNumber)}
    />
  );
}
