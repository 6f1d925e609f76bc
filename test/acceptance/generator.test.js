import { screen } from '@testing-library/react-native';

import { createGreyPixels } from '../fakes/photos';
import { createFakeServices } from '../fakes/services';
import { openNewBoardSettings } from '../support/createFlow';
import { pressControl, typeText } from '../support/renderApp';
import { listStoredRecords } from '../support/seedDesign';

function createServicesWithGreyPhoto(grey) {
  const services = createFakeServices();
  services.photos.setPixels(createGreyPixels(() => grey));
  return services;
}

it('disables Generate and names the range for a nail count of 50', async () => {
  await openNewBoardSettings();

  await typeText('Nails', '50');

  expect(screen.getByText('Nail count 60–400')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

it('generates a round 400 mm board with 200 nails and at most 3000 lines, and shows thread and hours', async () => {
  const services = await openNewBoardSettings();
  await typeText('Diameter', '400');

  await pressControl('Generate');

  const [pattern] = listStoredRecords(services, 'pattern');
  expect(listStoredRecords(services, 'design')).toMatchObject([
    { status: 'ready', shape: 'round', boardSizeMm: 400, nailCount: 200, maxLines: 3000 },
  ]);
  expect(pattern.lineCount).toBeGreaterThan(500);
  expect(pattern.lineCount).toBeLessThanOrEqual(3000);
  expect(screen.getByText(`${pattern.threadLengthM.toFixed(1)} m`)).toBeOnTheScreen();
  expect(screen.getByText(`${pattern.estimatedHours} h`)).toBeOnTheScreen();
});

it('stops early with "No more improvement" for a plain white photo and black thread', async () => {
  await openNewBoardSettings(createServicesWithGreyPhoto(255));

  await pressControl('Generate');

  expect(screen.getByText('No more improvement')).toBeOnTheScreen();
});

it('suggests black thread when white is chosen for a bright photo', async () => {
  await openNewBoardSettings(createServicesWithGreyPhoto(200));

  await pressControl('White thread', 'radio');

  expect(screen.getByText(/This photo is bright\. Black thread/)).toBeOnTheScreen();
});
