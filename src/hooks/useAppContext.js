import { createContext, useContext } from 'react';

/** Holds `{ services, designStore, settingsStore }`, none of which changes identity. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useDesignStore() {
  return useContext(AppContext).designStore;
}

export function useSettingsStore() {
  return useContext(AppContext).settingsStore;
}
