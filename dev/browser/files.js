import { createStore, delMany, entries, set } from 'idb-keyval';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png', webp: 'image/webp' };
const MISSING_FILE_URI = 'data:,';

/** Returns the browser's stand-in for src/services/files.js. Each file is a Blob in IndexedDB, keyed by its path. */
export async function createBrowserFiles() {
  const store = createStore('threadlight', 'files');
  const blobsByPath = new Map(await entries(store));
  const urisByBlob = new WeakMap();

  async function writeBlob(path, blob) {
    await set(path, blob, store);
    blobsByPath.set(path, blob);
  }

  function listPathsBelow(directoryPath) {
    return [...blobsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getUri(relativePath) {
      const blob = blobsByPath.get(relativePath);
      if (!blob) return MISSING_FILE_URI;
      if (!urisByBlob.has(blob)) urisByBlob.set(blob, URL.createObjectURL(blob));
      return urisByBlob.get(blob);
    },

    async writeFile(relativePath, bytes) {
      await writeBlob(relativePath, new Blob([bytes], { type: MIME_TYPES[relativePath.split('.').pop()] }));
    },

    async copyFile(fromPath, toPath) {
      if (!blobsByPath.has(fromPath)) throw new Error(`fromPath does not exist: ${fromPath}`);
      await writeBlob(toPath, blobsByPath.get(fromPath));
    },

    async deleteDirectory(relativePath) {
      const paths = listPathsBelow(relativePath);
      await delMany(paths, store);
      paths.forEach((path) => blobsByPath.delete(path));
    },

    async listDirectory(relativePath) {
      const names = listPathsBelow(relativePath).map((path) => path.slice(relativePath.length + 1).split('/')[0]);
      return [...new Set(names)];
    },

    async getAvailableBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    // In the browser a cached file is an object URL, which lasts only as long as the page.
    async moveCachedFile(uri, toPath) {
      const response = await fetch(uri);
      await writeBlob(toPath, await response.blob());
      URL.revokeObjectURL(uri);
    },

    async deleteCachedFile(uri) {
      URL.revokeObjectURL(uri);
    },

    async deleteCacheDirectory() {},
  };
}
