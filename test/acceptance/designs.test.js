import { screen } from '@testing-library/react-native';

import { openDesign, pressControl, renderApp, renderAppWithDesign, restartApp, typeText } from '../support/renderApp';

it('shows an empty list with a New design button on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New design' })).toBeEnabled();
});

it('resets progress to 0 after edited settings are confirmed', async () => {
  const services = await renderAppWithDesign({ progress: { currentLine: 1200 } });
  await openDesign();
  await pressControl('Edit settings');
  await typeText('Max lines', '500');
  await pressControl('Generate');

  await pressControl('Regenerate and reset progress');

  expect(screen.getByRole('button', { name: 'Start threading' })).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.getByText('Ready to start')).toBeOnTheScreen();
});
