// Mocks of expo-image and expo-image-manipulator with the behaviour of their Android and iOS sources.
import UPNG from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';

/** Every native object created, so that a test can check that each was released. */
export const nativeObjects = [];

/** The colour of every pixel that the manipulator saves. */
export const SAVED_PIXEL = [200, 100, 50, 128];

function createNativeObject(properties) {
  const nativeObject = { isReleased: false, release: () => (nativeObject.isReleased = true), ...properties };
  nativeObjects.push(nativeObject);
  return nativeObject;
}

/** Writes a mock image, whose content is the JSON of `image`, to the cache and returns its URI. */
export function writeCachedImage(relativePath, image) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(JSON.stringify(image));
  return file.uri;
}

function readImage(source) {
  return typeof source === 'string' ? JSON.parse(new File(source).textSync()) : { width: 740, height: 740 };
}

function encodePng({ width, height }) {
  const pixels = Uint8Array.from({ length: width * height * 4 }, (_, index) => SAVED_PIXEL[index % 4]);
  return Buffer.from(UPNG.encode([pixels.buffer], width, height, 0)).toString('base64');
}

function createRenderedImage(size) {
  return createNativeObject({
    async saveAsync({ format, base64 }) {
      const uri = writeCachedImage(`ImageManipulator/${nativeObjects.length}.${format}`, { ...size, format });
      return { uri, ...size, base64: base64 ? encodePng(size) : undefined };
    },
  });
}

export const Image = {
  loadAsync: jest.fn(async (source, { maxWidth, maxHeight }) => {
    const { width, height, isAnimated = false } = readImage(source);
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return createNativeObject({ width: Math.round(width * scale), height: Math.round(height * scale), isAnimated });
  }),
  clearDiskCache: jest.fn(async () => true),
  clearMemoryCache: jest.fn(async () => true),
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

export const ImageManipulator = {
  manipulate: jest.fn((source) => {
    if (source.isAnimated) throw new Error('The drawable cannot be converted to a bitmap');
    const context = createNativeObject({
      actions: [],
      crop: (rectangle) => addAction(rectangle),
      resize: (size) => addAction(size),
      async renderAsync() {
        const sourceSize = typeof source === 'string' ? readImage(source) : source;
        const { width, height } = context.actions.at(-1) ?? sourceSize;
        return createRenderedImage({ width, height });
      },
    });
    function addAction(action) {
      context.actions.push(action);
      return context;
    }
    return context;
  }),
};
