const UPCOMING_NAIL_COUNT = 3;

/** Returns the nails of line `lineNumber` and the nails after it. `fromNail` is null on the start step. */
export function getInstruction(sequence, lineNumber) {
  return {
    lineNumber,
    fromNail: lineNumber === 0 ? null : sequence[lineNumber - 1],
    toNail: sequence[lineNumber],
    upcomingNails: sequence.slice(lineNumber + 1, lineNumber + 1 + UPCOMING_NAIL_COUNT),
  };
}

/** Returns text such as "Line 412: nail 87 → nail 23". */
export function formatInstruction({ lineNumber, fromNail, toNail }) {
  return lineNumber === 0
    ? `Tie the thread to nail ${toNail}`
    : `Line ${lineNumber}: nail ${fromNail} → nail ${toNail}`;
}

/** Returns text such as "then 140 · 17 · 67". */
export function formatUpcomingNails({ upcomingNails }) {
  return upcomingNails.length === 0 ? 'Last line' : `then ${upcomingNails.join(' · ')}`;
}

/** Returns the instruction as a sentence for the voice and for screen readers. */
export function formatSpokenInstruction(instruction) {
  const { lineNumber, fromNail, toNail } = instruction;
  return lineNumber === 0
    ? formatInstruction(instruction)
    : `Line ${lineNumber}. From nail ${fromNail} to nail ${toNail}`;
}

/** Returns what the voice says at `progress`. With `isBrief`, a line is only its destination nail. */
export function formatAnnouncement(sequence, { currentLine, completed }, { isBrief }) {
  const instruction = getInstruction(sequence, currentLine);
  if (completed) return `Finished. Tie off at nail ${instruction.toNail}`;
  return isBrief && currentLine > 0 ? String(instruction.toNail) : formatSpokenInstruction(instruction);
}
