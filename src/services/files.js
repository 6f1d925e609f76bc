import { Directory, File, Paths } from 'expo-file-system';

function getFile(relativePath) {
  return new File(Paths.document, relativePath);
}

function createDestination(relativePath) {
  const file = getFile(relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Returns the file adapter. Paths are relative to the documents directory; URIs are absolute. */
export function createFiles() {
  return {
    getUri(relativePath) {
      return getFile(relativePath).uri;
    },

    async writeFile(relativePath, bytes) {
      createDestination(relativePath).write(bytes);
    },

    async copyFile(fromPath, toPath) {
      await getFile(fromPath).copy(createDestination(toPath), { overwrite: true });
    },

    async deleteDirectory(relativePath) {
      deleteIfPresent(new Directory(Paths.document, relativePath));
    },

    async listDirectory(relativePath) {
      const directory = new Directory(Paths.document, relativePath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async getAvailableBytes() {
      return Paths.availableDiskSpace;
    },

    async moveCachedFile(uri, toPath) {
      await new File(uri).move(createDestination(toPath), { overwrite: true });
    },

    async deleteCachedFile(uri) {
      deleteIfPresent(new File(uri));
    },

    async deleteCacheDirectory(name) {
      deleteIfPresent(new Directory(Paths.cache, name));
    },
  };
}
