import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { mockAppState } from './appState';
import { advanceTime, openDesign, pressControl, renderApp } from './renderApp';
import { readStoredRecord, seedDesign, seedSettings } from './seedDesign';

const INSTRUCTION_PATTERN = /^(Line \d+:|Tie the thread)/;

export async function enterGuide() {
  await pressControl(/^(Start threading|Resume|Finished)/);
}

/**
 * Opens the guide of a 600-line design on line 10 (nail 133 to nail 170), with the help already seen.
 * `design` holds options of seedDesign; other options replace services. Resolves to the services.
 */
export async function renderGuide({ progress = { currentLine: 10 }, design, settings, ...serviceOverrides } = {}) {
  mockAppState();
  const services = createFakeServices(serviceOverrides);
  await seedDesign(services, { id: 'portrait', maxLines: 600, progress, ...design });
  await seedSettings(services, { hasSeenThreadingHelp: true, ...settings });
  await renderApp(services);
  await openDesign();
  await enterGuide();
  return services;
}

export function getInstructionText() {
  return screen.getByText(INSTRUCTION_PATTERN).props.children;
}

export function readStoredProgress(services) {
  return readStoredRecord(services, 'progress:portrait');
}

/** Taps a part of the guide that is not a button, then waits `delayMs`. */
export async function tapGuide(delayMs = 250) {
  fireEvent.press(screen.getByText(INSTRUCTION_PATTERN));
  await advanceTime(delayMs);
}

export async function pressVolumeKey({ volumeKeys }) {
  await act(async () => volumeKeys.pressKey());
  await advanceTime(250);
}
