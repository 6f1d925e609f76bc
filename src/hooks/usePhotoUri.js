import { useServices } from './useServices';

/** Returns the absolute URI of a stored photo. */
export function usePhotoUri(sourceImagePath) {
  return useServices().files.getUri(sourceImagePath);
}
