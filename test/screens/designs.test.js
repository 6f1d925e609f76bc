import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import {
  chooseMenuItem,
  openDesign,
  pressControl,
  renderApp,
  renderAppWithDesign,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createTestPattern, listStoredRecords, seedDesign, seedSettings } from '../support/seedDesign';
import { failReads, failWrites } from '../support/storage';

async function chooseCardMenuItem(label) {
  await pressControl('Options for Portrait');
  await chooseMenuItem(label);
}

describe('cards', () => {
  it.each([
    ['a draft', { status: 'draft' }, 'Draft, not generated yet'],
    ['a failure', { status: 'failed' }, 'Generation failed'],
    ['a design killed while generating', { status: 'generating' }, 'Generation failed'],
    ['a pattern without lines', { pattern: createTestPattern({ lineCount: 0 }) }, 'No lines to thread'],
    ['a ready design', {}, 'Ready to start'],
    ['a design in progress', { progress: { currentLine: 1412 } }, 'Resume · line 1412 of 3000'],
    ['a finished design', { progress: { currentLine: 3000, completed: true } }, 'Finished'],
  ])('labels %s', async (_, options, expected) => {
    await renderAppWithDesign(options);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the size in the chosen units', async () => {
    const services = createFakeServices();
    await seedSettings(services, { units: 'cm' });

    await renderAppWithDesign({ boardSizeMm: 457 }, services);

    expect(screen.getByText('Round · 45.7 cm')).toBeOnTheScreen();
  });

  it('generates a failed design with Retry', async () => {
    await renderAppWithDesign({ status: 'generating', maxLines: 500 });

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Start threading' })).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('stores the new name from a long press', async () => {
    const services = await renderAppWithDesign();
    fireEvent(screen.getByRole('button', { name: /^Portrait, / }), 'longPress');
    await chooseMenuItem('Rename');

    await typeText('Name', ' Grandma ');
    await pressControl('Save');

    await restartApp(services);
    expect(screen.getByText('Grandma')).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    const services = await renderAppWithDesign();
    await chooseCardMenuItem('Rename');

    await typeText('Name', '  ');
    await pressControl('Save');

    expect(screen.getByText('Name 1–60 characters')).toBeOnTheScreen();
    expect(listStoredRecords(services, 'design')).toMatchObject([{ name: 'Portrait' }]);
  });

  it('keeps the typed name and names the cause when the phone is full', async () => {
    failWrites(await renderAppWithDesign(), 'design:');
    await chooseCardMenuItem('Rename');

    await typeText('Name', 'Grandma');
    await pressControl('Save');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grandma');
  });
});

describe('deleting', () => {
  it('states the current line in the confirmation', async () => {
    await renderAppWithDesign({ progress: { currentLine: 1412 } });

    await chooseCardMenuItem('Delete');

    expect(screen.getByText(/You are on line 1412 of 3000/)).toBeOnTheScreen();
  });

  it('keeps the design when cancelled', async () => {
    const services = await renderAppWithDesign();
    await chooseCardMenuItem('Delete');

    await pressControl('Cancel');

    expect(listStoredRecords(services, 'design')).toHaveLength(1);
  });

  it('removes the design, its files and cached copies when confirmed', async () => {
    const services = await renderAppWithDesign();
    await chooseCardMenuItem('Delete');
    services.photos.clearCache.mockClear();

    await pressControl('Delete');

    expect(screen.getByText('No designs yet')).toBeOnTheScreen();
    expect(services.files.listAllPaths()).toEqual([]);
    expect(services.photos.clearCache).toHaveBeenCalledTimes(1);
  });
});

describe('unreadable data', () => {
  it('lists a design after Try again once it can be read', async () => {
    const services = createFakeServices();
    await seedDesign(services, { id: 'a' });
    const endFailure = failReads(services, 'design:a');
    await renderApp(services);
    expect(screen.getByText(/One design couldn’t be read/)).toBeOnTheScreen();

    endFailure();
    await pressControl('Try again');

    expect(screen.getByText('Portrait')).toBeOnTheScreen();
  });

  it('does not show an empty list when storage cannot be read at all', async () => {
    const services = createFakeServices();
    services.keyValueStore.getAllKeys = () => Promise.reject(new Error('Database error'));

    await renderApp(services);

    expect(screen.getByText('Designs couldn’t be read')).toBeOnTheScreen();
  });
});

it('returns to the designs after an unexpected error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderAppWithDesign({ pattern: createTestPattern({ lineCount: 1, sequence: [999, 0] }) });
  await openDesign();
  await pressControl('Replay build');

  await pressControl('Back to my designs');

  expect(screen.getByText('Ready to start')).toBeOnTheScreen();
  consoleError.mockRestore();
});
