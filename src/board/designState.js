/** Returns 'draft', 'failed', 'empty' (a pattern without lines), 'ready', 'inProgress' or 'finished'. */
export function getDesignState({ design, progress }) {
  if (design.status === 'failed') return 'failed';
  if (design.status !== 'ready') return 'draft';
  if (design.patternSummary.lineCount === 0) return 'empty';
  if (progress.completed) return 'finished';
  return progress.currentLine > 0 ? 'inProgress' : 'ready';
}

/** Returns text such as "line 1412 of 2438". */
export function describeCurrentLine({ design, progress }) {
  return `line ${progress.currentLine} of ${design.patternSummary.lineCount}`;
}
