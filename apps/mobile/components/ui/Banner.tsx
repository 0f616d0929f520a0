import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

const TONES = {
  info: { color: 'tint', fill: 'tintedFill', icon: 'info' },
  positive: { color: 'positive', fill: 'positiveFill', icon: 'checkCircle' },
  warning: { color: 'warning', fill: 'warningFill', icon: 'warning' },
  negative: { color: 'negative', fill: 'negativeFill', icon: 'error' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[TONES[tone].color];
  const backgroundColor = colors[TONES[tone].fill];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <View
        accessible
        role={tone === 'negative' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title !== undefined && (
          <AppText variant="callout" weight="semibold">
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color="text">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { maxWidth: '42%', marginRight: -spacing.md },
});
