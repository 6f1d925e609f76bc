import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeech } from '../../src/services/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));

const VOICES = [{ identifier: 'en-gb-x-rjs-local' }];
const NORMAL_RATE = { rate: 1 };
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

// The engine's queue: speak() appends to it and stop() cancels all of it.
let queue;
const getQueuedTexts = () => queue.map(({ text }) => text);

beforeEach(() => {
  jest.useFakeTimers();
  queue = [];
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
  Speech.speak.mockImplementation((text, options) => queue.push({ text, ...options }));
  Speech.stop.mockImplementation(async () => queue.splice(0).forEach(({ onStopped }) => onStopped()));
});
afterEach(() => jest.useRealTimers());

async function startSpeaking(options = NORMAL_RATE) {
  const speech = createSpeech();
  const outcome = speech.speak('87', options);
  await flushPromises();
  return { speech, outcome };
}

it("speaks in English with the engine's default voice", async () => {
  await startSpeaking();
  expect(queue[0]).toMatchObject({ text: '87', language: 'en' });
  expect(queue[0].voice).toBeUndefined();
});

it.each([
  [0.5, { android: 0.5, ios: 0.5 }],
  [1, { android: 1, ios: 1 }],
  [2, { android: 2, ios: 1.3 }],
])('converts rate %p to %j', async (rate, expected) => {
  await startSpeaking({ rate });
  expect(queue[0].rate).toBeCloseTo(expected[Platform.OS]);
});

it.each([
  ['onDone', 'done'],
  ['onStopped', 'interrupted'],
  ['onError', 'failed'],
])('resolves %s as "%s"', async (callbackName, expected) => {
  const { outcome } = await startSpeaking();
  queue[0][callbackName]();
  await expect(outcome).resolves.toBe(expected);
});

it('fails an utterance whose end is never reported', async () => {
  const { outcome } = await startSpeaking();
  await jest.advanceTimersByTimeAsync(20000);
  await expect(outcome).resolves.toBe('failed');
});

it('fails an utterance when the engine rejects', async () => {
  Speech.stop.mockRejectedValue(new Error('stop failed'));
  const { outcome } = await startSpeaking();
  await expect(outcome).resolves.toBe('failed');
});

it('interrupts the previous utterance', async () => {
  const { speech, outcome } = await startSpeaking();
  speech.speak('23', NORMAL_RATE);
  await flushPromises();
  expect(getQueuedTexts()).toEqual(['23']);
  await expect(outcome).resolves.toBe('interrupted');
});

it('speaks only the last text requested while the engine starts', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 2000, VOICES)));
  const { speech } = await startSpeaking();
  speech.speak('23', NORMAL_RATE);
  await jest.advanceTimersByTimeAsync(2000);
  expect(getQueuedTexts()).toEqual(['23']);
});

it('speaks only the last text requested while the engine stops', async () => {
  Speech.stop.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 50)));
  const { speech } = await startSpeaking();
  speech.speak('23', NORMAL_RATE);
  await jest.advanceTimersByTimeAsync(50);
  expect(getQueuedTexts()).toEqual(['23']);
});

it('stops the active utterance', async () => {
  const { speech } = await startSpeaking();
  await speech.stop();
  expect(queue).toEqual([]);
});

it('drops an utterance that is stopped before it starts', async () => {
  const speech = createSpeech();
  speech.speak('87', NORMAL_RATE);
  speech.stop();
  await flushPromises();
  expect(queue).toEqual([]);
});

it.each([
  ['lists a voice', async () => VOICES, true],
  ['lists no voice', async () => [], false],
  ['cannot list its voices', () => Promise.reject(new Error('Unable to get voices')), true],
])('reports the availability of an engine that %s', async (_, listVoices, expected) => {
  Speech.getAvailableVoicesAsync.mockImplementation(listVoices);
  await expect(createSpeech().checkAvailability()).resolves.toBe(expected);
});
