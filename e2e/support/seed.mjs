import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createJobResult } from '../../src/generator/jobResult.js';
import { runJob } from '../../src/generator/runJob.js';
import { createFakeFiles } from '../../test/fakes/files.js';
import { createFakeKeyValueStore } from '../../test/fakes/keyValueStore.js';
import { seedDesign, seedSettings } from '../../test/support/seedDesign.js';

const BOARD = {
  shape: 'round',
  boardSizeMm: 500,
  nailCount: 240,
  threadMm: 0.25,
  threadColour: 'black',
  maxLines: 3000,
};
const PHOTO_SIZE = { width: 500, height: 500 };

const resultCache = new Map();

/** Resolves to the real generator's `{ pattern, thumbnailPng }` for a 500 × 500 photo. */
export async function generateFromPhoto(photoPath, settings) {
  const cacheKey = JSON.stringify([photoPath, settings]);
  if (!resultCache.has(cacheKey)) {
    const pixels = new Uint8Array(await sharp(photoPath).toColourspace('srgb').ensureAlpha().raw().toBuffer());
    resultCache.set(cacheKey, createJobResult(runJob({ pixels, settings })));
  }
  return resultCache.get(cacheKey);
}

/**
 * Returns the stored records and files of `designs`, oldest first, with real patterns.
 * A design takes the options of seedDesign, plus `photo` (a name in bench/photos) and `board` (board settings).
 */
export async function createSeed({ designs = [], settings } = {}) {
  const services = { keyValueStore: createFakeKeyValueStore(), files: createFakeFiles() };
  for (const { photo = 'hopper', board, ...options } of designs) {
    const photoPath = `bench/photos/${photo}.png`;
    const boardSettings = { ...BOARD, ...board };
    await seedDesign(services, {
      name: 'Grace Hopper',
      sourceImageSize: PHOTO_SIZE,
      photoBytes: await readFile(photoPath),
      ...boardSettings,
      ...(await generateFromPhoto(photoPath, boardSettings)),
      ...options,
    });
  }
  if (settings) await seedSettings(services, settings);
  const { files, keyValueStore } = services;
  const readBase64 = (filePath) => Buffer.from(files.readFile(files.getUri(filePath))).toString('base64');
  return {
    records: [...keyValueStore.values],
    files: files.listAllPaths().map((filePath) => [filePath, readBase64(filePath)]),
  };
}
