import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, fontWeights, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the three smallest variants, otherwise `text`. */
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'sectionLabel'];
const DISPLAY_VARIANTS: TextVariant[] = ['amount', 'largeTitle', 'title'];

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
