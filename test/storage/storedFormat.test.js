// The fixture is what released apps hold. Never edit it: add a fixture and a migration for a new format.

import { getThumbnailPath } from '../../src/storage/filePaths';
import { createSettingsStore } from '../../src/storage/settingsStore';
import fixture from '../fixtures/storedFormat1.json';
import { createStorageServices, startDesignStore } from '../support/storage';

const READY_ID = '3f2b8c1e-7a54-4d09-9b6e-2c81d5f0a7e3';
const DRAFT_ID = 'c94e0d72-15b8-4f6a-a3d1-8e7f62b49c05';

function getFixtureRecord(key) {
  const { formatVersion, ...record } = fixture.records[key];
  return record;
}

describe('data stored in format 1', () => {
  let services;
  let store;

  beforeEach(async () => {
    services = createStorageServices();
    for (const [key, record] of Object.entries(fixture.records))
      await services.keyValueStore.setItem(key, JSON.stringify(record));
    for (const path of fixture.files) await services.files.writeFile(path, Uint8Array.of(1));
    store = await startDesignStore(services);
  });

  it.each([READY_ID, DRAFT_ID])('opens every field of design %s', (designId) => {
    expect(store.getEntry(designId).design).toMatchObject(getFixtureRecord(`design:${designId}`));
  });

  it('opens the pattern', async () => {
    await store.openDesign(READY_ID);

    expect(store.getEntry(READY_ID).pattern).toMatchObject(getFixtureRecord(`pattern:${READY_ID}`));
  });

  it('opens the progress', () => {
    expect(store.getEntry(READY_ID).progress).toMatchObject(getFixtureRecord(`progress:${READY_ID}`));
  });

  it('opens the settings', async () => {
    const settingsStore = createSettingsStore(services);

    await settingsStore.loadSettings();

    expect(settingsStore.getState().settings).toMatchObject(getFixtureRecord('settings'));
  });

  it('keeps every file', () => {
    expect(services.files.listAllPaths()).toEqual(fixture.files);
  });

  it('finds the thumbnail', () => {
    const { checksum } = store.getEntry(READY_ID).design.patternSummary;

    expect(fixture.files).toContain(getThumbnailPath(READY_ID, checksum));
  });
});
