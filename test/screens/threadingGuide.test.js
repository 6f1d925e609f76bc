import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';

import { GuidePreview } from '../../src/components/guide/GuidePreview';
import { enterGuide, getInstructionText, readStoredProgress, renderGuide, tapGuide } from '../support/guideActions';
import { advanceTime, pressControl } from '../support/renderApp';
import { findRedrawnLayers } from '../support/svgLayers';

function layOutPreview(height) {
  const [space] = screen.UNSAFE_getByType(GuidePreview).findAll((node) => node.props.onLayout);
  fireEvent(space, 'layout', { nativeEvent: { layout: { width: 358, height } } });
}

describe('the first use', () => {
  const FIRST_USE = { progress: null, settings: { hasSeenThreadingHelp: false } };

  it('explains how to thread', async () => {
    await renderGuide(FIRST_USE);
    expect(screen.getByText('Wrap the same way every time')).toBeOnTheScreen();
  });

  it('starts with tying the thread on', async () => {
    const { speech } = await renderGuide(FIRST_USE);
    await pressControl('Got it');
    expect(getInstructionText()).toBe('Tie the thread to nail 0');
    expect(speech.getSpokenTexts()).toEqual(['Tie the thread to nail 0']);
  });

  it('disables Back on the start step', async () => {
    await renderGuide({ progress: null });
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });

  it('does not explain again', async () => {
    await renderGuide(FIRST_USE);
    await pressControl('Got it');
    await pressControl('Go back');
    await enterGuide();
    expect(screen.queryByText('Wrap the same way every time')).toBeNull();
  });
});

it('keeps the explanation in the options', async () => {
  await renderGuide();
  await pressControl('Guide options');
  await pressControl('How to thread');
  expect(screen.getByText('Mend a break')).toBeOnTheScreen();
});

describe('a line', () => {
  it('shows its nails, the next three and the progress', async () => {
    await renderGuide();
    expect(getInstructionText()).toBe('Line 10: nail 133 → nail 170');
    expect(screen.getByRole('button', { name: 'Next line' })).toHaveTextContent('170');
    expect(screen.getByText('then 7 · 44 · 81')).toBeOnTheScreen();
    expect(screen.getByText('10 of 600')).toBeOnTheScreen();
  });

  it('says where the thread hangs until the first step', async () => {
    await renderGuide();
    expect(screen.getByText('Thread hangs from nail 133')).toBeOnTheScreen();
    await tapGuide();
    expect(screen.queryByText(/Thread hangs/)).toBeNull();
  });

  it('hides the preview when there is no room for it', async () => {
    await renderGuide();
    layOutPreview(300);
    expect(screen.getByLabelText('Board preview')).toBeOnTheScreen();
    layOutPreview(40);
    expect(screen.queryByLabelText('Board preview')).toBeNull();
  });
});

describe('stepping', () => {
  it('moves forward on a tap anywhere', async () => {
    await renderGuide();
    fireEvent.press(screen.getByText('10 of 600'));
    await advanceTime();
    expect(getInstructionText()).toBe('Line 11: nail 170 → nail 7');
  });

  it("moves forward on the screen reader's button", async () => {
    await renderGuide();
    await pressControl('Next line');
    expect(getInstructionText()).toBe('Line 11: nail 170 → nail 7');
  });

  it.each([
    [249, 'Line 11: nail 170 → nail 7'],
    [250, 'Line 12: nail 7 → nail 44'],
  ])('after two taps %i ms apart shows "%s"', async (delayMs, expected) => {
    await renderGuide();
    await tapGuide(delayMs);
    await tapGuide();
    expect(getInstructionText()).toBe(expected);
  });

  it('moves back one line on a double tap of Back', async () => {
    await renderGuide();
    await pressControl('Back');
    await pressControl('Back');
    expect(getInstructionText()).toBe('Line 9: nail 96 → nail 133');
  });

  it('ignores the second tap of a double tap that closed a sheet', async () => {
    await renderGuide();
    await pressControl('Guide options');
    await pressControl('Close');
    await tapGuide();
    expect(getInstructionText()).toBe('Line 10: nail 133 → nail 170');
  });

  it('gives one haptic signal a step', async () => {
    const { haptics } = await renderGuide();
    await tapGuide(0);
    await tapGuide(0);
    expect(haptics.signals).toEqual(['step']);
  });

  it('redraws only the top layer of the preview', async () => {
    await renderGuide({ design: { maxLines: 6000 }, progress: { currentLine: 5910 } });
    layOutPreview(300);
    expect(await findRedrawnLayers(tapGuide)).toEqual(['top-layer']);
  });
});

describe('saving', () => {
  it('stores every move', async () => {
    const services = await renderGuide();
    await tapGuide();
    expect(readStoredProgress(services).currentLine).toBe(11);
    await pressControl('Back');
    expect(readStoredProgress(services).currentLine).toBe(10);
  });

  async function failTwoSteps() {
    const services = await renderGuide();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
    await tapGuide();
    await tapGuide();
    return { services, setItem };
  }

  it('shows a failed write and keeps stepping', async () => {
    await failTwoSteps();
    expect(screen.getByText(/isn’t saved yet/)).toBeOnTheScreen();
    expect(getInstructionText()).toBe('Line 12: nail 7 → nail 44');
  });

  it('stores the latest line and clears the notice when a retry succeeds', async () => {
    const { services, setItem } = await failTwoSteps();
    setItem.mockRestore();
    await advanceTime(2000);
    expect(readStoredProgress(services).currentLine).toBe(12);
    expect(screen.queryByText(/isn’t saved yet/)).toBeNull();
  });
});

describe('time left', () => {
  it('assumes 8 s a line without a pace', async () => {
    await renderGuide();
    expect(screen.getByText('About 1.5 h left')).toBeOnTheScreen();
  });

  it('keeps the stored pace until there is a new one', async () => {
    await renderGuide({ progress: { currentLine: 10, secondsPerLine: 3 } });
    await tapGuide();
    expect(screen.getByText('About 30 min left')).toBeOnTheScreen();
  });

  it("follows and stores the user's pace", async () => {
    const services = await renderGuide();
    for (let index = 0; index < 11; index++) await tapGuide(2000);
    expect(screen.getByText('About 20 min left')).toBeOnTheScreen();
    expect(readStoredProgress(services).secondsPerLine).toBe(2);
  });

  it('excludes the time spent in a sheet from the pace', async () => {
    const services = await renderGuide();
    for (let index = 0; index < 11; index++) await tapGuide(2000);
    await pressControl('Guide options');
    await advanceTime(30000);
    await pressControl('Close');
    await advanceTime(1000);
    await tapGuide();
    expect(readStoredProgress(services)).toMatchObject({ currentLine: 22, secondsPerLine: 2 });
  });
});

it("closes a sheet on the system's back request and stays in the guide", async () => {
  await renderGuide();
  await pressControl('Guide options');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime();
  expect(screen.queryByText('Voice speed', { includeHiddenElements: true })).toBeNull();
  expect(getInstructionText()).toBe('Line 10: nail 133 → nail 170');
});

it("leaves the guide on the system's back button without moving", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderGuide();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(screen.getByRole('button', { name: 'Resume · line 10 of 600' })).toBeOnTheScreen();
});
