import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAdsProvider } from './adsProvider';
import { createBilling } from './billing';
import { createFiles } from './files';
import { createGeneratorWorker } from './generatorWorker';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createPhotos } from './photos';
import { createPrinting } from './printing';
import { createSpeech } from './speech';
import { createVolumeKeys } from './volumeKeys';

/** Returns the adapter of every device capability. Creating one calls no native code. */
export function createDeviceServices() {
  const files = createFiles();
  return {
    keyValueStore: AsyncStorage,
    createId: randomUUID,
    files,
    photos: createPhotos(files),
    generator: createGeneratorWorker(),
    printing: createPrinting(),
    speech: createSpeech(),
    volumeKeys: createVolumeKeys(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    ads: createAdsProvider(),
    billing: createBilling(),
  };
}
