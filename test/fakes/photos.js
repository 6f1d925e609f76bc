import { randomUUID } from 'node:crypto';

const SIDE_PX = 500;
const PICKED_PHOTO = { uri: 'file:///cache/ImagePicker/photo.jpeg', width: 1600, height: 1200 };
const SAMPLE_PHOTO_SIZE = { width: 740, height: 740 };
const STORED_PHOTO_BYTES = Uint8Array.of(0x52, 0x49, 0x46, 0x46);

const BACKGROUND_GREY = 110;
/** Ellipses in painting order: hair, face, eyes and mouth. */
const FACE_ELLIPSES = [
  { centreX: 250, centreY: 225, radiusX: 170, radiusY: 195, grey: 50 },
  { centreX: 250, centreY: 275, radiusX: 140, radiusY: 180, grey: 200 },
  { centreX: 195, centreY: 235, radiusX: 28, radiusY: 15, grey: 25 },
  { centreX: 305, centreY: 235, radiusX: 28, radiusY: 15, grey: 25 },
  { centreX: 250, centreY: 365, radiusX: 55, radiusY: 14, grey: 70 },
];

/** Returns 500 x 500 opaque RGBA pixels whose grey level is `getGrey(x, y)`. */
export function createGreyPixels(getGrey) {
  const pixels = new Uint8Array(SIDE_PX * SIDE_PX * 4).fill(255);
  for (let index = 0; index < SIDE_PX * SIDE_PX; index++) {
    pixels.fill(getGrey(index % SIDE_PX, Math.floor(index / SIDE_PX)), index * 4, index * 4 + 3);
  }
  return pixels;
}

function getFaceGrey(x, y) {
  const topEllipse = FACE_ELLIPSES.findLast(
    ({ centreX, centreY, radiusX, radiusY }) => ((x - centreX) / radiusX) ** 2 + ((y - centreY) / radiusY) ** 2 <= 1,
  );
  return topEllipse?.grey ?? BACKGROUND_GREY;
}

let facePixels;

/** Returns a stand-in for src/services/photos.js. Its methods are Jest mocks, so a test can make any of them fail. */
export function createFakePhotos(files) {
  const permissionStatuses = { library: 'granted', camera: 'granted' };
  let pixels = null;

  async function storePhoto({ width, height }, getDirectory) {
    const designId = randomUUID();
    const sourceImagePath = `${getDirectory(designId)}/photo.webp`;
    await files.writeFile(sourceImagePath, STORED_PHOTO_BYTES);
    return { designId, sourceImagePath, sourceImageSize: { width, height } };
  }

  return {
    getPermissionStatus: jest.fn(async (source) => permissionStatuses[source]),
    requestPermission: jest.fn(async (source) => permissionStatuses[source] === 'granted'),
    pickPhoto: jest.fn(async () => PICKED_PHOTO),
    getPendingPhoto: jest.fn(async () => null),
    importPhoto: jest.fn(storePhoto),
    importSamplePhoto: jest.fn((getDirectory) => storePhoto(SAMPLE_PHOTO_SIZE, getDirectory)),
    readCropPixels: jest.fn(async () => pixels ?? (facePixels ??= createGreyPixels(getFaceGrey))),
    clearCache: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),

    /** Test helper. With 'undetermined', the user refuses the prompt. */
    setPermissionStatus(source, status) {
      permissionStatuses[source] = status;
    },

    /** Test helper: sets what `readCropPixels` returns. */
    setPixels(rgba) {
      pixels = rgba;
    },
  };
}
