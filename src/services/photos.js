import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Linking } from 'react-native';

import { getCropRectangle } from '../board/crop';
import { IMAGE_SIZE } from '../generator/luminance';
import { getPendingPhoto, getPermissionStatus, pickPhoto, requestPermission } from './photosPicker';
import { decodePng, getResizeSteps } from './photosPixels';

const SAMPLE_PHOTO = require('../../assets/sample-photo.jpg');

const MAX_PICKED_PIXEL_COUNT = 250e6;
const MAX_STORED_PIXEL_COUNT = 2048 * 2048;
/** The texture size that every supported GPU can display. */
const MAX_STORED_SIDE_PX = 4096;

/** Android's encoder leaves a truncated file and reports success when the disk fills, so space is checked first. */
const MIN_AVAILABLE_BYTES = 20e6;

/** WebP keeps the transparency that JPEG would flatten. Encoding from pixels drops all EXIF data. */
const STORED_PHOTO_OPTIONS = { format: SaveFormat.WEBP, compress: 0.92 };
const STORED_PHOTO_NAME = 'photo.webp';

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function createPhotoError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Returns the long side to decode a photo at. The limit is on area, so that a panorama keeps a usable height. */
function getStoredLongSide({ width, height }) {
  // For a file that is not an image the picker reports 0 on iOS and -1 on Android.
  if (!(width > 0 && height > 0)) {
    throw createPhotoError('ERR_PHOTO_UNREADABLE', `width and height must be positive, received ${width} x ${height}`);
  }
  if (width * height > MAX_PICKED_PIXEL_COUNT) {
    throw createPhotoError('ERR_PHOTO_TOO_LARGE', `${width} x ${height} exceeds ${MAX_PICKED_PIXEL_COUNT} pixels`);
  }
  const scale = Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
  return Math.min(Math.floor(Math.max(width, height) * scale), MAX_STORED_SIDE_PX);
}

/** Renders `context` to a file in the cache and releases its native bitmaps. */
async function saveContext(context, saveOptions) {
  let image;
  try {
    image = await context.renderAsync();
    return await image.saveAsync(saveOptions);
  } finally {
    image?.release();
    context.release();
  }
}

/** Returns the photo adapter. `imageLoader.loadAsync` decodes an image upright and within a size limit. */
export function createPhotos(files, imageLoader = Image) {
  let lastCropRead = null;

  async function assertSpaceAvailable() {
    const availableBytes = await files.getAvailableBytes();
    if (availableBytes < MIN_AVAILABLE_BYTES) {
      throw createPhotoError('ENOSPC', `ENOSPC: ${availableBytes} bytes available, ${MIN_AVAILABLE_BYTES} required`);
    }
  }

  async function encodeImage(source, longSidePx) {
    const image = await imageLoader.loadAsync(source, { maxWidth: longSidePx, maxHeight: longSidePx });
    try {
      // Android's manipulator rejects an animated image object, but reads the first frame from its file.
      return await saveContext(ImageManipulator.manipulate(image.isAnimated ? source : image), STORED_PHOTO_OPTIONS);
    } finally {
      image.release();
    }
  }

  async function storeImage(source, longSidePx, getDirectory) {
    await assertSpaceAvailable();
    const { uri, width, height } = await encodeImage(source, longSidePx);
    const designId = randomUUID();
    const sourceImagePath = `${getDirectory(designId)}/${STORED_PHOTO_NAME}`;
    try {
      await files.moveCachedFile(uri, sourceImagePath);
    } catch (error) {
      await files.deleteDirectory(getDirectory(designId));
      throw error;
    }
    return { designId, sourceImagePath, sourceImageSize: { width, height } };
  }

  async function decodeCrop(sourceImagePath, rectangle) {
    const context = ImageManipulator.manipulate(files.getUri(sourceImagePath)).crop(rectangle);
    for (const sidePx of getResizeSteps(rectangle.width, IMAGE_SIZE)) {
      context.resize({ width: sidePx, height: sidePx });
    }
    const { uri, base64 } = await saveContext(context, { format: SaveFormat.PNG, base64: true });
    await files.deleteCachedFile(uri);
    return decodePng(base64);
  }

  /**
   * Deletes every copy of a photo that the picker, the manipulator and expo-image keep. Does not reject on a failed
   * deletion, because the next import or start-up repeats it.
   */
  async function clearCache() {
    lastCropRead = null;
    await Promise.allSettled([
      ...CACHE_DIRECTORY_NAMES.map((name) => files.deleteCacheDirectory(name)),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  }

  return {
    getPermissionStatus,
    requestPermission,
    getPendingPhoto,
    clearCache,
    openSystemSettings: () => Linking.openSettings(),

    async pickPhoto(source) {
      await assertSpaceAvailable();
      return pickPhoto(source);
    },

    /**
     * Stores an upright, size-limited copy of `pickedPhoto` below `getDirectory(designId)` for a new `designId`, and
     * returns `{ designId, sourceImagePath, sourceImageSize }`. The cached original, which holds the location, is
     * deleted whether or not the import succeeds.
     */
    async importPhoto(pickedPhoto, getDirectory) {
      try {
        return await storeImage(pickedPhoto.uri, getStoredLongSide(pickedPhoto), getDirectory);
      } finally {
        await clearCache();
      }
    },

    importSamplePhoto(getDirectory) {
      return storeImage(SAMPLE_PHOTO, MAX_STORED_SIDE_PX, getDirectory);
    },

    /** Returns the crop as 500 x 500 RGBA. A repeated call returns the same array, so callers must not modify it. */
    async readCropPixels({ sourceImagePath, sourceImageSize, crop }) {
      const rectangle = getCropRectangle(crop, sourceImageSize);
      const key = JSON.stringify([sourceImagePath, rectangle]);
      if (lastCropRead?.key !== key) lastCropRead = { key, promise: decodeCrop(sourceImagePath, rectangle) };
      try {
        return await lastCropRead.promise;
      } catch (error) {
        lastCropRead = null;
        throw error;
      }
    },
  };
}
