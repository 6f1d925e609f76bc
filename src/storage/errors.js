// Android reports ENOSPC for files and SQLITE_FULL for AsyncStorage. iOS reports one of Foundation's two sentences.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|SQLITE_FULL|disk is full|enough space|out of space/i;

/** Returns whether `error` came from a write to a full device. The native modules give no code for it. */
export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(error.message);
}
