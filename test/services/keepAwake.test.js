import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from '../../src/services/keepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (methodName, libraryFunction) => {
  it('calls the library with its default tag', async () => {
    libraryFunction.mockResolvedValue();
    await createKeepAwake()[methodName]();
    expect(libraryFunction.mock.calls).toEqual([[]]);
  });

  it('resolves when the activity no longer exists', async () => {
    libraryFunction.mockRejectedValue(new Error('The current activity is no longer available'));
    await expect(createKeepAwake()[methodName]()).resolves.toBeUndefined();
  });
});
