import { fireEvent, screen } from '@testing-library/react-native';

import { createGreyPixels } from '../fakes/photos';
import { createFakeServices } from '../fakes/services';
import { openNewBoardSettings } from '../support/createFlow';
import { advanceTime, openDesign, pressControl, renderAppWithDesign, restartApp, typeText } from '../support/renderApp';
import { createTestPattern, listStoredRecords, seedSettings } from '../support/seedDesign';
import { failWrites } from '../support/storage';

async function openEditedBoardSettings(options) {
  const services = await renderAppWithDesign({ maxLines: 500, ...options });
  await openDesign();
  await pressControl('Edit settings');
  return services;
}

describe('a new design', () => {
  it('starts from the defaults', async () => {
    await openNewBoardSettings();

    const values = ['Diameter', 'Nails', 'Thread thickness', 'Max lines'].map(
      (label) => screen.getByLabelText(label).props.value,
    );

    expect(values).toEqual(['500', '200', '0.5', '3000']);
  });

  it('stores values as people type them', async () => {
    const services = createFakeServices();
    await seedSettings(services, { units: 'cm' });
    await openNewBoardSettings(services);
    await typeText('Diameter', '45,7');
    await typeText('Thread thickness', '0,25');
    await typeText('Max lines', ' 500 ');

    await pressControl('Generate');

    expect(listStoredRecords(services, 'design')).toMatchObject([{ boardSizeMm: 457, threadMm: 0.25, maxLines: 500 }]);
  });

  it('fills the thickness from a preset', async () => {
    await openNewBoardSettings();

    await pressControl('Fine 0.15 mm', 'radio');

    expect(screen.getByLabelText('Thread thickness')).toHaveDisplayValue('0.15');
  });

  it('warns when nails are under 4 mm apart', async () => {
    await openNewBoardSettings();

    await typeText('Diameter', '200');

    expect(screen.getByText(/Nails are only 3 mm apart/)).toBeOnTheScreen();
  });

  it('shows the rounded count and the gap of a square', async () => {
    await openNewBoardSettings();
    await pressControl('Square', 'radio');

    await typeText('Nails', '202');

    expect(screen.getByText('Rounded to 204 nails, 51 a side. Nails are 9.6 mm apart.')).toBeOnTheScreen();
  });

  it('switches to white thread from the warning about a dark photo', async () => {
    const services = createFakeServices();
    services.photos.setPixels(createGreyPixels(() => 60));
    await openNewBoardSettings(services);

    await pressControl('Use white');

    expect(screen.getByRole('radio', { name: 'White thread' })).toBeChecked();
    expect(screen.queryByText(/This photo is dark/)).not.toBeOnTheScreen();
  });

  it('keeps typed values and takes the new shape after a change of crop', async () => {
    await openNewBoardSettings();
    await typeText('Diameter', '600');
    await pressControl('Change the crop');
    await pressControl('Square', 'radio');

    await pressControl('Done');

    expect(screen.getByLabelText('Side')).toHaveDisplayValue('600');
  });

  it('starts one generation for a double tap', async () => {
    const services = await openNewBoardSettings();
    const startJob = jest.spyOn(services.generator, 'startJob');
    await typeText('Max lines', '500');
    const button = screen.getByRole('button', { name: 'Generate' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(startJob).toHaveBeenCalledTimes(1);
  });

  it('keeps the form and names the cause when the phone is full', async () => {
    failWrites(await openNewBoardSettings(), 'design:');
    await typeText('Nails', '240');

    await pressControl('Generate');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nails')).toHaveDisplayValue('240');
  });
});

describe('editing', () => {
  it('keeps the pattern and progress for a change of name alone', async () => {
    await openEditedBoardSettings({ progress: { currentLine: 120 } });
    await typeText('Name', 'Grandma');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Grandma' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume · line 120 of 500' })).toBeOnTheScreen();
  });

  it('asks before replacing a pattern without progress', async () => {
    const services = await openEditedBoardSettings();
    await typeText('Nails', '120');

    await pressControl('Generate');

    expect(screen.getByText('Replace this pattern?')).toBeOnTheScreen();
    expect(listStoredRecords(services, 'design')).toMatchObject([{ nailCount: 200, status: 'ready' }]);
  });

  it('states the current line in the regenerate confirmation', async () => {
    await openEditedBoardSettings({ progress: { currentLine: 120 } });
    await typeText('Nails', '120');

    await pressControl('Generate');

    expect(screen.getByText(/You have reached line 120 of 500/)).toBeOnTheScreen();
  });

  it('asks before resetting the progress of a design whose pattern is lost', async () => {
    const services = await renderAppWithDesign({ id: 'a', progress: { currentLine: 120 } });
    services.keyValueStore.values.delete('pattern:a');
    await restartApp(services);
    await openDesign();
    await pressControl('Edit settings');
    await typeText('Nails', '120');

    await pressControl('Generate');

    expect(screen.getByText(/You have reached line 120 of 3000/)).toBeOnTheScreen();
  });

  it('generates a copy and leaves the original unchanged', async () => {
    const services = await openEditedBoardSettings({ id: 'a', progress: { currentLine: 120 } });
    await typeText('Nails', '120');
    await pressControl('Generate');

    await pressControl('Keep this one and make a copy');

    expect(listStoredRecords(services, 'design')).toMatchObject([
      { name: 'Portrait', nailCount: 200, status: 'ready' },
      { name: 'Portrait (copy)', nailCount: 120, status: 'ready' },
    ]);
    expect(listStoredRecords(services, 'progress')).toMatchObject([{ designId: 'a', currentLine: 120 }]);
  });

  it('does not ask before replacing a pattern without lines', async () => {
    await openEditedBoardSettings({ pattern: createTestPattern({ lineCount: 0, stopReason: 'noImprovement' }) });
    await pressControl('White thread', 'radio');

    await pressControl('Generate');

    expect(screen.getByRole('button', { name: 'Start threading' })).toBeOnTheScreen();
  });

  it('keeps typed values when leaving is declined', async () => {
    await openEditedBoardSettings();
    await typeText('Nails', '120');
    await pressControl('Go back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Nails')).toHaveDisplayValue('120');
  });

  it('returns to the unchanged design when changes are discarded', async () => {
    await openEditedBoardSettings();
    await typeText('Nails', '120');
    await pressControl('Go back');

    await pressControl('Discard');

    expect(screen.getByText('Round · 400 mm · 200 nails · 0.5 mm black thread')).toBeOnTheScreen();
  });
});
