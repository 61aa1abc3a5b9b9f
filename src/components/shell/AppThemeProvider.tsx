import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DialogHost, ToastHost } from '@/components/ui';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { Appearance } from '@/types/settings';
import { createPaperTheme } from './createPaperTheme';

interface AppThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

function createNavigationTheme({ isDark, colors }: Theme): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    // The root view shows behind screen transitions and the keyboard's rounded corners.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <PaperProvider theme={paperTheme}>
          <DialogHost>{children}</DialogHost>
        </PaperProvider>
      </NavigationThemeProvider>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ToastHost />
    </ThemeContext>
  );
}
