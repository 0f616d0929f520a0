import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, withOpacity } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './Icon';
import type { IconName } from './icon-names';

interface IconTileProps {
  icon: IconName;
  /** A `#RRGGBB` colour. */
  color: string;
  size?: number;
}

export function IconTile({ icon, color, size = sizes.tile }: IconTileProps): ReactElement {
  const { isDark } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: (radii.tile * size) / sizes.tile,
    backgroundColor: withOpacity(color, isDark ? 0.2 : 0.14),
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
