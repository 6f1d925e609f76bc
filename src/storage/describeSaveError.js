import { isStorageFullError } from './errors';

export const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free up some space and try again.';

/** Returns the maker's message for a failed write. */
export function describeSaveError(error) {
  return isStorageFullError(error)
    ? STORAGE_FULL_MESSAGE
    : 'Your phone’s storage couldn’t be written to. Nothing was lost, so please try again.';
}
