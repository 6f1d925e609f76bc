import { getExportDirectory } from '../storage/filePaths';
import { useServices } from './useAppContext';

/** Returns `async writeExportFile(designId, fileName, bytes)`, which resolves to the URI of the stored file. */
export function useExportFile() {
  const { files } = useServices();

  return async function writeExportFile(designId, fileName, bytes) {
    const path = `${getExportDirectory(designId)}/${fileName}`;
    await files.writeFile(path, bytes);
    return files.getUri(path);
  };
}
