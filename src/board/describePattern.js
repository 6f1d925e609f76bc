const STOP_REASON_LABELS = { maxLines: 'Stopped at your line limit', noImprovement: 'No more improvement' };

export function describeStopReason({ stopReason }) {
  return STOP_REASON_LABELS[stopReason];
}

export function formatThreadLength(threadLengthM) {
  return `${threadLengthM.toFixed(1)} m`;
}

/** Returns the `{ value, label }` pairs of a pattern's totals. */
export function getPatternStats({ lineCount, threadLengthM, estimatedHours }) {
  return [
    { value: String(lineCount), label: 'lines' },
    { value: formatThreadLength(threadLengthM), label: 'thread' },
    { value: estimatedHours > 0 ? `${estimatedHours} h` : '< 0.5 h', label: 'to thread' },
  ];
}
