import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useAppContext';
import { useSettings } from './useSettings';

/**
 * Speaks each new `announcement` object while `isEnabled`; with the voice off, a screen reader gets it instead.
 * Calls `onFailure` if an announcement was not spoken to its end.
 * `errorType` is 'unavailable' (no speech engine), 'failed' (the last announcement) or null.
 */
export function useGuideVoice({ announcement, isEnabled, onFailure }) {
  const { speech, volumeKeys } = useServices();
  const { voiceEnabled, speechRate } = useSettings().settings;
  const [isAvailable, setIsAvailable] = useState(true);
  const [endedAnnouncement, setEndedAnnouncement] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldSpeak = isEnabled && voiceEnabled && isAvailable;

  const handleOutcome = useEffectEvent((outcome) => {
    setEndedAnnouncement(announcement);
    setHasFailed(outcome !== 'done');
    if (outcome !== 'done') onFailure();
  });

  useEffect(() => {
    speech.checkAvailability().then(setIsAvailable);
  }, [speech]);

  useEffect(() => {
    if (!shouldSpeak) return;
    volumeKeys.activateAudioSession();
    return () => {
      volumeKeys.resetAudioSession();
    };
  }, [volumeKeys, shouldSpeak]);

  useEffect(() => {
    if (!shouldSpeak) return;
    let isCurrent = true;
    speech.speak(announcement.text, { rate: speechRate }).then((outcome) => isCurrent && handleOutcome(outcome));
    return () => {
      isCurrent = false;
      speech.stop();
      setEndedAnnouncement(null);
    };
  }, [speech, shouldSpeak, announcement, speechRate]);

  useEffect(() => {
    if (isEnabled && !shouldSpeak) AccessibilityInfo.announceForAccessibility(announcement.text);
  }, [isEnabled, shouldSpeak, announcement]);

  function getErrorType() {
    if (!voiceEnabled) return null;
    if (!isAvailable) return 'unavailable';
    return hasFailed ? 'failed' : null;
  }

  return { isSpeaking: shouldSpeak && endedAnnouncement !== announcement, errorType: getErrorType() };
}
