import type { ReactElement } from 'react';

import { useTheme } from '@/theme/use-theme';

import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  return isChecked ? (
    <Icon name="checkCircle" size={24} color={colors.tint} />
  ) : (
    <Icon name="circle" size={24} color={colors.tertiaryText} />
  );
}
