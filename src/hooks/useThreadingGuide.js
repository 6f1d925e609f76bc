import { useState } from 'react';

import { useDesign } from './useDesign';
import { useGuideSteps } from './useGuideSteps';
import { useGuideVoice } from './useGuideVoice';
import { useHandsFreeTimer } from './useHandsFreeTimer';
import { useIsScreenActive } from './useIsScreenActive';
import { useScreenAwake } from './useScreenAwake';
import { useSettings } from './useSettings';
import { useVolumeKeys } from './useVolumeKeys';

/** The state and actions of the threading guide. `sheetName` is 'help', 'options', 'search' or null. */
export function useThreadingGuide(designId) {
  const { design, pattern, progress, isProgressUnsaved } = useDesign(designId);
  const { settings, updateSettings } = useSettings();
  const isActive = useIsScreenActive();
  const [wasActive, setWasActive] = useState(isActive);
  const [sheetName, setSheetName] = useState(settings.hasSeenThreadingHelp || progress.completed ? null : 'help');
  const [isHandsFree, setIsHandsFree] = useState(false);
  const isPaused = !isActive || sheetName !== null || progress.completed;

  const steps = useGuideSteps({ designId, pattern, isPaused });
  const { announcement } = steps;
  const voice = useGuideVoice({
    announcement,
    // The voice stays on under the options sheet, where it demonstrates a new rate.
    isEnabled: isActive && sheetName !== 'help',
    onFailure: () => setIsHandsFree(false),
  });
  useHandsFreeTimer({
    isRunning: isHandsFree,
    seconds: settings.handsFreeSeconds,
    announcement,
    isSpeaking: voice.isSpeaking,
    onStep: steps.moveForwardAutomatically,
  });
  useVolumeKeys({ isEnabled: settings.volumeKeysEnabled && !isPaused, onPress: steps.moveForward });
  useScreenAwake(isActive && !progress.completed);

  if (isHandsFree && isPaused) setIsHandsFree(false);
  if (wasActive !== isActive) {
    setWasActive(isActive);
    if (isActive) steps.announceLine({ isBrief: false });
  }

  function repeatAnnouncement() {
    steps.announceLine(announcement);
  }

  function moveBack() {
    setIsHandsFree(false);
    steps.moveBack();
  }

  function toggleHandsFree() {
    setIsHandsFree(!isHandsFree);
    if (!isHandsFree) repeatAnnouncement();
  }

  function closeSheet() {
    setSheetName(null);
    // The second tap of a double tap lands on the guide below the sheet.
    steps.suppressDoubleTap();
    if (sheetName === 'help') updateSettings({ hasSeenThreadingHelp: true });
  }

  function moveToLine(lineNumber) {
    closeSheet();
    steps.moveToLine(lineNumber);
  }

  return {
    design,
    pattern,
    progress,
    isProgressUnsaved,
    announcement,
    voiceError: voice.errorType,
    isHandsFree,
    sheetName,
    moveForward: steps.moveForward,
    moveBack,
    moveToLine,
    repeatAnnouncement,
    toggleHandsFree,
    openSheet: setSheetName,
    closeSheet,
  };
}
