import { createDesignStore } from '../../src/storage/designStore';
import { createDesignValues, createTestPattern, readStoredRecord, seedDesign } from '../support/seedDesign';
import { createStorageServices, failReads, failWrites, startDesignStore } from '../support/storage';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00Z') });
  services = createStorageServices();
  await seedDesign(services, { id: 'a', name: 'First', progress: { currentLine: 1200 } });
  jest.advanceTimersByTime(1000);
  await seedDesign(services, { id: 'b', name: 'Second' });
  jest.advanceTimersByTime(1000);
});

function listNames(store) {
  return store.listEntries().map(({ design }) => design.name);
}

describe('writing', () => {
  it('uses the documented keys', () => {
    expect([...services.keyValueStore.values.keys()].sort()).toEqual([
      'design:a',
      'design:b',
      'designIndex',
      'pattern:a',
      'pattern:b',
      'progress:a',
    ]);
  });

  it('puts the format version in every record', () => {
    const versions = [...services.keyValueStore.values.values()].map((json) => JSON.parse(json).formatVersion);

    expect(versions).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('keeps the stored name when a rename cannot be written', async () => {
    const store = await startDesignStore(services);
    failWrites(services, 'design:');

    await expect(store.renameDesign('a', 'Other')).rejects.toThrow('SQLITE_FULL');

    expect(store.getEntry('a').design.name).toBe('First');
  });

  it('keeps the pattern and progress when a reset cannot be written', async () => {
    const store = await startDesignStore(services);
    failWrites(services, 'design:');

    await expect(store.resetDesign('a', { nailCount: 240 })).rejects.toThrow('SQLITE_FULL');

    expect((await startDesignStore(services)).getEntry('a').progress.currentLine).toBe(1200);
  });

  it('resets progress even when the new pattern equals the old one', async () => {
    const store = await startDesignStore(services);

    await store.resetDesign('a', { maxLines: 4000 });
    await store.completeGeneration('a', { pattern: createTestPattern(), thumbnailPng: Uint8Array.of(1) });

    expect(store.getEntry('a').progress.currentLine).toBe(0);
  });

  it('does not turn a finished generation into a draft', async () => {
    const store = await startDesignStore(services);

    await store.cancelGeneration('a');

    expect(store.getEntry('a').design.status).toBe('ready');
  });
});

describe('listing', () => {
  it('puts the most recently changed design first', async () => {
    expect(listNames(await startDesignStore(services))).toEqual(['Second', 'First']);
  });

  it('moves a design to the top after a step', async () => {
    const store = await startDesignStore(services);

    await store.saveProgress('a', { currentLine: 1201 });

    expect(listNames(await startDesignStore(services))).toEqual(['First', 'Second']);
  });

  it('reads no pattern', async () => {
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    await startDesignStore(services);

    expect(getItem.mock.calls.flat().filter((key) => key.startsWith('pattern:'))).toEqual([]);
  });
});

describe('deleting', () => {
  it('removes every key and file of the design', async () => {
    await services.files.writeFile('designs/a/exports/First.pdf', Uint8Array.of(1));
    const store = await startDesignStore(services);

    await store.deleteDesign('a');

    expect([...services.keyValueStore.values.keys()].sort()).toEqual(['design:b', 'designIndex', 'pattern:b']);
    expect(await services.files.listDirectory('designs')).toEqual(['b']);
  });

  it('leaves a copy with its photo', async () => {
    const store = await startDesignStore(services);
    const copyId = await store.copyDesign('a', { name: 'Copy' });

    await store.deleteDesign('a');

    expect(services.files.listAllPaths()).toContain(store.getEntry(copyId).design.sourceImagePath);
  });

  it('stops retrying the progress of a deleted design', async () => {
    const store = await startDesignStore(services);
    const endFailure = failWrites(services, 'progress:');
    await store.saveProgress('a', { currentLine: 1201 });
    endFailure();

    await store.deleteDesign('a');
    await jest.advanceTimersByTimeAsync(10000);

    expect(readStoredRecord(services, 'progress:a')).toBeNull();
  });

  it('clears the photo of an abandoned flow at start-up', async () => {
    await createDesignValues(services, { id: 'abandoned' });

    await startDesignStore(services);

    expect(await services.files.listDirectory('designs')).toEqual(['a', 'b']);
  });
});

describe.each([
  ['corrupt JSON', (key) => services.keyValueStore.values.set(key, '{"id":')],
  ['JSON of another shape', (key) => services.keyValueStore.values.set(key, '[1]')],
  ['a failed read', (key) => failReads(services, key)],
])('with %s', (_, damageRecord) => {
  it('lists the other designs and counts the unreadable one', async () => {
    damageRecord('design:a');
    const store = createDesignStore(services);

    expect(await store.loadDesigns()).toEqual({ unreadableCount: 1 });
    expect(listNames(store)).toEqual(['Second']);
  });

  it.each(['design:a', 'pattern:a', 'progress:a'])('in %s, changes no record or file on opening', async (key) => {
    damageRecord(key);
    const storedValues = new Map(services.keyValueStore.values);
    const storedPaths = services.files.listAllPaths();

    await (await startDesignStore(services)).openDesign('a');
    await jest.advanceTimersByTimeAsync(0);

    expect(services.keyValueStore.values).toEqual(storedValues);
    expect(services.files.listAllPaths()).toEqual(storedPaths);
  });

  it('opens a design without its pattern as failed', async () => {
    damageRecord('pattern:a');
    const store = await startDesignStore(services);

    await store.openDesign('a');

    expect(store.getEntry('a').design.status).toBe('failed');
  });

  it('starts a design without its progress at line 0', async () => {
    damageRecord('progress:a');

    expect((await startDesignStore(services)).getEntry('a').progress.currentLine).toBe(0);
  });

  it('rebuilds the index from the keys', async () => {
    damageRecord('designIndex');

    await startDesignStore(services);

    expect(readStoredRecord(services, 'designIndex').designIds).toEqual(['a', 'b']);
  });
});

describe('recovering', () => {
  it('lists a design whose pattern key is gone as failed', async () => {
    services.keyValueStore.values.delete('pattern:a');

    expect((await startDesignStore(services)).getEntry('a').design.status).toBe('failed');
  });

  it('rejects a pattern with one altered nail', async () => {
    const { values } = services.keyValueStore;
    values.set('pattern:a', values.get('pattern:a').replace('[0,37,74', '[0,38,74'));
    const store = await startDesignStore(services);

    await store.openDesign('a');

    expect(store.getEntry('a').design.status).toBe('failed');
  });

  it('finds the progress again when Retry regenerates a lost pattern', async () => {
    services.keyValueStore.values.delete('pattern:a');
    const store = await startDesignStore(services);

    await store.startGeneration('a');
    await store.completeGeneration('a', { pattern: createTestPattern(), thumbnailPng: Uint8Array.of(1) });

    expect(store.getEntry('a').progress.currentLine).toBe(1200);
  });

  it('reads progress again on opening after a failed read', async () => {
    const endFailure = failReads(services, 'progress:a');
    const store = await startDesignStore(services);
    endFailure();

    await store.openDesign('a');

    expect(store.getEntry('a').progress.currentLine).toBe(1200);
  });

  it('lists designs from the index, and deletes nothing, when the keys cannot be listed', async () => {
    await createDesignValues(services, { id: 'unknown' });
    services.keyValueStore.getAllKeys = () => Promise.reject(new Error('Database error'));

    expect(listNames(await startDesignStore(services))).toEqual(['Second', 'First']);
    expect(await services.files.listDirectory('designs')).toEqual(['a', 'b', 'unknown']);
  });
});
