import { createListeners } from './listeners';

/** The progress of a design that has no progress record. */
export const INITIAL_PROGRESS = { currentLine: 0, completed: false, lastOpenedAt: null, secondsPerLine: null };

/** An entry is the in-memory state of a design. Its `pattern` is null until the design is opened. */
export function createEntry(design, progress = null) {
  return { design, progress: progress ?? INITIAL_PROGRESS, pattern: null, isProgressUnsaved: false };
}

function getLastUsedAt({ design, progress }) {
  return progress.lastOpenedAt > design.updatedAt ? progress.lastOpenedAt : design.updatedAt;
}

/** Sorts the most recently used entry first. ISO timestamps order as strings. */
function compareByLastUse(first, second) {
  const [firstUsedAt, secondUsedAt] = [getLastUsedAt(first), getLastUsedAt(second)];
  if (firstUsedAt === secondUsedAt) return 0;
  return firstUsedAt > secondUsedAt ? -1 : 1;
}

/** An observable collection of entries. The list is sorted on demand, so an update costs the same at any count. */
export function createDesignEntries() {
  const entriesById = new Map();
  const listeners = createListeners();
  let sortedEntries = null;

  function notifyListeners() {
    sortedEntries = null;
    listeners.notify();
  }

  return {
    subscribe: listeners.subscribe,
    get: (designId) => entriesById.get(designId),
    list() {
      sortedEntries ??= [...entriesById.values()].sort(compareByLastUse);
      return sortedEntries;
    },
    add(entries) {
      entries.forEach((entry) => entriesById.set(entry.design.id, entry));
      notifyListeners();
    },
    update(designId, changes) {
      entriesById.set(designId, { ...entriesById.get(designId), ...changes });
      notifyListeners();
    },
    remove(designId) {
      entriesById.delete(designId);
      notifyListeners();
    },
  };
}
