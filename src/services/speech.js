import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android passes the whole string to Locale() as a language, so a region tag such as 'en-US' does not match.
const LANGUAGE = 'en';
// A rate of 2 is the maximum of iOS's engine, far above double speed, so rates above 1 are compressed.
const IOS_FAST_RATE_FACTOR = 0.3;
// An engine that is killed or interrupted reports no end. The longest utterance at rate 0.5 is shorter than this.
const UTTERANCE_TIMEOUT_MS = 20000;

function getEngineRate(rate) {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_FACTOR : rate;
}

export function createSpeech() {
  let availability = null;
  let activeUtterance = null;

  /** Resolves to whether a speech engine is installed. The first call also starts Android's engine. */
  function checkAvailability() {
    availability ??= Speech.getAvailableVoicesAsync().then(
      (voices) => voices.length > 0,
      // Android rejects when a running engine cannot list its voices. It may still speak.
      () => true,
    );
    return availability;
  }

  async function startUtterance(utterance, text, rate) {
    // Speech.stop() does not clear utterances that Android queued while its engine was starting.
    await checkAvailability();
    if (utterance !== activeUtterance) return;
    await Speech.stop();
    if (utterance !== activeUtterance) return;
    Speech.speak(text, {
      language: LANGUAGE,
      rate: getEngineRate(rate),
      onDone: () => utterance.settle('done'),
      onStopped: () => utterance.settle('interrupted'),
      onError: () => utterance.settle('failed'),
    });
  }

  /** Interrupts the active utterance and speaks `text`. Resolves to 'done', 'interrupted' or 'failed'. */
  function speak(text, { rate }) {
    activeUtterance?.settle('interrupted');
    return new Promise((resolve) => {
      const timeoutId = setTimeout(() => resolve('failed'), UTTERANCE_TIMEOUT_MS);
      const utterance = {
        settle(outcome) {
          clearTimeout(timeoutId);
          resolve(outcome);
        },
      };
      activeUtterance = utterance;
      startUtterance(utterance, text, rate).catch(() => utterance.settle('failed'));
    });
  }

  function stop() {
    activeUtterance?.settle('interrupted');
    activeUtterance = null;
    return Speech.stop();
  }

  return { checkAvailability, speak, stop };
}
