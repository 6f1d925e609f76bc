import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from './src/hooks/useAppContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import { BoardSettingsScreen } from './src/screens/BoardSettings';
import { CropScreen } from './src/screens/Crop';
import { DesignDetailScreen } from './src/screens/DesignDetail';
import { DesignsScreen } from './src/screens/Designs';
import { GeneratingScreen } from './src/screens/Generating';
import { PickPhotoScreen } from './src/screens/PickPhoto';
import { PrintTemplateScreen } from './src/screens/PrintTemplate';
import { ReplayScreen } from './src/screens/Replay';
import { SettingsScreen } from './src/screens/Settings';
import { ThreadingGuideScreen } from './src/screens/ThreadingGuide';
import { UnexpectedErrorScreen } from './src/screens/UnexpectedError';
import { ZoomScreen } from './src/screens/Zoom';

const Stack = createNativeStackNavigator();

// On iOS 26 the back swipe starts anywhere by default, which would take drags from sliders and the crop.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** `services` holds every device capability; docs/architecture.md lists them. */
export default function App({ services }) {
  const { context, isReady } = useAppStartup(services);
  if (!isReady) return null;

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <ActionSheetProvider>
              <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                    <Stack.Screen name="Designs" component={DesignsScreen} />
                    <Stack.Screen name="PickPhoto" component={PickPhotoScreen} />
                    <Stack.Screen name="Crop" component={CropScreen} />
                    <Stack.Screen name="BoardSettings" component={BoardSettingsScreen} />
                    <Stack.Screen name="Generating" component={GeneratingScreen} />
                    <Stack.Screen name="DesignDetail" component={DesignDetailScreen} />
                    <Stack.Screen name="Zoom" component={ZoomScreen} options={{ animation: 'fade' }} />
                    <Stack.Screen name="Replay" component={ReplayScreen} />
                    <Stack.Screen name="PrintTemplate" component={PrintTemplateScreen} />
                    <Stack.Screen name="ThreadingGuide" component={ThreadingGuideScreen} />
                    <Stack.Screen name="Settings" component={SettingsScreen} />
                  </Stack.Navigator>
                </NavigationContainer>
              </ErrorBoundary>
            </ActionSheetProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
