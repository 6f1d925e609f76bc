import { createFileName } from '../template/fileName';
import { createNailList } from '../template/nailList';
import { useServices } from './useAppContext';
import { useExportFile } from './useExportFile';
import { useSettings } from './useSettings';

/** Returns `async shareNailList({ design, pattern })`, which rejects if the file cannot be written or shared. */
export function useShareNailList() {
  const { printing } = useServices();
  const { settings } = useSettings();
  const writeExportFile = useExportFile();

  return async function shareNailList({ design, pattern }) {
    const text = createNailList({ design: { ...design, units: settings.units }, pattern });
    const fileName = createFileName(design.name, 'nail-list.txt');
    const uri = await writeExportFile(design.id, fileName, new TextEncoder().encode(text));
    await printing.shareText(uri, fileName);
  };
}
