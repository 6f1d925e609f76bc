import { act, screen } from '@testing-library/react-native';

import { createFakeSpeech } from '../fakes/speech';
import { emitAppStateEvent } from '../support/appState';
import { getInstructionText, readStoredProgress, renderGuide, tapGuide } from '../support/guideActions';
import { advanceTime, pressControl } from '../support/renderApp';
import { createTestPattern, readStoredRecord } from '../support/seedDesign';

async function startHandsFree(options) {
  const services = await renderGuide(options);
  await pressControl('Hands-free');
  return services;
}

function getLineNumber() {
  return Number(getInstructionText().match(/\d+/)[0]);
}

it('steps every 8 s by default', async () => {
  await startHandsFree();
  await advanceTime(7999);
  expect(getLineNumber()).toBe(10);
  await advanceTime(1);
  expect(getLineNumber()).toBe(11);
  await advanceTime(8000);
  expect(getLineNumber()).toBe(12);
});

it('waits for the speech to end', async () => {
  const { speech } = await startHandsFree({ speech: createFakeSpeech({ isManual: true }) });
  await advanceTime(12000);
  expect(getLineNumber()).toBe(10);
  await act(async () => speech.endUtterance());
  expect(getLineNumber()).toBe(11);
});

it.each([
  ['the voice off', () => ({ settings: { voiceEnabled: false } })],
  ['no speech engine', () => ({ speech: createFakeSpeech({ isAvailable: false }) })],
])('steps with %s', async (_, createOptions) => {
  await startHandsFree(createOptions());
  await advanceTime(8000);
  expect(getLineNumber()).toBe(11);
});

it.each([
  ['a tap', () => tapGuide(0), 11],
  ['Repeat', () => pressControl('Repeat'), 10],
])('gives a full interval after %s', async (_, action, expectedLine) => {
  await startHandsFree();
  await advanceTime(7000);
  await action();
  await advanceTime(7999);
  expect(getLineNumber()).toBe(expectedLine);
  await advanceTime(1);
  expect(getLineNumber()).toBe(expectedLine + 1);
});

it('ignores a tap that comes just after its own step', async () => {
  await startHandsFree();
  await advanceTime(8000);
  await advanceTime(900);
  await tapGuide();
  expect(getLineNumber()).toBe(11);
});

it('applies a new interval while running', async () => {
  await startHandsFree();
  await pressControl('Less time for each line');
  await advanceTime(7000);
  expect(getLineNumber()).toBe(11);
});

it('stores a new interval', async () => {
  const services = await startHandsFree();
  await pressControl('Less time for each line');
  expect(readStoredRecord(services, 'settings').handsFreeSeconds).toBe(7);
});

it.each([
  [2, 'Less time for each line'],
  [30, 'More time for each line'],
])('at %i s disables "%s"', async (handsFreeSeconds, name) => {
  await startHandsFree({ settings: { handsFreeSeconds } });
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

async function openAndCloseSheet() {
  await pressControl('Guide options');
  await pressControl('Close');
}

async function leaveAndReturnToForeground() {
  await emitAppStateEvent('change', 'background');
  await emitAppStateEvent('change', 'active');
}

it.each([
  ['Pause', () => pressControl('Pause'), 10],
  ['Back', () => pressControl('Back'), 9],
  ['a sheet', openAndCloseSheet, 10],
  ['the background', leaveAndReturnToForeground, 10],
])('stays paused after %s', async (_, action, expectedLine) => {
  await startHandsFree();
  await action();
  await advanceTime(20000);
  expect(getLineNumber()).toBe(expectedLine);
  expect(screen.getByRole('button', { name: 'Hands-free' })).toBeOnTheScreen();
});

it('pauses on a line that the voice failed to say', async () => {
  const { speech } = await startHandsFree({ speech: createFakeSpeech({ isManual: true }) });
  await advanceTime(12000);
  await act(async () => speech.endUtterance('failed'));
  await advanceTime(20000);
  expect(getLineNumber()).toBe(10);
});

it('completes the design after the last line', async () => {
  const services = await startHandsFree({ design: { pattern: createTestPattern({ lineCount: 10 }) } });
  await advanceTime(8000);
  expect(readStoredProgress(services).completed).toBe(true);
});
