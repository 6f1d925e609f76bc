import { screen } from '@testing-library/react-native';

import { enterGuide, getInstructionText, readStoredProgress, renderGuide, tapGuide } from '../support/guideActions';
import { pressControl } from '../support/renderApp';
import { createTestPattern } from '../support/seedDesign';

describe('completion', () => {
  async function completeDesign() {
    const services = await renderGuide({ design: { pattern: createTestPattern({ lineCount: 10 }) } });
    await tapGuide();
    return services;
  }

  it('shows the board, its totals and how to tie off', async () => {
    await completeDesign();
    expect(screen.getByLabelText('Board preview')).toBeOnTheScreen();
    expect(screen.getByText('812.4 m')).toBeOnTheScreen();
    expect(screen.getByText('Tie off at nail 170')).toBeOnTheScreen();
  });

  it('is stored', async () => {
    const services = await completeDesign();
    expect(readStoredProgress(services)).toMatchObject({ currentLine: 10, completed: true });
  });

  it('is spoken', async () => {
    const services = await completeDesign();
    expect(services.speech.getSpokenTexts().at(-1)).toBe('Finished. Tie off at nail 170');
  });

  it('has its own haptic', async () => {
    const services = await completeDesign();
    expect(services.haptics.signals).toEqual(['completion']);
  });

  it('releases the volume keys and the screen', async () => {
    const { volumeKeys, keepAwake } = await completeDesign();
    expect(volumeKeys.isCapturing()).toBe(false);
    expect(keepAwake.isActive()).toBe(false);
  });

  it('can be undone after leaving the guide', async () => {
    const services = await completeDesign();
    await pressControl('Done');
    await enterGuide();
    await pressControl('Step back');
    expect(getInstructionText()).toBe('Line 10: nail 133 → nail 170');
    expect(readStoredProgress(services)).toMatchObject({ currentLine: 10, completed: false });
  });

  it('stays when starting again is cancelled', async () => {
    const services = await completeDesign();
    await pressControl('Thread it again');
    await pressControl('Cancel');
    expect(readStoredProgress(services).completed).toBe(true);
  });

  it('returns to the start step when starting again is confirmed', async () => {
    await completeDesign();
    await pressControl('Thread it again');
    await pressControl('Start again');
    expect(getInstructionText()).toBe('Tie the thread to nail 0');
  });
});
