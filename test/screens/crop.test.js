import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../fakes/services';
import { advanceTime, openDesign, pressControl, renderApp } from '../support/renderApp';
import { seedDesign } from '../support/seedDesign';

/** Gives a mask of 400 points. */
const STAGE_LAYOUT = { x: 0, y: 0, width: 432, height: 600 };

let services;

function getStage() {
  return screen.getByLabelText('Photo crop');
}

async function layOutStage() {
  fireEvent(getStage(), 'layout', { nativeEvent: { layout: STAGE_LAYOUT } });
  await advanceTime(500);
}

async function openCrop(imageSize = { width: 2000, height: 1000 }) {
  services.photos.pickPhoto.mockResolvedValueOnce({ uri: 'file:///cache/ImagePicker/photo.jpeg', ...imageSize });
  await renderApp(services);
  await pressControl('New design');
  await pressControl('Choose from library');
  await layOutStage();
}

async function dragPhoto(translationX, translationY) {
  fireGestureHandler(getByGestureTestId('pan'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, translationX, translationY },
    { state: State.END, translationX, translationY },
  ]);
  await advanceTime(500);
}

async function zoomIn(stepCount) {
  for (let step = 0; step < stepCount; step++) await pressControl('Zoom in');
}

function performAccessibilityAction(actionName) {
  fireEvent(getStage(), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Presses `buttonLabel`, and returns the crop whose pixels Board settings then reads. */
async function confirmCrop(buttonLabel = 'Next') {
  await pressControl(buttonLabel);
  return services.photos.readCropPixels.mock.lastCall[0].crop;
}

function matchCrop({ x, y, w, h }) {
  return { x: expect.closeTo(x, 5), y: expect.closeTo(y, 5), w: expect.closeTo(w, 5), h: expect.closeTo(h, 5) };
}

beforeEach(() => {
  services = createFakeServices();
});

describe('a new photo', () => {
  it('starts with the largest centred crop', async () => {
    await openCrop();
    expect(await confirmCrop()).toEqual({ x: 0.25, y: 0, w: 0.5, h: 1 });
  });

  it('starts round', async () => {
    await openCrop();
    expect(screen.getByRole('radio', { name: 'Round' })).toBeChecked();
  });

  it('hands the chosen shape to Board settings', async () => {
    await openCrop();
    await pressControl('Square', 'radio');
    await pressControl('Next');
    expect(screen.getByLabelText('Side')).toBeOnTheScreen();
  });

  it('moves the crop left when it is dragged right', async () => {
    await openCrop();
    await dragPhoto(100, 0);
    expect(await confirmCrop()).toEqual(matchCrop({ x: 0.125, y: 0, w: 0.5, h: 1 }));
  });

  it('stops a drag at the edge', async () => {
    await openCrop();
    await dragPhoto(-900, 300);
    expect(await confirmCrop()).toEqual(matchCrop({ x: 0.5, y: 0, w: 0.5, h: 1 }));
  });

  it('keeps the crop when the user returns from Board settings', async () => {
    await openCrop();
    await zoomIn(1);
    await pressControl('Next');
    await pressControl('Go back');
    expect(getStage()).toHaveAccessibilityValue({ text: /^Zoom 125%/ });
  });
});

describe('the zoom buttons', () => {
  it('zoom about the centre', async () => {
    await openCrop();
    await zoomIn(1);
    expect(await confirmCrop()).toEqual(matchCrop({ x: 0.3, y: 0.1, w: 0.4, h: 0.8 }));
  });

  it('set the position that the next drag starts from', async () => {
    await openCrop();
    await zoomIn(1);
    await dragPhoto(0, 25);
    expect(await confirmCrop()).toEqual(matchCrop({ x: 0.3, y: 0.05, w: 0.4, h: 0.8 }));
  });

  it('cannot zoom out of the largest crop', async () => {
    await openCrop();
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('cannot zoom in past the limit', async () => {
    await openCrop({ width: 120, height: 120 });
    await zoomIn(1);
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  });
});

describe('a screen reader', () => {
  it.each([
    ['increment', 'Zoom 156%, centred 50% across and 50% down'],
    ['decrement', 'Zoom 100%, centred 50% across and 50% down'],
    ['moveLeft', 'Zoom 125%, centred 46% across and 50% down'],
    ['moveRight', 'Zoom 125%, centred 54% across and 50% down'],
    ['moveUp', 'Zoom 125%, centred 50% across and 42% down'],
    ['moveDown', 'Zoom 125%, centred 50% across and 58% down'],
  ])('performs %s and reads "%s"', async (actionName, expectedText) => {
    await openCrop();
    await zoomIn(1);
    performAccessibilityAction(actionName);
    expect(getStage()).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe('the low-detail warning', () => {
  it('is absent at a side of 262 px', async () => {
    await openCrop();
    await zoomIn(6);
    expect(screen.queryByText(/Detail will be low/)).toBeNull();
  });

  it('suggests zooming out at a side of 210 px', async () => {
    await openCrop();
    await zoomIn(7);
    expect(screen.getByText('Detail will be low. Zoom out a little.')).toBeOnTheScreen();
  });

  it('names the photo when zooming out would not help', async () => {
    await openCrop({ width: 200, height: 150 });
    await zoomIn(1);
    expect(screen.getByText('Detail will be low. This photo is small.')).toBeOnTheScreen();
  });

  it('does not block Next', async () => {
    await openCrop({ width: 200, height: 150 });
    await pressControl('Next');
    expect(screen.getByText('Board settings')).toBeOnTheScreen();
  });
});

describe('a saved design', () => {
  const SAVED_CROP = { x: 0, y: 0.2137, w: 0.4173, h: 0.4173 };

  beforeEach(async () => {
    await seedDesign(services, { crop: SAVED_CROP, shape: 'square' });
    await renderApp(services);
    await openDesign();
    await pressControl('Edit settings');
    await pressControl(/crop/i);
    await layOutStage();
  });

  it('opens at its shape', () => {
    expect(screen.getByRole('radio', { name: 'Square' })).toBeChecked();
  });

  it('gets an untouched crop back exactly', async () => {
    expect(await confirmCrop('Done')).toEqual(SAVED_CROP);
  });

  it("gets its crop back exactly after a drag against the image's edge", async () => {
    await dragPhoto(50, 0);
    expect(await confirmCrop('Done')).toEqual(SAVED_CROP);
  });

  it('gets a moved crop', async () => {
    await dragPhoto(-400, 0);
    expect(await confirmCrop('Done')).toEqual(matchCrop({ ...SAVED_CROP, x: 0.4173 }));
  });

  it('keeps its crop when the user goes back instead', async () => {
    await zoomIn(1);
    expect(await confirmCrop('Go back')).toEqual(SAVED_CROP);
  });
});
