import { createTestPattern, readStoredRecord, seedDesign } from '../support/seedDesign';
import { createStorageServices, failWrites, startDesignStore } from '../support/storage';

const LINE_COUNT = 12;
const RETRY_INTERVAL_MS = 2000;

async function createServices() {
  const services = createStorageServices();
  await seedDesign(services, { id: 'a', pattern: createTestPattern({ lineCount: LINE_COUNT }) });
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('saveProgress', () => {
  it('shows the new line before the write ends', async () => {
    const store = await startDesignStore(await createServices());

    store.saveProgress('a', { currentLine: 1 });

    expect(store.getEntry('a').progress.currentLine).toBe(1);
  });

  it('reports a failed write', async () => {
    const services = await createServices();
    const store = await startDesignStore(services);
    failWrites(services, 'progress:');

    await store.saveProgress('a', { currentLine: 1 });

    expect(store.getEntry('a').isProgressUnsaved).toBe(true);
  });

  it('retries a failed write without another step', async () => {
    const services = await createServices();
    const store = await startDesignStore(services);
    const endFailure = failWrites(services, 'progress:');
    await store.saveProgress('a', { currentLine: 1 });

    endFailure();
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(readStoredRecord(services, 'progress:a').currentLine).toBe(1);
    expect(store.getEntry('a').isProgressUnsaved).toBe(false);
  });
});
