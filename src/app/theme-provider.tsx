import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createTheme, ThemeContext } from '@/hooks/use-theme';
import { logError } from '@/lib/log-error';
import type { Preferences } from '@/store/preferences-slice';

interface ThemeProviderProps extends Pick<Preferences, 'theme' | 'fontStep'> {
  children: ReactNode;
}

export function ThemeProvider({ theme, fontStep, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const value = useMemo(() => createTheme(colorScheme, fontStep), [colorScheme, fontStep]);
  const { background } = value.colors;

  useEffect(() => {
    // The window shows through during screen transitions and behind the keyboard.
    setBackgroundColorAsync(background).catch((error: unknown) => {
      logError('setting the window background', error);
    });
  }, [background]);

  return (
    <ThemeContext value={value}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
