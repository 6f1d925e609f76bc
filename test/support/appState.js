import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const registrations = new Set();

/** Records the listeners that the app adds from now on, for emitAppStateEvent. */
export function mockAppState() {
  registrations.clear();
  AppState.addEventListener.mockImplementation((type, listener) => {
    const registration = { type, listener };
    registrations.add(registration);
    return { remove: () => registrations.delete(registration) };
  });
}

export async function emitAppStateEvent(eventType, state) {
  const matches = [...registrations].filter(({ type }) => type === eventType);
  await act(async () => matches.forEach(({ listener }) => listener(state)));
}
