import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, dragSlider, openDesign, pressControl, renderAppWithDesign } from '../support/renderApp';
import { findRedrawnLayers } from '../support/svgLayers';

async function openReplay() {
  await renderAppWithDesign({ maxLines: 2000 });
  await openDesign();
  await pressControl('Replay build');
}

function getShownLine() {
  return Number(screen.getByText(/^Line \d+$/, { includeHiddenElements: true }).props.children.split(' ')[1]);
}

it.each([
  [1, 10],
  [50, 500],
])('at %i× draws %i lines in two seconds', async (speed, expected) => {
  await openReplay();
  await dragSlider('Speed', speed);
  const startLine = getShownLine();

  await advanceTime(2000);

  expect((getShownLine() - startLine) / expected).toBeCloseTo(1, 1);
});

it('holds its line while paused', async () => {
  await openReplay();
  await advanceTime(500);
  await pressControl('Pause');
  await advanceTime(50);
  const pausedLine = getShownLine();

  await advanceTime(2000);

  expect(pausedLine).toBeGreaterThan(0);
  expect(getShownLine()).toBe(pausedLine);
});

it('moves to a scrubbed line', async () => {
  await openReplay();
  await pressControl('Pause');

  await dragSlider('Line', 1500);

  expect(getShownLine()).toBe(1500);
});

it('keeps playing after a screen reader moves the line', async () => {
  await openReplay();
  fireEvent(screen.getByLabelText('Line'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime(50);

  await advanceTime(1000);

  expect(getShownLine()).toBeGreaterThan(190);
});

it('starts from the beginning with Play again', async () => {
  await openReplay();
  await dragSlider('Line', 1990);
  await advanceTime(500);

  await pressControl('Play again');
  await advanceTime(50);
  await advanceTime(1000);

  expect(getShownLine() / 100).toBeCloseTo(1, 0);
});

describe('playing late in the pattern', () => {
  beforeEach(async () => {
    await openReplay();
    await dragSlider('Speed', 1);
    await dragSlider('Line', 1901);
  });

  it('redraws only the top layer', async () => {
    expect(await findRedrawnLayers(() => advanceTime(2000))).toEqual(['top-layer']);
  });

  it('moves 25 finished lines into the last thread layer alone', async () => {
    expect(await findRedrawnLayers(() => advanceTime(6000))).toEqual(['thread-layer-1800', 'top-layer']);
  });
});
