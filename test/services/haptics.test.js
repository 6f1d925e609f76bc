import * as Haptics from 'expo-haptics';

import { createHaptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

it('signals a step with a light impact', async () => {
  await createHaptics().signalStep();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

it('signals completion with a success notification', async () => {
  await createHaptics().signalCompletion();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
