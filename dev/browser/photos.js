import { Image } from 'expo-image';

import { createPhotos } from '../../src/services/photos';

/** Adds the size limit that expo-image applies on a phone and ignores in the browser. */
async function loadAsync(source, { maxWidth, maxHeight }) {
  const image = await Image.loadAsync(source);
  const scale = Math.min(maxWidth / image.width, maxHeight / image.height);
  if (scale >= 1) return image;

  const element = Object.assign(document.createElement('img'), { src: image.uri });
  await new Promise((resolve, reject) => Object.assign(element, { onload: resolve, onerror: reject }));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(element, 0, 0, canvas.width, canvas.height);
  URL.revokeObjectURL(image.uri);

  const uri = URL.createObjectURL(await canvas.convertToBlob());
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

/** Returns the device adapter, whose picker and manipulator also run in the browser. */
export function createBrowserPhotos(files) {
  return createPhotos(files, { loadAsync });
}
