/**
 * Records what is spoken. An utterance ends at once unless `isManual` is set, in which case it lasts
 * until `endUtterance(outcome)`, `stop()` or the next `speak()`.
 */
export function createFakeSpeech({ isAvailable = true, isManual = false } = {}) {
  let resolveUtterance = null;

  const speech = {
    utterances: [],
    getSpokenTexts: () => speech.utterances.map(({ text }) => text),
    isSpeaking: () => resolveUtterance !== null,
    endUtterance(outcome = 'done') {
      resolveUtterance?.(outcome);
      resolveUtterance = null;
    },

    checkAvailability: async () => isAvailable,
    async speak(text, { rate }) {
      speech.endUtterance('interrupted');
      if (!isAvailable) return 'failed';
      speech.utterances.push({ text, rate });
      if (!isManual) return 'done';
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
    stop: async () => speech.endUtterance('interrupted'),
  };
  return speech;
}
