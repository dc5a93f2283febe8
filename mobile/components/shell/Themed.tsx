import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, SchemeContext } from '../../lib/theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.paper } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.paper } },
};

/** Follows the system's theme, also in what shows behind a screen while it slides or turns. */
export function Themed({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].paper), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style="auto" />
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
    </SchemeContext>
  );
}
