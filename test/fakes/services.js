import { randomUUID } from 'node:crypto';

import { createFakeAdsProvider } from '../../dev/fakeAdsProvider';
import { createFakeBilling } from './billing';
import { createFakeFiles } from './files';
import { createFakeGenerator } from './generator';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakePhotos } from './photos';
import { createFakePrinting } from './printing';
import { createFakeSpeech } from './speech';
import { createFakeVolumeKeys } from './volumeKeys';

/** Returns the services of a fresh install, with `overrides` applied. */
export function createFakeServices(overrides = {}) {
  const files = createFakeFiles();
  return {
    keyValueStore: createFakeKeyValueStore(),
    createId: randomUUID,
    files,
    photos: createFakePhotos(files),
    generator: createFakeGenerator(),
    printing: createFakePrinting(),
    speech: createFakeSpeech(),
    volumeKeys: createFakeVolumeKeys(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    ads: createFakeAdsProvider(),
    billing: createFakeBilling(),
    ...overrides,
  };
}
