import { Notice } from '../Notice';

const VOICE_MESSAGES = {
  unavailable: 'No voice on this phone. Add text-to-speech in its settings.',
  failed: 'The voice stopped. Press Repeat to try again.',
};

/** Shows the most serious problem only, since the guide has no room for two. */
export function GuideNotice({ isProgressUnsaved, voiceProblem }) {
  if (isProgressUnsaved) {
    return <Notice tone="error" message="Your place isn’t saved yet. Carry on, we’ll keep trying." />;
  }
  if (!voiceProblem) return null;
  return <Notice tone="warning" icon="volume-mute-outline" message={VOICE_MESSAGES[voiceProblem]} />;
}
