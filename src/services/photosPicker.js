import * as ImagePicker from 'expo-image-picker';

// At quality 1 and without editing, the library picker copies the file and reads only its header.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const PICKER_CALLS_BY_SOURCE = {
  library: {
    getPermission: ImagePicker.getMediaLibraryPermissionsAsync,
    requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: ImagePicker.launchImageLibraryAsync,
  },
  camera: {
    getPermission: ImagePicker.getCameraPermissionsAsync,
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
  },
};

function getPickedPhoto(pickerResult) {
  if (!pickerResult?.assets) return null;
  const { uri, width, height } = pickerResult.assets[0];
  return { uri, width, height };
}

/** Returns 'granted', 'denied' or 'undetermined' for `source` ('library' or 'camera'), without a prompt. */
export async function getPermissionStatus(source) {
  const { status } = await PICKER_CALLS_BY_SOURCE[source].getPermission();
  return status;
}

/** Shows the system prompt if the system still allows one, and returns whether access is granted. */
export async function requestPermission(source) {
  const { granted } = await PICKER_CALLS_BY_SOURCE[source].requestPermission();
  return granted;
}

/** Returns `{ uri, width, height }` of the picker's cached copy, or null if the user cancels. */
export async function pickPhoto(source) {
  return getPickedPhoto(await PICKER_CALLS_BY_SOURCE[source].launch(PICKER_OPTIONS));
}

/** Returns the photo that was picked while Android had destroyed the activity, or null. Each is returned once. */
export async function getPendingPhoto() {
  return getPickedPhoto(await ImagePicker.getPendingResultAsync());
}
