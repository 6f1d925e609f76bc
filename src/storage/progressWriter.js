const PROGRESS_RETRY_INTERVAL_MS = 2000;

/**
 * Returns `writeProgress(designId)`, which stores the entry's latest progress. After a failure it sets the entry's
 * `isProgressUnsaved` and retries until a write succeeds, whichever screen is open.
 */
export function createProgressWriter({ entries, repository, enqueue }) {
  const retryTimers = new Map();

  function setIsUnsaved(designId, isProgressUnsaved) {
    if (entries.get(designId).isProgressUnsaved !== isProgressUnsaved) entries.update(designId, { isProgressUnsaved });
  }

  return function writeProgress(designId) {
    return enqueue(async () => {
      clearTimeout(retryTimers.get(designId));
      const entry = entries.get(designId);
      // The design may have been deleted or reset while the write was waiting.
      if (!entry?.progress.lastOpenedAt) return;
      try {
        await repository.writeProgress(entry.design, entry.progress);
        setIsUnsaved(designId, false);
      } catch {
        setIsUnsaved(designId, true);
        retryTimers.set(
          designId,
          setTimeout(() => writeProgress(designId), PROGRESS_RETRY_INTERVAL_MS),
        );
      }
    });
  };
}
