import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './tokens';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

/** The colour scheme of a subtree. `system` follows the phone's setting. */
export const ColorSchemeContext = createContext<'system' | 'light' | 'dark'>('system');

export function useTheme(): Theme {
  const preferredScheme = use(ColorSchemeContext);
  const systemScheme = useColorScheme();
  const scheme = preferredScheme === 'system' ? systemScheme : preferredScheme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
