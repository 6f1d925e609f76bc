import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

import App from '../../App';
import { createFakeServices } from '../fakes/services';
import { seedDesign } from './seedDesign';

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real App under fake timers, and resolves to `services` once the designs list has loaded. */
export async function renderApp(services = createFakeServices()) {
  jest.useFakeTimers();
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

/** Drops all in-memory state, and starts the app again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(services);
}

/** Presses the control whose accessibility label or text is `name`. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens Design detail from the list. */
export async function openDesign(name = 'Portrait') {
  await pressControl(new RegExp(`^${name}, `));
}

/** Chooses `label` in the open action sheet, which is native on iOS and drawn by the library on Android. */
export async function chooseMenuItem(label) {
  if (Platform.OS === 'ios') {
    const [{ options }, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    expect(options).toContain(label);
    await act(async () => onSelect(options.indexOf(label)));
  } else {
    await advanceTime(500);
    fireEvent.press(screen.getByText(label));
  }
  await advanceTime(500);
}

/** Starts the app with one stored design; `options` go to seedDesign. Resolves to the services. */
export async function renderAppWithDesign(options, services = createFakeServices()) {
  await seedDesign(services, options);
  return renderApp(services);
}

/** Drags the slider whose accessibility label is `label` to `value`. */
export async function dragSlider(label, value) {
  for (const eventName of ['slidingStart', 'valueChange', 'slidingComplete']) {
    fireEvent(screen.getByTestId(`${label} slider`, { includeHiddenElements: true }), eventName, value);
    await advanceTime(20);
  }
}
