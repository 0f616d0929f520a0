import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, shadows, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The screen-reader label. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'primary' | 'plain';
  /** Overrides the variant's icon colour. */
  color?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, surface } = {
    raised: {
      foreground: colors.text,
      surface: { backgroundColor: colors.card, boxShadow: shadows.raised },
    },
    primary: { foreground: colors.onPrimary, surface: { backgroundColor: colors.primary } },
    plain: { foreground: colors.tint, surface: null },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, surface]}
    >
      {isLoading ? (
        <ActivityIndicator color={foreground} />
      ) : (
        <Icon name={icon} color={color ?? foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
