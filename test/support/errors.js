/** Returns an error as an Expo module rejects with. */
export function createCodedError(message, code = message) {
  return Object.assign(new Error(message), { code });
}
