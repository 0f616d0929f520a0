import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { ICONS, type IconProps } from './icon-names';

/** SF Symbols fill their frame, whereas Material glyphs include this much padding. */
const PADDING_RATIO = 0.08;

export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const padding = size * PADDING_RATIO;
  return (
    <View aria-hidden style={{ padding }}>
      <SymbolView
        name={ICONS[name].ios}
        size={size - 2 * padding}
        weight="semibold"
        tintColor={color ?? colors.text}
      />
    </View>
  );
}
