import { screen } from '@testing-library/react-native';

import { createFakeAdsProvider } from '../../dev/fakeAdsProvider';
import { createAdsProvider } from '../../src/services/adsProvider';
import { createFakeServices } from '../fakes/services';
import { renderGuide } from '../support/guideActions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { seedSettings } from '../support/seedDesign';

function throwAdError() {
  throw new Error('No fill');
}

function BrokenBanner() {
  return throwAdError();
}

/** Returns the type and style of every host element on the screen. */
function getLayout() {
  const hostElements = screen.root.findAll((node) => typeof node.type === 'string');
  return JSON.stringify(hostElements.map(({ type, props }) => [type, props.style]));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['isReady() false', { isReady: async () => false }],
  ['a rejection', { isReady: async () => throwAdError() }],
  ['a timeout', { isReady: () => new Promise((resolve) => setTimeout(resolve, 5000, true)) }],
  ['a throw in showBanner', { showBanner: throwAdError }],
  ['a banner that cannot render', { showBanner: () => <BrokenBanner /> }],
])('leaves the layout unchanged on %s', async (_, overrides) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(createFakeServices({ ads: createAdsProvider() }));
  const layoutWithoutAds = getLayout();

  await restartApp(createFakeServices({ ads: { ...createFakeAdsProvider(), ...overrides } }));
  await advanceTime(10000);

  expect(getLayout()).toBe(layoutWithoutAds);
});

it('shows no banner in the threading guide', async () => {
  await renderGuide();

  expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
});

it('does not call the provider once ads are removed', async () => {
  const services = createFakeServices();
  const isReady = jest.spyOn(services.ads, 'isReady');
  await seedSettings(services, { adsRemoved: true });

  await renderApp(services);

  expect(isReady).not.toHaveBeenCalled();
});
