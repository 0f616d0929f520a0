import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that is an action rather than an option. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: string;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconColor,
  trailingIcon,
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const restingColor = isSelected === undefined ? 'tint' : 'text';
  const foreground = isSelected ? 'onPrimary' : restingColor;
  const leadingColor = isSelected ? undefined : iconColor;
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.card }]}>
        {icon && <Icon name={icon} size={16} color={leadingColor ?? colors[foreground]} />}
        <AppText
          variant="secondary"
          weight="semibold"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors[foreground]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
