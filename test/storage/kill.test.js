import { getThumbnailPath } from '../../src/storage/filePaths';
import { createDesignValues, createTestPattern, seedDesign } from '../support/seedDesign';
import { createStorageServices, interceptWrites, startDesignStore } from '../support/storage';

const THUMBNAIL = Uint8Array.of(9);
const OLD_PATTERN = createTestPattern({ lineCount: 600, nailCount: 200 });
const NEW_PATTERN = createTestPattern({ lineCount: 600, nailCount: 240 });
const PATTERNS_BY_NAIL_COUNT = { 200: OLD_PATTERN, 240: NEW_PATTERN };

async function generatePattern(store, designId) {
  await store.startGeneration(designId);
  await store.completeGeneration(designId, { pattern: NEW_PATTERN, thumbnailPng: THUMBNAIL });
}

// Each operation starts from "Old" at line 400 and the draft "Draft". `outcomes` lists every permitted restart state.
const UNCHANGED = 'Draft 240 draft 0, Old 200 ready 400';
const OPERATIONS = {
  create: {
    run: async (store, services) => store.createDesign(await createDesignValues(services, { name: 'New' })),
    outcomes: [UNCHANGED, 'Draft 240 draft 0, New 200 draft 0, Old 200 ready 400'],
  },
  generate: {
    run: (store) => generatePattern(store, 'draft'),
    outcomes: [UNCHANGED, 'Draft 240 failed 0, Old 200 ready 400', 'Draft 240 ready 0, Old 200 ready 400'],
  },
  regenerate: {
    run: async (store) => generatePattern(store, await store.resetDesign('old', { nailCount: 240 })),
    outcomes: [UNCHANGED, ...['draft', 'failed', 'ready'].map((status) => `Draft 240 draft 0, Old 240 ${status} 0`)],
  },
  copy: {
    run: (store) => store.copyDesign('old', { name: 'Copy', nailCount: 240 }),
    outcomes: [UNCHANGED, `Copy 240 draft 0, ${UNCHANGED}`],
  },
  step: {
    run: (store) => store.saveProgress('old', { currentLine: 401 }),
    outcomes: [UNCHANGED, 'Draft 240 draft 0, Old 200 ready 401'],
  },
  rename: {
    run: (store) => store.renameDesign('old', 'Renamed'),
    outcomes: [UNCHANGED, 'Draft 240 draft 0, Renamed 200 ready 400'],
  },
  delete: {
    run: (store) => store.deleteDesign('old'),
    outcomes: [UNCHANGED, 'Draft 240 draft 0'],
  },
};

/** Runs `operation` in a process that is killed before write number `writeLimit + 1`. */
async function runUntilKilled(operation, writeLimit) {
  const services = createStorageServices();
  await seedDesign(services, { id: 'old', name: 'Old', pattern: OLD_PATTERN, progress: { currentLine: 400 } });
  await seedDesign(services, { id: 'draft', name: 'Draft', nailCount: 240, status: 'draft' });
  let writeCount = 0;
  const isKilled = await new Promise((resolve, reject) => {
    const interceptedServices = interceptWrites(services, (write) => {
      if (writeCount++ < writeLimit) return write();
      resolve(true);
      return new Promise(() => {});
    });
    startDesignStore(interceptedServices)
      .then((store) => operation.run(store, interceptedServices))
      .then(() => resolve(false), reject);
  });
  return { services, isKilled };
}

/** Resolves to `{ services, entries }` after a restart from each kill point, and from the completed operation. */
async function restartAtEveryKillPoint(operation) {
  const restarts = [];
  for (let writeLimit = 0; ; writeLimit++) {
    const { services, isKilled } = await runUntilKilled(operation, writeLimit);
    const store = await startDesignStore(services);
    await Promise.all(store.listEntries().map(({ design }) => store.openDesign(design.id)));
    restarts.push({ services, entries: store.listEntries() });
    if (!isKilled) return restarts;
  }
}

function describeEntries(entries) {
  const describeEntry = ({ design, progress }) =>
    `${design.name} ${design.nailCount} ${design.status} ${progress.currentLine}`;
  return entries.map(describeEntry).sort().join(', ');
}

describe.each(Object.entries(OPERATIONS))('a kill between any two writes of %s', (_, operation) => {
  let restarts;

  beforeAll(async () => {
    restarts = await restartAtEveryKillPoint(operation);
  });

  it('restarts in a permitted state, and the states follow in order', () => {
    expect([...new Set(restarts.map(({ entries }) => describeEntries(entries)))]).toEqual(operation.outcomes);
  });

  it('gives every ready design the pattern of its own settings', () => {
    const readyEntries = restarts.flatMap(({ entries }) => entries).filter(({ design }) => design.status === 'ready');

    expect(readyEntries.map(({ pattern }) => pattern.sequence)).toEqual(
      readyEntries.map(({ design }) => PATTERNS_BY_NAIL_COUNT[design.nailCount].sequence),
    );
  });

  it('keeps every file that a design refers to', () => {
    for (const { services, entries } of restarts) {
      const requiredPaths = entries.flatMap(({ design }) => [
        design.sourceImagePath,
        ...(design.status === 'ready' ? [getThumbnailPath(design.id, design.patternSummary.checksum)] : []),
      ]);
      expect(services.files.listAllPaths()).toEqual(expect.arrayContaining(requiredPaths));
    }
  });

  it('leaves no key, file or index entry without a design', async () => {
    for (const { services, entries } of restarts) {
      const { values } = services.keyValueStore;
      const designIds = entries.map(({ design }) => design.id).sort();
      const keyOwnerIds = new Set(
        [...values.keys()].filter((key) => key.includes(':')).map((key) => key.split(':')[1]),
      );

      expect([...keyOwnerIds].sort()).toEqual(designIds);
      expect((await services.files.listDirectory('designs')).sort()).toEqual(designIds);
      expect(JSON.parse(values.get('designIndex')).designIds).toEqual(designIds);
    }
  });
});
