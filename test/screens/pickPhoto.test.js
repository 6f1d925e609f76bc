import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { emitAppStateEvent, mockAppState } from '../support/appState';
import { createCodedError } from '../support/errors';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';

const TIPS_TITLE = 'Close-up faces work best';
const RECOVERED_PHOTO = { uri: 'file:///cache/ImagePicker/camera.jpeg', width: 1200, height: 1600 };

let services;
let photos;

/** Keeps the next call of `mock` pending, and returns a function that lets it run. */
function deferNextCall(mock) {
  const implementation = mock.getMockImplementation();
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  mock.mockImplementationOnce((...callArguments) => resumed.then(() => implementation(...callArguments)));
  return async () => {
    resume();
    await advanceTime();
  };
}

async function openPickPhoto() {
  await renderApp(services);
  await pressControl('New design');
}

function queryCropScreen() {
  return screen.queryByLabelText('Photo crop');
}

beforeEach(() => {
  services = createFakeServices();
  ({ photos } = services);
  mockAppState();
});

it('opens on the tips, without a permission prompt', async () => {
  photos.setPermissionStatus('library', 'undetermined');
  await openPickPhoto();
  expect(screen.getByText(TIPS_TITLE)).toBeOnTheScreen();
  expect(photos.requestPermission).not.toHaveBeenCalled();
});

describe.each([
  ['library', 'Choose from library', 'Photo access is off'],
  ['camera', 'Take a photo', 'Camera access is off'],
])('the %s', (source, buttonLabel, deniedTitle) => {
  async function refusePrompt() {
    photos.setPermissionStatus(source, 'undetermined');
    await openPickPhoto();
    await pressControl(buttonLabel);
    photos.setPermissionStatus(source, 'denied');
  }

  it('leads to Crop', async () => {
    await openPickPhoto();
    await pressControl(buttonLabel);
    expect(photos.pickPhoto).toHaveBeenCalledWith(source);
    expect(queryCropScreen()).toBeOnTheScreen();
  });

  it('returns to the designs list when the picker is cancelled', async () => {
    photos.pickPhoto.mockResolvedValueOnce(null);
    await openPickPhoto();
    await pressControl(buttonLabel);
    expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  });

  it('shows a message instead of the picker when the prompt is refused', async () => {
    await refusePrompt();
    expect(screen.getByText(deniedTitle)).toBeOnTheScreen();
    expect(photos.pickPhoto).not.toHaveBeenCalled();
  });

  it('offers the system settings when the prompt is refused', async () => {
    await refusePrompt();
    await pressControl('Open settings');
    expect(photos.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('clears the message when the user returns having allowed access', async () => {
    await refusePrompt();
    photos.setPermissionStatus(source, 'granted');
    await emitAppStateEvent('change', 'active');
    expect(screen.getByText(TIPS_TITLE)).toBeOnTheScreen();
  });

  it('keeps the message when the user returns without allowing access', async () => {
    await refusePrompt();
    await emitAppStateEvent('change', 'active');
    expect(screen.getByText(deniedTitle)).toBeOnTheScreen();
  });
});

describe('one denied source', () => {
  it('leaves the camera usable when it is the library', async () => {
    photos.setPermissionStatus('library', 'denied');
    await openPickPhoto();
    await pressControl('Take a photo');
    expect(queryCropScreen()).toBeOnTheScreen();
  });

  it('leaves the tips in place when it is the camera', async () => {
    photos.setPermissionStatus('camera', 'denied');
    await openPickPhoto();
    expect(screen.getByText(TIPS_TITLE)).toBeOnTheScreen();
  });
});

describe('the camera picker rejects', () => {
  it.each([
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'No camera app found'],
    ['ERR_USER_REJECTED_PERMISSIONS', 'Photo access is off'],
  ])('with %s, and the screen says "%s"', async (code, expectedTitle) => {
    photos.pickPhoto.mockRejectedValueOnce(createCodedError('Call to launchCameraAsync has been rejected', code));
    await openPickPhoto();
    await pressControl('Take a photo');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('shows progress and disables both sources while it runs', async () => {
    deferNextCall(photos.importPhoto);
    await openPickPhoto();
    await pressControl('Choose from library');
    expect(screen.getByText('Preparing your photo')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(2);
  });

  it('does not start twice while the picker is opening', async () => {
    const resumePicker = deferNextCall(photos.pickPhoto);
    await openPickPhoto();
    await pressControl('Choose from library');
    await pressControl('Take a photo');
    await resumePicker();
    expect(photos.importPhoto).toHaveBeenCalledTimes(1);
  });

  it('does not open Crop after the user has gone back', async () => {
    const resumeImport = deferNextCall(photos.importPhoto);
    await openPickPhoto();
    await pressControl('Choose from library');
    await pressControl('Go back');
    await resumeImport();
    expect(queryCropScreen()).toBeNull();
  });

  it.each([
    ['Failed to load an image', 'ERR_IMAGE_LOADING_FAILED', 'That photo can’t be opened'],
    ['20000 x 20000 exceeds 250000000 pixels', 'ERR_PHOTO_TOO_LARGE', 'That photo is too large'],
    ['write failed: ENOSPC (No space left on device)', 'ERR_UNEXPECTED', 'Your phone is full'],
  ])('that fails with "%s" names the cause', async (message, code, expectedTitle) => {
    photos.importPhoto.mockRejectedValueOnce(createCodedError(message, code));
    await openPickPhoto();
    await pressControl('Choose from library');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('can follow one that failed', async () => {
    photos.importPhoto.mockRejectedValueOnce(new Error('Failed to load an image'));
    await openPickPhoto();
    await pressControl('Choose from library');
    await pressControl('Choose from library');
    expect(queryCropScreen()).toBeOnTheScreen();
  });

  it('that is abandoned leaves no file after a restart', async () => {
    await openPickPhoto();
    await pressControl('Choose from library');
    expect(services.files.listAllPaths()).toHaveLength(1);
    await restartApp(services);
    expect(services.files.listAllPaths()).toEqual([]);
  });
});

describe('the sample photo', () => {
  it('opens in Crop even when the library is denied', async () => {
    photos.setPermissionStatus('library', 'denied');
    await renderApp(services);
    await pressControl('Try a sample photo');
    expect(queryCropScreen()).toBeOnTheScreen();
  });

  it('goes back from Crop to the list', async () => {
    await renderApp(services);
    await pressControl('Try a sample photo');
    await pressControl('Go back');
    expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  });
});

describe('at start-up', () => {
  it('a photo taken while Android destroyed the activity opens in Crop', async () => {
    photos.getPendingPhoto.mockResolvedValueOnce(RECOVERED_PHOTO);
    await renderApp(services);
    expect(photos.importPhoto).toHaveBeenCalledWith(RECOVERED_PHOTO, expect.any(Function));
    expect(queryCropScreen()).toBeOnTheScreen();
  });

  it('the cache is kept while it holds a recovered photo', async () => {
    photos.getPendingPhoto.mockResolvedValueOnce(RECOVERED_PHOTO);
    deferNextCall(photos.importPhoto);
    await renderApp(services);
    expect(photos.clearCache).not.toHaveBeenCalled();
  });

  it('the cache is cleared when there is no photo to recover', async () => {
    await renderApp(services);
    expect(photos.clearCache).toHaveBeenCalledTimes(1);
  });
});

describe('a failed recovery at start-up', () => {
  const RECOVERY_ERROR_TITLE = 'Your photo didn’t come through';

  beforeEach(async () => {
    photos.getPendingPhoto.mockRejectedValueOnce(new Error('Failed to read a file'));
    await renderApp(services);
  });

  it('shows a message', () => {
    expect(screen.getByText(RECOVERY_ERROR_TITLE)).toBeOnTheScreen();
  });

  it('clears the cache', () => {
    expect(photos.clearCache).toHaveBeenCalledTimes(1);
  });

  it('no longer shows the message after the next photo', async () => {
    await pressControl('Take a photo');
    await pressControl('Go back');
    expect(screen.getByText(TIPS_TITLE)).toBeOnTheScreen();
  });

  it('leaves the list usable', async () => {
    await pressControl('Go back');
    expect(screen.getByRole('button', { name: 'New design' })).toBeEnabled();
  });
});
