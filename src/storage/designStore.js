import { getSequenceChecksum } from './checksum';
import { createDesignEntries, createEntry, INITIAL_PROGRESS } from './designEntries';
import { createDesignRepository } from './designRepository';
import { createProgressWriter } from './progressWriter';
import { createRecords } from './records';
import { createTaskQueue } from './taskQueue';

function getTimestamp() {
  return new Date().toISOString();
}

/**
 * Holds every design in memory and applies changes one at a time. A change reaches memory only after it is stored,
 * and rejects otherwise; a step and the end of an unfinished generation are the exceptions, which update memory
 * even if the write fails.
 */
export function createDesignStore({ keyValueStore, files, createId }) {
  const repository = createDesignRepository({ records: createRecords(keyValueStore), files });
  const entries = createDesignEntries();
  const enqueue = createTaskQueue();
  const writeProgress = createProgressWriter({ entries, repository, enqueue });

  /** Returns `operation` as a function that waits for all earlier operations. */
  function createQueuedOperation(operation) {
    return (...args) => enqueue(() => operation(...args));
  }

  function getChangedDesign(designId, changes) {
    return { ...entries.get(designId).design, ...changes, updatedAt: getTimestamp() };
  }

  /** A stored 'generating' means that the app was killed. Failure is noted in memory only. */
  async function readEntry(designId, hasPatternKey) {
    const design = await repository.readDesign(designId);
    if (design?.id !== designId) return null;
    const isReady = design.status === 'ready' && design.patternSummary && hasPatternKey;
    const status = isReady || design.status === 'draft' ? design.status : 'failed';
    return createEntry({ ...design, status }, design.patternSummary && (await repository.readProgress(design)));
  }

  /** Reads the designs that are not in memory yet, without their patterns. */
  async function loadDesigns() {
    const { designIds, patternIds } = await repository.listIds();
    const patternIdSet = new Set(patternIds);
    const unloadedIds = designIds.filter((designId) => !entries.get(designId));
    const results = await Promise.all(unloadedIds.map((designId) => readEntry(designId, patternIdSet.has(designId))));
    const loadedEntries = results.filter(Boolean);
    entries.add(loadedEntries);
    return { unreadableCount: results.length - loadedEntries.length };
  }

  /** Loads the pattern of a ready design, gives missing progress a second read, and updates a stored lastOpenedAt. */
  async function openDesign(designId) {
    const entry = entries.get(designId);
    if (entry?.design.status !== 'ready') return;
    const pattern = entry.pattern ?? (await repository.readPattern(entry.design));
    if (!pattern) {
      entries.update(designId, { design: { ...entry.design, status: 'failed' } });
      return;
    }
    const progress = entry.progress.lastOpenedAt ? entry.progress : await repository.readProgress(entry.design);
    entries.update(designId, { pattern });
    // Progress that could not be read is left as stored until the maker takes a step.
    if (progress) saveProgress(designId, progress);
  }

  /** `values` holds the id, name, photo, crop and board settings. The design starts as a draft. */
  async function createDesign(values) {
    const createdAt = getTimestamp();
    const design = { ...values, createdAt, updatedAt: createdAt, status: 'draft', patternSummary: null };
    await repository.insertDesign(design);
    entries.add([createEntry(design)]);
    return design.id;
  }

  /** Creates a draft from a design with `changes` applied and its own copy of the photo. Resolves to its id. */
  async function copyDesign(designId, changes) {
    const { design } = entries.get(designId);
    const id = createId();
    return createDesign({ ...design, ...changes, id, sourceImagePath: await repository.copyPhoto(design, id) });
  }

  async function updateDesign(designId, changes) {
    const design = getChangedDesign(designId, changes);
    await repository.writeDesign(design);
    entries.update(designId, { design });
    return designId;
  }

  /** Applies `changes` that make the pattern stale: the design becomes a draft without pattern or progress. */
  async function resetDesign(designId, changes) {
    const design = getChangedDesign(designId, { ...changes, status: 'draft', patternSummary: null });
    await repository.resetDesign(design);
    entries.add([createEntry(design)]);
    return designId;
  }

  /** Ends a generation with `status` 'draft' or 'failed'. If the write fails, the next start reads 'failed'. */
  async function abortGeneration(designId, status) {
    const design = getChangedDesign(designId, { status });
    await Promise.allSettled([repository.writeDesign(design)]);
    entries.update(designId, { design });
  }

  /** The generator is deterministic, so a Retry after a lost pattern finds its stored progress again. */
  async function completeGeneration(designId, { pattern, thumbnailPng }) {
    const patternSummary = { lineCount: pattern.lineCount, checksum: getSequenceChecksum(pattern.sequence) };
    const design = getChangedDesign(designId, { status: 'ready', patternSummary });
    const patternRecord = { designId, ...pattern };
    await repository.writePattern({ design, pattern: patternRecord, thumbnailPng });
    const progress = (await repository.readProgress(design)) ?? INITIAL_PROGRESS;
    entries.update(designId, { design, pattern: patternRecord, progress });
  }

  /** Does nothing if the generation has ended in another way. */
  async function cancelGeneration(designId) {
    if (entries.get(designId)?.design.status === 'generating') await abortGeneration(designId, 'draft');
  }

  async function deleteDesign(designId) {
    await repository.removeDesign(designId);
    entries.remove(designId);
  }

  /** Updates memory at once. The returned promise settles after the first write attempt and never rejects. */
  function saveProgress(designId, changes) {
    const progress = { ...entries.get(designId).progress, ...changes, lastOpenedAt: getTimestamp() };
    entries.update(designId, { progress });
    return writeProgress(designId);
  }

  return {
    subscribe: entries.subscribe,
    getEntry: entries.get,
    listEntries: entries.list,
    loadDesigns: createQueuedOperation(loadDesigns),
    openDesign: createQueuedOperation(openDesign),
    createDesign: createQueuedOperation(createDesign),
    copyDesign: createQueuedOperation(copyDesign),
    renameDesign: createQueuedOperation((designId, name) => updateDesign(designId, { name })),
    resetDesign: createQueuedOperation(resetDesign),
    startGeneration: createQueuedOperation((designId) => updateDesign(designId, { status: 'generating' })),
    cancelGeneration: createQueuedOperation(cancelGeneration),
    failGeneration: createQueuedOperation((designId) => abortGeneration(designId, 'failed')),
    completeGeneration: createQueuedOperation(completeGeneration),
    deleteDesign: createQueuedOperation(deleteDesign),
    saveProgress,
  };
}
