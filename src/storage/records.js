import * as v from 'valibot';

import { designSchema, indexSchema, patternSchema, progressSchema, settingsSchema } from './schemas';

/** Stored in every record, so that a migration can proceed one record at a time. */
const FORMAT_VERSION = 1;

function createRecordType(keyValueStore, name, schema) {
  const getKey = (designId) => (designId === undefined ? name : `${name}:${designId}`);
  return {
    /** Resolves to the record, or to null if it is absent, unreadable or invalid. */
    async read(designId) {
      try {
        return v.parse(schema, JSON.parse(await keyValueStore.getItem(getKey(designId))));
      } catch {
        return null;
      }
    },
    write: (record, designId) =>
      keyValueStore.setItem(getKey(designId), JSON.stringify({ formatVersion: FORMAT_VERSION, ...record })),
    remove: (designId) => keyValueStore.removeItem(getKey(designId)),
    /** Returns the ids of the designs that have a record of this type among `keys`. */
    findIds: (keys) => keys.filter((key) => key.startsWith(`${name}:`)).map((key) => key.slice(name.length + 1)),
  };
}

/** Returns typed access to each kind of record. `keyValueStore` has AsyncStorage's interface. */
export function createRecords(keyValueStore) {
  return {
    design: createRecordType(keyValueStore, 'design', designSchema),
    pattern: createRecordType(keyValueStore, 'pattern', patternSchema),
    progress: createRecordType(keyValueStore, 'progress', progressSchema),
    index: createRecordType(keyValueStore, 'designIndex', indexSchema),
    settings: createRecordType(keyValueStore, 'settings', settingsSchema),
    listKeys: () => keyValueStore.getAllKeys(),
  };
}
