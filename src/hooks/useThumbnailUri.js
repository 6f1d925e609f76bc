import { getThumbnailPath } from '../storage/filePaths';
import { useServices } from './useAppContext';

/** Returns the URI of the stored picture of a ready design's pattern. */
export function useThumbnailUri({ id, patternSummary }) {
  return useServices().files.getUri(getThumbnailPath(id, patternSummary.checksum));
}
