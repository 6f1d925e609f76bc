/**
 * Returns the `{ result, cancel }` that a generator service hands to its caller.
 *
 * `execute(reportProgress)` starts the work and returns a promise of its value; `abort()` asks it to stop.
 * After `cancel()`, `result` resolves to null at once, and whatever the work still sends is ignored.
 */
export function createJobHandle({ execute, abort, onProgress }) {
  let isActive = true;
  let resolveAsCancelled;

  const reportProgress = (progress) => {
    if (isActive) onProgress?.(progress);
  };
  const result = new Promise((resolve, reject) => {
    resolveAsCancelled = () => resolve(null);
    execute(reportProgress).then(resolve, reject);
  }).finally(() => {
    isActive = false;
  });

  function cancel() {
    if (!isActive) return;
    isActive = false;
    resolveAsCancelled();
    abort();
  }

  return { result, cancel };
}
