import { useServices } from './useAppContext';

/** Returns the absolute URI of a stored photo. */
export function usePhotoUri(sourceImagePath) {
  return useServices().files.getUri(sourceImagePath);
}
