import { File, Paths } from 'expo-file-system';

import { createFiles } from '../../src/services/files';
import { createPhotos } from '../../src/services/photos';
import { isStorageFullError } from '../../src/storage/errors';
import { getDesignDirectory } from '../../src/storage/filePaths';
import { Image, ImageManipulator, nativeObjects, SAVED_PIXEL, writeCachedImage } from '../fakes/photosLibraries';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-id' }));
jest.mock('expo-image', () => require('../fakes/photosLibraries'));
jest.mock('expo-image-manipulator', () => require('../fakes/photosLibraries'));

const PHONE_PHOTO = { width: 4032, height: 3024 };

let files;
let photos;

function createPickedPhoto(image, fileContent = image) {
  return { uri: writeCachedImage('ImagePicker/original.heic', fileContent), width: image.width, height: image.height };
}

function importPhoto(image, fileContent) {
  return photos.importPhoto(createPickedPhoto(image, fileContent), getDesignDirectory);
}

function listCachedFiles() {
  return Paths.cache.list().flatMap((directory) => directory.list());
}

function fillDisk() {
  jest.spyOn(files, 'getAvailableBytes').mockResolvedValue(1e6);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeObjects.length = 0;
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  files = createFiles();
  photos = createPhotos(files);
});

describe('importPhoto', () => {
  it("returns a new id and a relative path in that design's directory", async () => {
    expect(await importPhoto({ width: 800, height: 600 })).toEqual({
      designId: 'new-id',
      sourceImagePath: 'designs/new-id/photo.webp',
      sourceImageSize: { width: 800, height: 600 },
    });
  });

  it('stores a re-encoded copy in a format with transparency, not the original file', async () => {
    const { sourceImagePath } = await importPhoto({ width: 800, height: 600, location: '51.5, -0.1' });
    expect(await new File(files.getUri(sourceImagePath)).json()).toEqual({ width: 800, height: 600, format: 'webp' });
  });

  it.each([
    ['48 MP', { width: 8064, height: 6048 }, { width: 2364, height: 1773 }],
    ['portrait 48 MP', { width: 6048, height: 8064 }, { width: 1773, height: 2364 }],
    ['250 MP', { width: 20000, height: 12500 }, { width: 2590, height: 1619 }],
    ['panorama', { width: 16000, height: 3200 }, { width: 4096, height: 819 }],
  ])('decodes a %s photo at a reduced size', async (_, image, expectedSize) => {
    await importPhoto(image);
    expect(ImageManipulator.manipulate.mock.calls).toEqual([[expect.objectContaining(expectedSize)]]);
  });

  it('takes the size from the upright result, not from the picker', async () => {
    const { sourceImageSize } = await importPhoto({ width: 800, height: 600 }, { width: 600, height: 800 });
    expect(sourceImageSize).toEqual({ width: 600, height: 800 });
  });

  it('imports an animated image', async () => {
    const { sourceImageSize } = await importPhoto({ width: 480, height: 270, isAnimated: true });
    expect(sourceImageSize).toEqual({ width: 480, height: 270 });
  });

  it.each([
    ['over 250 MP', { width: 20000, height: 12501 }, 'ERR_PHOTO_TOO_LARGE'],
    ['that iOS cannot measure', { width: 0, height: 0 }, 'ERR_PHOTO_UNREADABLE'],
    ['that Android cannot measure', { width: -1, height: -1 }, 'ERR_PHOTO_UNREADABLE'],
  ])('refuses a photo %s without decoding it', async (_, image, code) => {
    await expect(importPhoto(image)).rejects.toMatchObject({ code });
    expect(Image.loadAsync).not.toHaveBeenCalled();
  });

  it('reports a full disk before it encodes', async () => {
    fillDisk();
    expect(await importPhoto(PHONE_PHOTO).catch(isStorageFullError)).toBe(true);
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });

  it('leaves no copy in the cache', async () => {
    await importPhoto(PHONE_PHOTO);
    expect(listCachedFiles()).toEqual([]);
  });

  it("clears expo-image's disk cache, where iOS keeps the original", async () => {
    await importPhoto(PHONE_PHOTO);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it('succeeds when clearing the cache fails', async () => {
    Image.clearDiskCache.mockRejectedValueOnce(new Error('Failed to clear the disk cache'));
    await expect(importPhoto(PHONE_PHOTO)).resolves.toMatchObject({ designId: 'new-id' });
  });

  it('leaves no file anywhere when decoding fails', async () => {
    Image.loadAsync.mockRejectedValueOnce(new Error('Failed to load an image'));
    await expect(importPhoto(PHONE_PHOTO)).rejects.toThrow('Failed to load an image');
    expect([...listCachedFiles(), ...Paths.document.list()]).toEqual([]);
  });

  it('leaves no design directory when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left on device'));
    await expect(importPhoto(PHONE_PHOTO)).rejects.toThrow('No space left');
    expect(await files.listDirectory('designs')).toEqual([]);
  });

  it('releases the decoded image, the context and the rendered image', async () => {
    await importPhoto(PHONE_PHOTO);
    expect(nativeObjects.map(({ isReleased }) => isReleased)).toEqual([true, true, true]);
  });
});

describe('importSamplePhoto', () => {
  it('stores the bundled photo like any other', async () => {
    const { sourceImagePath } = await photos.importSamplePhoto(getDesignDirectory);
    expect(await new File(files.getUri(sourceImagePath)).json()).toEqual({ width: 740, height: 740, format: 'webp' });
  });
});

describe('pickPhoto', () => {
  it('reports a full disk before the user takes a photo that cannot be saved', async () => {
    fillDisk();
    expect(await photos.pickPhoto('camera').catch(isStorageFullError)).toBe(true);
  });
});

describe('readCropPixels', () => {
  const WHOLE_IMAGE = { x: 0, y: 0, w: 1, h: 1 };
  const CORNER = { x: 0.75, y: 0.75, w: 0.25, h: 0.25 };
  let photo;

  beforeEach(async () => {
    photo = await importPhoto({ width: 2048, height: 2048 });
    ImageManipulator.manipulate.mockClear();
  });

  function getLastActions() {
    return ImageManipulator.manipulate.mock.results.at(-1).value.actions;
  }

  it('returns 500 x 500 straight-alpha RGBA', async () => {
    const pixels = await photos.readCropPixels({ ...photo, crop: WHOLE_IMAGE });
    expect([pixels.length, [...pixels.slice(-4)]]).toEqual([1000000, SAVED_PIXEL]);
  });

  it('crops to whole pixels first', async () => {
    await photos.readCropPixels({ ...photo, crop: CORNER });
    expect(getLastActions()[0]).toEqual({ originX: 1536, originY: 1536, width: 512, height: 512 });
  });

  it('reduces by at most 2:1 a step, and passes both dimensions', async () => {
    await photos.readCropPixels({ ...photo, crop: WHOLE_IMAGE });
    expect(getLastActions().slice(1)).toEqual([1024, 512, 500].map((side) => ({ width: side, height: side })));
  });

  it('decodes once for overlapping and repeated calls', async () => {
    const readPixels = () => photos.readCropPixels({ ...photo, crop: { ...CORNER } });
    await Promise.all([readPixels(), readPixels()]);
    await readPixels();
    expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
  });

  it('decodes again for another crop', async () => {
    await photos.readCropPixels({ ...photo, crop: CORNER });
    await photos.readCropPixels({ ...photo, crop: WHOLE_IMAGE });
    expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(2);
  });

  it('tries again after a failure', async () => {
    jest.spyOn(files, 'getUri').mockReturnValueOnce('file:///mock/document/missing.webp');
    await expect(photos.readCropPixels({ ...photo, crop: CORNER })).rejects.toThrow();
    expect(await photos.readCropPixels({ ...photo, crop: CORNER })).toHaveLength(1000000);
  });

  it("does not return a deleted design's pixels after clearCache", async () => {
    await photos.readCropPixels({ ...photo, crop: CORNER });
    await files.deleteDirectory('designs/new-id');
    await photos.clearCache();
    await expect(photos.readCropPixels({ ...photo, crop: CORNER })).rejects.toThrow();
  });

  it('leaves no copy in the cache', async () => {
    await photos.readCropPixels({ ...photo, crop: CORNER });
    expect(listCachedFiles()).toEqual([]);
  });
});
