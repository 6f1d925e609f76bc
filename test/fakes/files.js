const DOCUMENTS_URI = 'file:///documents/';

/** Returns an in-memory stand-in for the part of src/services/files.js that works on the documents directory. */
export function createFakeFiles() {
  const bytesByPath = new Map();

  function getBytes(path) {
    if (!bytesByPath.has(path)) throw new Error(`ENOENT: no such file: ${path}`);
    return bytesByPath.get(path);
  }

  function listPathsBelow(directoryPath) {
    return [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getUri(relativePath) {
      return DOCUMENTS_URI + relativePath;
    },

    async writeFile(relativePath, bytes) {
      bytesByPath.set(relativePath, Uint8Array.from(bytes));
    },

    async copyFile(fromPath, toPath) {
      bytesByPath.set(toPath, getBytes(fromPath));
    },

    async deleteDirectory(relativePath) {
      listPathsBelow(relativePath).forEach((path) => bytesByPath.delete(path));
    },

    async listDirectory(relativePath) {
      const names = listPathsBelow(relativePath).map((path) => path.slice(relativePath.length + 1).split('/')[0]);
      return [...new Set(names)];
    },

    /** Test helper: returns the bytes at a URI from `getUri`. */
    readFile(uri) {
      return getBytes(uri.replace(DOCUMENTS_URI, ''));
    },

    /** Test helper: returns the relative path of every file, sorted. */
    listAllPaths() {
      return [...bytesByPath.keys()].sort();
    },
  };
}
