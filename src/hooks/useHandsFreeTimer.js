import { useEffect, useEffectEvent, useState } from 'react';

/**
 * While `isRunning`, calls `onStep` when `seconds` have passed since the latest `announcement` object and
 * `isSpeaking` is false. A change of `seconds` restarts the interval.
 */
export function useHandsFreeTimer({ isRunning, seconds, announcement, isSpeaking, onStep }) {
  // Holding the announcement, not a flag, keeps a timer that fires during a manual step from counting for the next line.
  const [expiredAnnouncement, setExpiredAnnouncement] = useState(null);
  const handleStep = useEffectEvent(onStep);
  const isStepDue = isRunning && expiredAnnouncement === announcement && !isSpeaking;

  useEffect(() => {
    if (!isRunning) return;
    const timeoutId = setTimeout(() => setExpiredAnnouncement(announcement), seconds * 1000);
    return () => {
      clearTimeout(timeoutId);
      setExpiredAnnouncement(null);
    };
  }, [isRunning, seconds, announcement]);

  useEffect(() => {
    if (isStepDue) handleStep();
  }, [isStepDue]);
}
