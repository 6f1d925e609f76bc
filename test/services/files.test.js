import { Directory, File, Paths } from 'expo-file-system';

import { createFiles } from '../../src/services/files';
import { isStorageFullError } from '../../src/storage/errors';

// jest-expo backs expo-file-system with the library's own in-memory file system.
const files = createFiles();

async function readBytes(relativePath) {
  return [...(await new File(files.getUri(relativePath)).bytes())];
}

function createCachedFile(relativePath) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(Uint8Array.of(7));
  return file.uri;
}

afterEach(() => [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete()));

describe('the documents directory', () => {
  it('is the base of every relative path', () => {
    expect(files.getUri('designs/a/photo.webp')).toBe('file:///mock/document/designs/a/photo.webp');
  });

  it('gets the parent directories of a written file', async () => {
    await files.writeFile('designs/a/exports/template.pdf', Uint8Array.of(1, 2));
    expect(await readBytes('designs/a/exports/template.pdf')).toEqual([1, 2]);
  });

  it('keeps only the last write to a path', async () => {
    await files.writeFile('designs/a/file', Uint8Array.of(1, 2));
    await files.writeFile('designs/a/file', Uint8Array.of(3));
    expect(await readBytes('designs/a/file')).toEqual([3]);
  });

  it('keeps a copy after the original is deleted', async () => {
    await files.writeFile('designs/a/file', Uint8Array.of(1));
    await files.copyFile('designs/a/file', 'designs/b/file');
    await files.deleteDirectory('designs/a');
    expect(await readBytes('designs/b/file')).toEqual([1]);
  });

  it('lets a copy overwrite its destination', async () => {
    await files.writeFile('designs/a/file', Uint8Array.of(1));
    await files.writeFile('designs/b/file', Uint8Array.of(2));
    await files.copyFile('designs/a/file', 'designs/b/file');
    expect(await readBytes('designs/b/file')).toEqual([1]);
  });

  it('lists the names of direct children', async () => {
    await files.writeFile('designs/a/exports/file', Uint8Array.of(1));
    await files.writeFile('designs/b/file', Uint8Array.of(1));
    expect((await files.listDirectory('designs')).sort()).toEqual(['a', 'b']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await files.listDirectory('designs')).toEqual([]);
  });

  it('deletes a directory recursively', async () => {
    await files.writeFile('designs/a/exports/file', Uint8Array.of(1));
    await files.deleteDirectory('designs/a');
    expect(await files.listDirectory('designs')).toEqual([]);
  });

  it('accepts the deletion of a missing directory', async () => {
    await expect(files.deleteDirectory('designs/missing')).resolves.toBeUndefined();
  });
});

describe('the cache directory', () => {
  it('moves a file to the documents directory', async () => {
    const uri = createCachedFile('ImageManipulator/a.webp');
    await files.moveCachedFile(uri, 'designs/a/photo.webp');
    expect([new File(uri).exists, await readBytes('designs/a/photo.webp')]).toEqual([false, [7]]);
  });

  it('deletes only the named subdirectory', async () => {
    createCachedFile('ImagePicker/a.jpg');
    createCachedFile('Other/b.jpg');
    await files.deleteCacheDirectory('ImagePicker');
    expect(new Directory(Paths.cache).list().map((entry) => entry.name)).toEqual(['Other']);
  });
});

describe('isStorageFullError', () => {
  it.each([
    ["Call to function 'FileSystemFile.write' has been rejected.\n→ Caused by: write failed: ENOSPC", true],
    ['java.nio.file.FileSystemException: /data/photo.webp: No space left on device', true],
    ['database or disk is full (code 13 SQLITE_FULL)', true],
    ['You can’t save the file “photo.webp” because the volume “User” is out of space.', true],
    ['“photo.webp” couldn’t be copied to “designs” because there isn’t enough space.', true],
    ['Failed to load an image', false],
  ])('for the message %j is %s', (message, expected) => {
    expect(isStorageFullError(new Error(message))).toBe(expected);
  });
});
