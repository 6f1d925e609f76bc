import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { createVolumeKeys } from '../../src/services/volumeKeys';
import { createVolumeManagerMock } from './volumeManagerMock';

let mockVolumeManager;
jest.mock('react-native-volume-manager', () => ({
  get VolumeManager() {
    return mockVolumeManager;
  },
}));

const UP = 1;
const DOWN = -1;
const MAX_LEVEL = Platform.select({ android: 15, ios: 16 });
const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

function createAdapter(options = { level: 7 }) {
  const { volumeManager, device } = createVolumeManagerMock(options);
  mockVolumeManager = volumeManager;
  return { device, volumeKeys: createVolumeKeys(), onPress: jest.fn() };
}

async function createCapturingAdapter(options) {
  const adapter = createAdapter(options);
  adapter.volumeKeys.startCapture(adapter.onPress);
  await advanceTime();
  return adapter;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([0, 1, 7, MAX_LEVEL])('from volume level %i', (level) => {
  it('reports no press when the capture starts', async () => {
    const { onPress } = await createCapturingAdapter({ level });
    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([UP, DOWN])('reports each of 20 presses in direction %i once', async (direction) => {
    const { device, onPress } = await createCapturingAdapter({ level });
    for (let index = 0; index < 20; index++) {
      await device.pressKey(direction);
      await advanceTime();
    }
    expect(onPress).toHaveBeenCalledTimes(20);
  });

  it('restores the volume when the capture stops', async () => {
    const { device, volumeKeys } = await createCapturingAdapter({ level });
    await device.pressKey(UP);
    await volumeKeys.stopCapture();
    expect(device.state.level).toBe(level);
  });
});

it.each([30, 450, 3000])('reports a key held for %i ms once', async (durationMs) => {
  const { device, onPress } = await createCapturingAdapter();
  await device.pressKey(DOWN, durationMs);
  await advanceTime();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('returns the volume to its level after a press', async () => {
  const { device } = await createCapturingAdapter({ level: 7 });
  await device.pressKey(UP);
  await advanceTime();
  expect(device.state.level).toBe(7);
});

it('ignores changes of other audio streams', async () => {
  const { device, onPress } = await createCapturingAdapter();
  device.emitEvent({ type: 'ring', volume: 0.55 });
  expect(onPress).not.toHaveBeenCalled();
});

describe('when headphones with another volume are connected', () => {
  async function connectHeadphones() {
    const adapter = await createCapturingAdapter({ level: 7 });
    adapter.device.setLevel(MAX_LEVEL);
    await advanceTime();
    return adapter;
  }

  it('reports only the presses that follow', async () => {
    const { device, onPress } = await connectHeadphones();
    await device.pressKey(UP);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("restores the headphones' volume when the capture stops", async () => {
    const { device, volumeKeys } = await connectHeadphones();
    await volumeKeys.stopCapture();
    expect(device.state.level).toBe(MAX_LEVEL);
  });
});

it("hides the system's volume display only during the capture", async () => {
  const { device, volumeKeys } = await createCapturingAdapter();
  expect(device.state.isUiVisible).toBe(false);
  await volumeKeys.stopCapture();
  expect(device.state.isUiVisible).toBe(true);
});

it('lets a key change the volume after the capture stops', async () => {
  const { device, volumeKeys, onPress } = await createCapturingAdapter({ level: 7 });
  await volumeKeys.stopCapture();
  await device.pressKey(UP);
  expect(onPress).not.toHaveBeenCalled();
  expect(device.state.level).toBe(8);
});

it('captures again after a capture failed to start', async () => {
  const { device, volumeKeys, onPress } = createAdapter();
  jest.spyOn(mockVolumeManager, 'setActive').mockRejectedValueOnce(new Error('setActive failed'));
  await expect(volumeKeys.startCapture(onPress)).rejects.toThrow('setActive failed');
  volumeKeys.startCapture(onPress);
  await advanceTime();
  await device.pressKey(UP);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('leaves no listener and the same volume after any overlap of starts and stops', async () => {
  const transitions = fc.array(fc.record({ isStart: fc.boolean(), delayMs: fc.nat(400) }));
  await fc.assert(
    fc.asyncProperty(fc.nat(MAX_LEVEL), transitions, async (level, steps) => {
      const { device, volumeKeys, onPress } = createAdapter({ level });
      for (const { isStart, delayMs } of [...steps, { isStart: false, delayMs: 1000 }]) {
        if (isStart) volumeKeys.startCapture(onPress);
        else volumeKeys.stopCapture();
        await advanceTime(delayMs);
      }
      expect(onPress).not.toHaveBeenCalled();
      expect(device.listeners.size).toBe(0);
      expect(device.state).toMatchObject({ level, isUiVisible: true });
    }),
    { seed: 1 },
  );
});

it('counts any series of presses exactly and restores the volume, on any volume scale', async () => {
  const presses = fc.array(
    fc.record({ direction: fc.constantFrom(UP, DOWN), durationMs: fc.integer({ min: 20, max: 1500 }) }),
  );
  const levelCounts = fc.constantFrom(15, 16, 22, 25, 30, 150);
  await fc.assert(
    fc.asyncProperty(levelCounts, fc.nat(100), presses, async (androidLevelCount, percent, series) => {
      const level = Math.round((Platform.select({ android: androidLevelCount, ios: 16 }) * percent) / 100);
      const { device, volumeKeys, onPress } = await createCapturingAdapter({ level, androidLevelCount });
      for (const { direction, durationMs } of series) {
        await device.pressKey(direction, durationMs);
        await advanceTime(650);
      }
      await volumeKeys.stopCapture();
      expect(onPress).toHaveBeenCalledTimes(series.length);
      expect(device.state.level).toBe(level);
    }),
    { seed: 1 },
  );
});

it('activates the audio category that the silent switch does not mute', async () => {
  const { device, volumeKeys } = createAdapter();
  await volumeKeys.activateAudioSession();
  expect(device.state).toMatchObject({ category: 'Playback', isSessionActive: true });
});

it('lets other apps keep playing audio', async () => {
  const { device, volumeKeys } = createAdapter();
  await volumeKeys.activateAudioSession();
  expect(device.state.isMixing).toBe(true);
});

it('resets the audio category to Ambient', async () => {
  const { device, volumeKeys } = createAdapter();
  await volumeKeys.activateAudioSession();
  await volumeKeys.resetAudioSession();
  expect(device.state.category).toBe('Ambient');
});
