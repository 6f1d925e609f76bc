// progress.currentLine is the line on screen, which is not yet threaded: 0 is the start step, and line n
// runs from sequence[n - 1] to sequence[n]. A function that cannot move returns its `progress` argument.

/** Moves to the next line. Stepping past line `lineCount` sets `completed` and keeps `currentLine`. */
export function stepForward(progress, lineCount) {
  if (progress.completed) return progress;
  if (progress.currentLine >= lineCount) return { ...progress, currentLine: lineCount, completed: true };
  return { ...progress, currentLine: progress.currentLine + 1 };
}

/** Undoes one stepForward. */
export function stepBack(progress) {
  if (progress.completed) return { ...progress, completed: false };
  if (progress.currentLine === 0) return progress;
  return { ...progress, currentLine: progress.currentLine - 1 };
}

/** Moves to `lineNumber`, from 0 to `lineCount`; `lineCount + 1` completes the design. */
export function jumpToLine(progress, lineNumber, lineCount) {
  if (!Number.isInteger(lineNumber) || lineNumber < 0 || lineNumber > lineCount + 1) {
    throw new RangeError(`lineNumber must be an integer from 0 to ${lineCount + 1}, received ${lineNumber}`);
  }
  return { ...progress, currentLine: Math.min(lineNumber, lineCount), completed: lineNumber > lineCount };
}

/** Returns the number of lines that are already on the board. */
export function countThreadedLines({ currentLine, completed }) {
  return completed ? currentLine : Math.max(currentLine - 1, 0);
}
