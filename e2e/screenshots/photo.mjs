import sharp from 'sharp';

import { openDesign, pressControl, waitForText } from '../support/actions.mjs';
import { dragPhoto, pickFile, zoomIn } from '../support/photos.mjs';

const CROP_HINT = 'Pinch and drag';
const CUT_OUT_SVG = `<svg width="600" height="600">
  <circle cx="200" cy="300" r="110" fill="white"/><circle cx="400" cy="300" r="110" fill="black"/>
</svg>`;

/** Returns a scenario that picks the cat, mirrored out to `width` x `height`, and captures Crop. */
function createCropScenario(stateName, width, height) {
  const [marginX, marginY] = [(width - 500) / 2, (height - 500) / 2];
  const margins = { left: marginX, right: marginX, top: marginY, bottom: marginY, extendWith: 'mirror' };
  return {
    name: 'crop',
    async run(page, capture) {
      await pickFile(page, await sharp('bench/photos/chelsea.png').extend(margins).jpeg().toBuffer());
      await waitForText(page, CROP_HINT);
      await capture(stateName);
    },
  };
}

/** Returns a scenario that picks a file that is not an image and captures the screen once it shows `text`. */
function createImportScenario(stateName, text, prepare) {
  return {
    name: 'photo',
    prepare,
    async run(page, capture) {
      await pickFile(page, Buffer.from('not an image'));
      await waitForText(page, text);
      await capture(stateName);
    },
  };
}

export const SCENARIOS = [
  {
    name: 'photo',
    isOnAllDevices: true,
    prepare: (services) => (services.photos.requestPermission = async () => false),
    async run(page, capture) {
      await pressControl(page, 'New design');
      await capture('tips');
      await pressControl(page, 'Choose from library');
      await capture('library-denied');
      await pressControl(page, 'Take a photo');
      await capture('camera-denied');
    },
  },
  {
    name: 'photo',
    isOnAllDevices: true,
    prepare: (services) => (services.photos.getPendingPhoto = () => Promise.reject(new Error('Failed to read a file'))),
    async run(page, capture) {
      await waitForText(page, 'Your photo didn’t come through');
      await capture('not-recovered');
    },
  },
  {
    name: 'crop',
    async run(page, capture) {
      await pickFile(page, await sharp(Buffer.from(CUT_OUT_SVG)).png().toBuffer(), 'image/png');
      await waitForText(page, CROP_HINT);
      await capture('transparent');
      await pressControl(page, 'Next');
      await capture('transparent-board-settings');
    },
  },
  createImportScenario('importing', 'Preparing', ({ photos }) => (photos.importPhoto = () => new Promise(() => {}))),
  createImportScenario('unreadable', 'be opened'),
  createImportScenario('too-large', 'too large', ({ photos }) => {
    const { importPhoto } = photos;
    photos.importPhoto = (photo, getDirectory) => importPhoto({ ...photo, width: 20000, height: 20000 }, getDirectory);
  }),
  {
    name: 'photo',
    prepare: (services) => (services.files.getAvailableBytes = async () => 0),
    async run(page, capture) {
      await pressControl(page, 'Try a sample photo');
      await capture('storage-full');
    },
  },
  {
    name: 'crop',
    isOnAllDevices: true,
    async run(page, capture) {
      await pressControl(page, 'Try a sample photo');
      await waitForText(page, CROP_HINT);
      await capture('round');
      await zoomIn(page, 2);
      await dragPhoto(page, 0, -30);
      await capture('zoomed');
      await pressControl(page, 'Square', 'radio');
      await capture('square');
      await zoomIn(page, 4);
      await capture('too-small');
    },
  },
  createCropScenario('wide', 3000, 500),
  createCropScenario('tall', 500, 2000),
  {
    name: 'crop',
    designs: [{ crop: { x: 0.2, y: 0.3, w: 0.6, h: 0.6 } }],
    async run(page, capture) {
      await openDesign(page);
      await pressControl(page, 'Edit settings');
      await pressControl(page, /crop/i);
      await capture('editing');
    },
  },
];
