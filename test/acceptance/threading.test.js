import { screen } from '@testing-library/react-native';

import { enterGuide, getInstructionText, pressVolumeKey, renderGuide, tapGuide } from '../support/guideActions';
import { openDesign, restartApp } from '../support/renderApp';

it('shows line 11 and speaks its nail when a volume button is pressed at line 10', async () => {
  const services = await renderGuide({ progress: { currentLine: 10 } });

  await pressVolumeKey(services);

  expect(getInstructionText()).toBe('Line 11: nail 170 → nail 7');
  expect(services.speech.getSpokenTexts().at(-1)).toBe('7');
});

it('resumes at line 1200 after the app is killed at line 1200', async () => {
  const services = await renderGuide({ design: { maxLines: 3000 }, progress: { currentLine: 1199 } });
  await tapGuide(0);

  await restartApp(services);
  await openDesign();

  expect(screen.getByRole('button', { name: 'Resume · line 1200 of 3000' })).toBeOnTheScreen();
  await enterGuide();
  expect(getInstructionText()).toMatch(/^Line 1200: /);
});
