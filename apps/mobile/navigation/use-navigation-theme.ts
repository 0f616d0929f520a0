import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { useTheme } from '@/theme/use-theme';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.tint,
      background: colors.screen,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
      notification: colors.negative,
    },
  };
}
