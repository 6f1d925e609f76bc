import { pressControl } from './actions.mjs';

/** Starts a new design and answers the library picker with the file content `buffer`. */
export async function pickFile(page, buffer, mimeType = 'image/jpeg') {
  await pressControl(page, 'New design');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles({ name: 'photo', mimeType, buffer });
}

/** Resolves to the centre of the crop mask, in page coordinates. */
export async function getMaskCentre(page) {
  const { x, y, width, height } = await page.getByLabel('Photo crop').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the photo on the Crop screen with the mouse. */
export async function dragPhoto(page, offsetX, offsetY) {
  const { x, y } = await getMaskCentre(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 12 });
  await page.mouse.up();
}

export async function zoomIn(page, stepCount) {
  for (let step = 0; step < stepCount; step++) await pressControl(page, 'Zoom in');
}
