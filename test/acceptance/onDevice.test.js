import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';

it('shows a message with a settings button on New design when photo permission is denied', async () => {
  const services = createFakeServices();
  services.photos.setPermissionStatus('library', 'denied');
  await renderApp(services);

  await pressControl('New design');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
});

describe('in airplane mode', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalDescriptors = NETWORK_GLOBALS.map((name) => [name, Object.getOwnPropertyDescriptor(globalThis, name)]);
  const failRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeAll(() => {
    for (const name of NETWORK_GLOBALS)
      Object.defineProperty(globalThis, name, { value: failRequest, configurable: true });
  });

  afterAll(() => {
    for (const [name, descriptor] of originalDescriptors) {
      Object.defineProperty(globalThis, name, descriptor ?? { value: undefined });
    }
  });

  it('creates and generates a design without a request', async () => {
    const rejectOffline = () => Promise.reject(new Error('The device is offline'));
    await renderApp(
      createFakeServices({
        ads: { isReady: rejectOffline, showBanner: () => null },
        billing: { getProduct: rejectOffline, purchase: rejectOffline, restore: rejectOffline },
      }),
    );

    await pressControl('New design');
    await pressControl('Choose from library');
    await pressControl('Next');
    await typeText('Max lines', '500');
    await pressControl('Generate');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Start threading' })).toBeEnabled();
    expect(failRequest).not.toHaveBeenCalled();
  });
});
