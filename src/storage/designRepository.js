import { getSequenceChecksum } from './checksum';
import { DESIGNS_DIRECTORY, getDesignDirectory, getThumbnailDirectory, getThumbnailPath } from './filePaths';

/**
 * Reads and writes designs in an order that survives a kill between any two writes.
 *
 * The design record is the commit point of every change. What it refers to is written before it, and what it
 * no longer refers to is removed after it. A failed removal is ignored: the data is unreferenced by then.
 */
export function createDesignRepository({ records, files }) {
  function writeDesign(design) {
    return records.design.write(design, design.id);
  }

  async function updateIndex(keys) {
    const designIds = records.design.findIds(keys).sort();
    const index = await records.index.read();
    if (String(designIds) !== String(index?.designIds ?? [])) await records.index.write({ designIds });
  }

  async function refreshIndex() {
    await updateIndex(await records.listKeys());
  }

  function removeDependentData(designId) {
    return Promise.allSettled([
      records.pattern.remove(designId),
      records.progress.remove(designId),
      files.deleteDirectory(getDesignDirectory(designId)),
    ]);
  }

  /** Removes the data of abandoned flows and interrupted deletions. An unreadable design keeps its key, so its data stays. */
  async function removeOrphans(keys) {
    const designIds = new Set(records.design.findIds(keys));
    const ownerIds = new Set([
      ...records.pattern.findIds(keys),
      ...records.progress.findIds(keys),
      ...(await files.listDirectory(DESIGNS_DIRECTORY)),
    ]);
    await Promise.all([...ownerIds].filter((designId) => !designIds.has(designId)).map(removeDependentData));
  }

  return {
    /** Resolves to the ids that have a design key and those that have a pattern key, after repairing the index. */
    async listIds() {
      const keys = await records.listKeys().catch(() => null);
      if (keys) {
        await Promise.allSettled([updateIndex(keys), removeOrphans(keys)]);
        return { designIds: records.design.findIds(keys), patternIds: records.pattern.findIds(keys) };
      }
      const index = await records.index.read();
      if (!index) throw new Error('Neither the list of keys nor designIndex could be read');
      return { designIds: index.designIds, patternIds: index.designIds };
    },

    readDesign: (designId) => records.design.read(designId),

    /** Resolves to the pattern that `design` refers to, or null. */
    async readPattern({ id, patternSummary }) {
      const pattern = await records.pattern.read(id);
      const isMatching =
        pattern?.lineCount === patternSummary.lineCount &&
        getSequenceChecksum(pattern.sequence) === patternSummary.checksum;
      return isMatching ? pattern : null;
    },

    /** Resolves to the progress made on the pattern that `design` refers to, or null. */
    async readProgress({ id, patternSummary }) {
      const progress = await records.progress.read(id);
      const isMatching =
        progress?.patternChecksum === patternSummary.checksum && progress.currentLine <= patternSummary.lineCount;
      return isMatching ? progress : null;
    },

    async insertDesign(design) {
      await writeDesign(design);
      // The next start repairs an index that could not be written.
      await Promise.allSettled([refreshIndex()]);
    },

    writeDesign,

    /** Writes `design`, which has no patternSummary, and removes the pattern and progress that it had. */
    async resetDesign(design) {
      await writeDesign(design);
      await Promise.allSettled([
        records.progress.remove(design.id),
        records.pattern.remove(design.id),
        files.deleteDirectory(getThumbnailDirectory(design.id)),
      ]);
    },

    async writePattern({ design, pattern, thumbnailPng }) {
      await records.pattern.write(pattern, design.id);
      await files.writeFile(getThumbnailPath(design.id, design.patternSummary.checksum), thumbnailPng);
      await writeDesign(design);
    },

    writeProgress: ({ id, patternSummary }, progress) =>
      records.progress.write({ ...progress, designId: id, patternChecksum: patternSummary.checksum }, id),

    /** Copies the photo of `design` for the design `copyId`, and resolves to the copy's path. */
    async copyPhoto(design, copyId) {
      const copyPath = design.sourceImagePath.replace(getDesignDirectory(design.id), getDesignDirectory(copyId));
      await files.copyFile(design.sourceImagePath, copyPath);
      return copyPath;
    },

    async removeDesign(designId) {
      await records.design.remove(designId);
      await Promise.allSettled([removeDependentData(designId), refreshIndex()]);
    },
  };
}
