import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { pressControl, renderApp, restartApp } from '../support/renderApp';
import { readStoredRecord } from '../support/seedDesign';

async function buyAdRemoval() {
  const services = await renderApp();
  expect(screen.getByText('Ad')).toBeOnTheScreen();
  await pressControl('Settings');
  await pressControl('Remove ads · $2.99');
  return services;
}

it('shows no banner after buying Remove ads and restarting', async () => {
  await restartApp(await buyAdRemoval());

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
});

it('brings the flag back with Restore after a reinstall', async () => {
  const { billing } = await buyAdRemoval();
  const reinstalledServices = await restartApp(createFakeServices({ billing }));
  await pressControl('Settings');

  await pressControl('Restore purchase');

  expect(readStoredRecord(reinstalledServices, 'settings').adsRemoved).toBe(true);
});
