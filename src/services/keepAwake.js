import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Both calls reject once Android has destroyed the activity, when there is no window left to keep on.
function ignoreRejection() {}

export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync().catch(ignoreRejection),
    deactivate: () => deactivateKeepAwake().catch(ignoreRejection),
  };
}
