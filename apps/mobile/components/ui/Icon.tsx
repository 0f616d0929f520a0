import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/use-theme';

import { ICONS, type IconProps } from './icon-names';

/** A decorative Material icon. Icon.ios.tsx draws the matching SF Symbol. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ICONS[name].android}
      size={size}
      color={color ?? colors.text}
    />
  );
}
