import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DatabaseVersionError } from '@/lib/database/database';
import { logError } from '@/lib/log-error';
import type { Services } from '@/services/services';
import { AppContextProvider } from '@/store/app-context-provider';

import { FailureScreen } from './failure-screen';
import { RunningApp } from './running-app';
import { startApp, type Startup } from './start-app';
import { ThemeProvider } from './theme-provider';

// The splash screen stays until the theme, the fonts and the database are loaded.
SplashScreen.preventAutoHideAsync().catch((error: unknown) => logError('splash screen', error));

function describeStartupError(error: unknown): { title: string; message: string } {
  return error instanceof DatabaseVersionError
    ? {
        title: 'Update Daystrand',
        message:
          'Your records were saved by a newer version. They are untouched: update to open them.',
      }
    : {
        title: 'Couldn’t open your records',
        message: 'Nothing was deleted. Check that the phone has free storage, then try again.',
      };
}

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [startup, setStartup] = useState<Startup | null>(null);
  const isStarting = startup === null;

  useEffect(() => {
    if (isStarting) void startApp(services).then(setStartup);
    else SplashScreen.hide();
  }, [isStarting, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {startup?.status === 'failed' && (
            <ThemeProvider {...startup.preferences}>
              <FailureScreen
                {...describeStartupError(startup.error)}
                onRetry={() => setStartup(null)}
              />
            </ThemeProvider>
          )}
          {startup?.status === 'ready' && (
            <AppContextProvider value={startup.context}>
              <StoreProvider store={startup.store}>
                <RunningApp appLock={startup.appLock} />
              </StoreProvider>
            </AppContextProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
