const STOP_REASON_LABELS = { maxLines: 'Stopped at your line limit', noImprovement: 'No more improvement' };

export function describeStopReason({ stopReason }) {
  return STOP_REASON_LABELS[stopReason];
}

/** Returns the `{ value, label }` pairs of a pattern's totals. */
export function getPatternStats({ lineCount, threadLengthM, estimatedHours }) {
  return [
    { value: String(lineCount), label: 'lines' },
    { value: `${threadLengthM.toFixed(1)} m`, label: 'thread' },
    { value: estimatedHours > 0 ? `${estimatedHours} h` : '< 0.5 h', label: 'to thread' },
  ];
}
