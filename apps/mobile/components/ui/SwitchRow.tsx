import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={rowProps.isDisabled}
          trackColor={{ false: colors.tertiaryText, true: colors.progressSafe }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
