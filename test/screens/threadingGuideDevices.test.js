import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createFakeSpeech } from '../fakes/speech';
import { emitAppStateEvent } from '../support/appState';
import { getInstructionText, pressVolumeKey, renderGuide, tapGuide } from '../support/guideActions';
import { pressControl } from '../support/renderApp';

const RESUME_TEXT = 'Line 10. From nail 133 to nail 170';

describe('the voice', () => {
  it('says the whole line on opening, then only each nail', async () => {
    const { speech } = await renderGuide();
    await tapGuide();
    await tapGuide();
    expect(speech.getSpokenTexts()).toEqual([RESUME_TEXT, '7', '44']);
  });

  it('says the whole line after Back', async () => {
    const { speech } = await renderGuide();
    await pressControl('Back');
    expect(speech.getSpokenTexts().at(-1)).toBe('Line 9. From nail 96 to nail 133');
  });

  it('says the whole line on returning to the foreground', async () => {
    const { speech } = await renderGuide();
    await tapGuide();
    await emitAppStateEvent('change', 'background');
    await emitAppStateEvent('change', 'active');
    expect(speech.getSpokenTexts()).toEqual([RESUME_TEXT, '7', 'Line 11. From nail 170 to nail 7']);
  });

  it('repeats the nail without moving', async () => {
    const { speech } = await renderGuide();
    await tapGuide();
    await pressControl('Repeat');
    expect(speech.getSpokenTexts()).toEqual([RESUME_TEXT, '7', '7']);
  });

  it('uses the stored rate', async () => {
    const { speech } = await renderGuide({ settings: { speechRate: 1.5 } });
    expect(speech.utterances).toEqual([{ text: RESUME_TEXT, rate: 1.5 }]);
  });

  it('stops at once when it is turned off', async () => {
    const { speech } = await renderGuide({ speech: createFakeSpeech({ isManual: true }) });
    await pressControl('Voice on');
    expect(speech.isSpeaking()).toBe(false);
  });

  it('leaves a step to the screen reader while it is off', async () => {
    const { speech } = await renderGuide({ settings: { voiceEnabled: false } });
    await tapGuide();
    expect(speech.utterances).toEqual([]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('7');
  });

  it('reports a missing speech engine until it is turned off', async () => {
    await renderGuide({ speech: createFakeSpeech({ isAvailable: false }) });
    expect(screen.getByText(/^No voice on this phone/)).toBeOnTheScreen();
    await pressControl('Voice on');
    expect(screen.queryByText(/^No voice on this phone/)).toBeNull();
  });

  it('reports a failed utterance until one succeeds', async () => {
    const { speech } = await renderGuide({ speech: createFakeSpeech({ isManual: true }) });
    await act(async () => speech.endUtterance('failed'));
    expect(screen.getByText(/^The voice stopped/)).toBeOnTheScreen();
    await pressControl('Repeat');
    await act(async () => speech.endUtterance('done'));
    expect(screen.queryByText(/^The voice stopped/)).toBeNull();
  });

  it('does not report an utterance that a step interrupted', async () => {
    await renderGuide({ speech: createFakeSpeech({ isManual: true }) });
    await tapGuide();
    expect(screen.queryByText(/^The voice stopped/)).toBeNull();
  });
});

describe('the volume keys', () => {
  it('step once a press', async () => {
    const services = await renderGuide();
    await pressVolumeKey(services);
    await pressVolumeKey(services);
    expect(getInstructionText()).toBe('Line 12: nail 7 → nail 44');
  });

  it('are released while a sheet is open', async () => {
    const { volumeKeys } = await renderGuide();
    await pressControl('Guide options');
    expect(volumeKeys.isCapturing()).toBe(false);
    await pressControl('Close');
    expect(volumeKeys.isCapturing()).toBe(true);
  });

  it('stay released after their switch is turned off', async () => {
    const { volumeKeys } = await renderGuide();
    await tapGuide();
    await pressControl('Guide options');
    await pressControl('Volume buttons step forward', 'switch');
    await pressControl('Close');
    expect(volumeKeys.isCapturing()).toBe(false);
    expect(screen.getByText('Tap anywhere for the next line')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('are released under the notification shade', async () => {
      const { volumeKeys } = await renderGuide();
      await emitAppStateEvent('blur');
      expect(volumeKeys.isCapturing()).toBe(false);
      await emitAppStateEvent('focus');
      expect(volumeKeys.isCapturing()).toBe(true);
    });
  }
});

describe('the keys, screen, audio session and voice', () => {
  const renderSpeakingGuide = () => renderGuide({ speech: createFakeSpeech({ isManual: true }) });
  const ALL_HELD = { keys: true, screen: true, audioSession: true, voice: true };
  const ALL_RELEASED = { keys: false, screen: false, audioSession: false, voice: false };

  function getHeldResources({ volumeKeys, keepAwake, speech }) {
    return {
      keys: volumeKeys.isCapturing(),
      screen: keepAwake.isActive(),
      audioSession: volumeKeys.isAudioSessionActive(),
      voice: speech.isSpeaking(),
    };
  }

  it('are released on leaving the guide', async () => {
    const services = await renderSpeakingGuide();
    expect(getHeldResources(services)).toEqual(ALL_HELD);
    await pressControl('Go back');
    expect(getHeldResources(services)).toEqual(ALL_RELEASED);
  });

  it.each(['background', 'inactive'])('are released while the app state is %s', async (state) => {
    const services = await renderSpeakingGuide();
    await emitAppStateEvent('change', state);
    expect(getHeldResources(services)).toEqual(ALL_RELEASED);
    await emitAppStateEvent('change', 'active');
    expect(getHeldResources(services)).toEqual(ALL_HELD);
  });
});
