import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createDesignStore } from '../storage/designStore';
import { createSettingsStore } from '../storage/settingsStore';
import { FONT_ASSETS } from '../styles/fontAssets';

/** Creates the value of AppContext, and keeps the splash screen up until fonts and settings have loaded. */
export function useAppStartup(services) {
  const [context] = useState(() => ({
    services,
    designStore: createDesignStore(services),
    settingsStore: createSettingsStore(services),
  }));
  const { settingsStore } = context;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useSyncExternalStore(settingsStore.subscribe, () => settingsStore.getState().isLoaded);
  const isReady = areSettingsLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    settingsStore.loadSettings();
  }, [settingsStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { context, isReady };
}
