import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';
import { radii, shadows, spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { createLoop } from './pet-animations';

interface SpeechBubbleProps {
  /** Null shows the typing dots. */
  text: string | null;
  align?: 'center' | 'left';
  style?: StyleProp<ViewStyle>;
}

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_LOOP = createLoop(
  {
    '0%, 60%, 100%': { opacity: 0.4, transform: [{ translateY: 0 }] },
    '30%': { opacity: 1, transform: [{ translateY: -3 }] },
  },
  1100,
);

function TypingDots(): ReactElement {
  const { t } = useTranslation('pet');
  const { colors } = useTheme();
  const isAnimationEnabled = useIsAnimationEnabled();

  return (
    <View accessible role="progressbar" aria-label={t('typing')} style={styles.dots}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[
            styles.dot,
            { backgroundColor: colors.secondaryText },
            isAnimationEnabled && { ...DOT_LOOP, animationDelay },
          ]}
        />
      ))}
    </View>
  );
}

export function SpeechBubble({ text, align = 'center', style }: SpeechBubbleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={[styles.bubble, { backgroundColor: colors.card }, style]}>
      {text === null ? (
        <TypingDots />
      ) : (
        <AppText testID="pet-speech" variant="callout" weight="medium" align={align}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: 310,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: typography.callout.lineHeight,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
