import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/deviceServices';
import { createFakeBilling } from '../test/fakes/billing';
import { createBrowserFiles } from './browser/files';
import { createBrowserGeneratorWorker } from './browser/generatorWorker';
import { createBrowserPhotos } from './browser/photos';
import { createBrowserPrinting } from './browser/printing';
import { createBrowserVolumeKeys } from './browser/volumeKeys';
import { createFakeAdsProvider } from './fakeAdsProvider';
import { createInertVolumeKeys } from './inertVolumeKeys';

async function createBrowserStandIns() {
  const files = await createBrowserFiles();
  return {
    files,
    photos: createBrowserPhotos(files),
    generator: createBrowserGeneratorWorker(),
    printing: createBrowserPrinting(),
    volumeKeys: createBrowserVolumeKeys(),
  };
}

/** Returns the device adapters, with the ads and Billing fakes and a stand-in for each missing capability. */
export async function createDevServices() {
  const services = {
    ...createDeviceServices(),
    ads: createFakeAdsProvider(),
    billing: createFakeBilling(),
    ...(Platform.OS === 'web' && (await createBrowserStandIns())),
    ...(isRunningInExpoGo() && { volumeKeys: createInertVolumeKeys() }),
  };
  // The debugger console and the end-to-end tests reach the services through these two globals.
  globalThis.services = services;
  await globalThis.prepareServices?.(services);
  return services;
}
