import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, withOpacity } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

const TONE_COLORS = {
  neutral: 'secondaryText',
  positive: 'positive',
  warning: 'warning',
  negative: 'negative',
  premium: 'premium',
  raised: 'text',
} as const;

interface TagProps {
  label: string;
  /** `raised` is an opaque pill for use over artwork. */
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  iconColor?: string;
}

export function Tag({ label, tone = 'neutral', icon, iconColor }: TagProps): ReactElement {
  const { colors, isDark } = useTheme();
  const foreground = TONE_COLORS[tone];
  const backgroundColor =
    tone === 'raised' ? colors.card : withOpacity(colors[foreground], isDark ? 0.16 : 0.08);
  return (
    <View style={[styles.tag, tone === 'raised' && styles.raised, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={iconColor ?? colors[foreground]} />}
      <AppText variant="secondary" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  raised: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
