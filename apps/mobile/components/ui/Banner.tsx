import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

/** An action with a longer label goes under the message, which it would squeeze. */
const MAX_INLINE_ACTION_LENGTH = 10;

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
  const isActionStacked = (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <View style={isActionStacked ? styles.stackedBody : styles.inlineBody}>
        <View
          accessible
          role={tone === 'negative' ? 'alert' : undefined}
          aria-live="polite"
          style={isActionStacked ? styles.stackedText : styles.inlineText}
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
        {action && (
          <Button
            {...action}
            variant="plain"
            size="small"
            style={isActionStacked ? styles.stackedAction : styles.inlineAction}
          />
        )}
      </View>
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
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1, gap: 2, paddingVertical: spacing.md },
  inlineAction: { maxWidth: '48%', marginRight: -spacing.md },
  stackedBody: { flex: 1 },
  stackedText: { gap: 2, paddingTop: spacing.md },
  stackedAction: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
