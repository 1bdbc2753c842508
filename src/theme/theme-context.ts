import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from './colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: ColorTokens;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once per theme, and returns a hook that selects those of the current theme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: ColorTokens) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(LIGHT_COLORS), dark: buildStyles(DARK_COLORS) };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
