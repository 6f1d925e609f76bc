/** Records each signal in `signals`, as 'step' or 'completion'. */
export function createFakeHaptics() {
  const signals = [];

  return {
    signals,
    async signalStep() {
      signals.push('step');
    },
    async signalCompletion() {
      signals.push('completion');
    },
  };
}
