import { Notice } from '../Notice';

const NOTICES = {
  unsaved: { tone: 'error', message: 'Your place isn’t saved yet. Carry on, we’ll keep trying.' },
  unavailable: {
    tone: 'warning',
    icon: 'volume-mute-outline',
    message: 'No voice on this phone. Add text-to-speech in its settings.',
  },
  failed: { tone: 'warning', icon: 'volume-mute-outline', message: 'The voice stopped. Press Repeat to try again.' },
};

/** Shows the most serious error only, since the guide has no room for two. */
export function GuideNotice({ isProgressUnsaved, voiceError }) {
  const errorType = isProgressUnsaved ? 'unsaved' : voiceError;
  return errorType ? <Notice {...NOTICES[errorType]} isCompact /> : null;
}
