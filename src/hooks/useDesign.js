import { useDesignSelector } from './useDesignSelector';

/** Returns `{ design, pattern, progress, isProgressUnsaved }`, or undefined if no design has `designId`. */
export function useDesign(designId) {
  return useDesignSelector((store) => store.getEntry(designId));
}
