import { useEffect, useRef, useState } from 'react';

import { formatAnnouncement } from '../threading/instructions';
import { getSecondsPerLine, INITIAL_PACE, recordInterruption, recordStep } from '../threading/pace';
import { jumpToLine, stepBack, stepForward } from '../threading/steps';
import { AUTOMATIC_STEP_WINDOW_MS, createThrottle, DOUBLE_TAP_WINDOW_MS } from '../threading/stepTiming';
import { useDesignStore, useServices } from './useAppContext';

/**
 * Moves through the lines of a design and saves every move. `announcement` is `{ text, isBrief }`, a new object
 * each time there is something to say; it is brief after a forward step. Time spent `isPaused` is left out of the pace.
 */
export function useGuideSteps({ designId, pattern, isPaused }) {
  const store = useDesignStore();
  const { haptics } = useServices();
  const paceRef = useRef(INITIAL_PACE);
  const [tryAcquireForward] = useState(createThrottle);
  const [tryAcquireBack] = useState(createThrottle);
  const [announcement, setAnnouncement] = useState(() => createAnnouncement({ isBrief: false }));

  useEffect(() => {
    paceRef.current = recordInterruption(paceRef.current);
  }, [isPaused]);

  // Read from the store, since an event can arrive before the previous move has rendered.
  function getProgress() {
    return store.getEntry(designId).progress;
  }

  function createAnnouncement({ isBrief }) {
    return { text: formatAnnouncement(pattern.sequence, getProgress(), { isBrief }), isBrief };
  }

  function announceLine({ isBrief }) {
    setAnnouncement(createAnnouncement({ isBrief }));
  }

  function moveTo({ currentLine, completed }, { isForwardStep }) {
    const pace = isForwardStep ? recordStep(paceRef.current, performance.now()) : recordInterruption(paceRef.current);
    paceRef.current = pace;
    const secondsPerLine = getSecondsPerLine(pace) ?? getProgress().secondsPerLine;
    store.saveProgress(designId, { currentLine, completed, secondsPerLine });
    announceLine({ isBrief: isForwardStep });
    if (completed) haptics.signalCompletion();
    else haptics.signalStep();
  }

  function moveForward(throttleWindowMs) {
    if (getProgress().completed || !tryAcquireForward(performance.now(), throttleWindowMs)) return;
    moveTo(stepForward(getProgress(), pattern.lineCount), { isForwardStep: true });
  }

  function moveBack() {
    if (!tryAcquireBack(performance.now(), DOUBLE_TAP_WINDOW_MS)) return;
    moveTo(stepBack(getProgress()), { isForwardStep: false });
  }

  function suppressDoubleTap() {
    tryAcquireForward(performance.now(), DOUBLE_TAP_WINDOW_MS);
    tryAcquireBack(performance.now(), DOUBLE_TAP_WINDOW_MS);
  }

  return {
    announcement,
    announceLine,
    moveForward: () => moveForward(DOUBLE_TAP_WINDOW_MS),
    moveForwardAutomatically: () => moveForward(AUTOMATIC_STEP_WINDOW_MS),
    moveBack,
    suppressDoubleTap,
    moveToLine: (lineNumber) =>
      moveTo(jumpToLine(getProgress(), lineNumber, pattern.lineCount), { isForwardStep: false }),
  };
}
