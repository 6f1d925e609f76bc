import { isStorageFullError } from './errors';

/** Returns the maker's message for a failed write. */
export function describeSaveError(error) {
  return isStorageFullError(error)
    ? 'Your phone’s storage is full. Free up some space and try again.'
    : 'Your phone’s storage couldn’t be written to. Nothing was lost, so please try again.';
}
