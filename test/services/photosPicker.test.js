import * as ImagePicker from 'expo-image-picker';

import { getPendingPhoto, getPermissionStatus, pickPhoto, requestPermission } from '../../src/services/photosPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const PHOTO = { uri: 'file:///cache/ImagePicker/a.heic', width: 4032, height: 3024 };
const PICKER_RESULT = { canceled: false, assets: [{ ...PHOTO, fileName: 'IMG_0001.heic', mimeType: 'image/heic' }] };

beforeEach(() => jest.resetAllMocks());

describe.each([
  [
    'library',
    ImagePicker.getMediaLibraryPermissionsAsync,
    ImagePicker.requestMediaLibraryPermissionsAsync,
    ImagePicker.launchImageLibraryAsync,
  ],
  [
    'camera',
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
    ImagePicker.launchCameraAsync,
  ],
])('the %s', (source, getPermissionMock, requestPermissionMock, launchMock) => {
  it('reports its permission status', async () => {
    getPermissionMock.mockResolvedValue({ status: 'denied', granted: false });
    expect(await getPermissionStatus(source)).toBe('denied');
  });

  it.each([true, false])('reports granted = %s from the prompt', async (granted) => {
    requestPermissionMock.mockResolvedValue({ granted });
    expect(await requestPermission(source)).toBe(granted);
  });

  it('returns the URI and size of the picked photo', async () => {
    launchMock.mockResolvedValue(PICKER_RESULT);
    expect(await pickPhoto(source)).toEqual(PHOTO);
  });

  it('asks for still images at quality 1, which the picker does not recompress', async () => {
    launchMock.mockResolvedValue(PICKER_RESULT);
    await pickPhoto(source);
    expect(launchMock).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  it('returns null when the user cancels', async () => {
    launchMock.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPhoto(source)).toBeNull();
  });
});

describe('getPendingPhoto', () => {
  it.each([
    ['a photo', PICKER_RESULT, PHOTO],
    ['no result', null, null],
    ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed to parse PhotoPicker result' }, null],
  ])('handles %s', async (_, pendingResult, expectedPhoto) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
    expect(await getPendingPhoto()).toEqual(expectedPhoto);
  });
});
