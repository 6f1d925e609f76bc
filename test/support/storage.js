import { randomUUID } from 'node:crypto';

import { createDesignStore } from '../../src/storage/designStore';
import { createFakeFiles } from '../fakes/files';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';

const WRITE_METHODS = { keyValueStore: ['setItem', 'removeItem'], files: ['writeFile', 'copyFile', 'deleteDirectory'] };

/** Returns the services that the stores need, empty. */
export function createStorageServices() {
  return { keyValueStore: createFakeKeyValueStore(), files: createFakeFiles(), createId: randomUUID };
}

/** Resolves to a design store as the app has it after a start. */
export async function startDesignStore(services) {
  const store = createDesignStore(services);
  await store.loadDesigns();
  return store;
}

/** Returns a view of `services` in which every write is `interceptWrite(write)`. */
export function interceptWrites(services, interceptWrite) {
  const view = { ...services };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    view[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      view[serviceName][methodName] = (...args) => interceptWrite(() => services[serviceName][methodName](...args));
    }
  }
  return view;
}

/** Makes reads of `failingKey` reject, and returns a function that ends the failure. */
export function failReads({ keyValueStore }, failingKey) {
  const { getItem } = keyValueStore;
  keyValueStore.getItem = (key) => (key === failingKey ? Promise.reject(new Error('Database error')) : getItem(key));
  return () => (keyValueStore.getItem = getItem);
}

/** Makes writes of keys that start with `keyPrefix` reject, and returns a function that ends the failure. */
export function failWrites({ keyValueStore }, keyPrefix, message = 'database or disk is full (code 13 SQLITE_FULL)') {
  const { setItem, removeItem } = keyValueStore;
  const createFailingWrite = (write) => (key, value) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error(message)) : write(key, value);
  Object.assign(keyValueStore, { setItem: createFailingWrite(setItem), removeItem: createFailingWrite(removeItem) });
  return () => Object.assign(keyValueStore, { setItem, removeItem });
}
