import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useAppState, useDeviceFlags } from '@/hooks/use-app';
import { ThemeContext, THEMES } from '@/theme';

import { useAppContext } from './app-context';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { services, flagsStore } = useAppContext();
  const storedAppearance = useAppState((state) =>
    state.loadStatus === 'ready' ? state.settings.appearance : null,
  );
  const cachedAppearance = useDeviceFlags((flags) => flags.cachedAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const appearance = storedAppearance ?? cachedAppearance;
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => services.system.setAppearance(appearance), [services, appearance]);
  useEffect(() => services.system.setBackgroundColor(theme.colors.background), [services, theme]);
  useEffect(() => {
    if (appearance !== cachedAppearance) flagsStore.setState({ cachedAppearance: appearance });
  }, [flagsStore, appearance, cachedAppearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
