import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { getFillPercent, getProgressColor } from './progress';

const MAX_DISPLAYED_PERCENT = 999;

interface ProgressRingProps {
  /** 1 is full. Values above 1 fill the ring in the over-limit colour. */
  progress: number;
  label: string;
  size?: number;
  color?: string;
  /** Replaces the percentage in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 72,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fillPercent = getFillPercent(progress);
  const percent = Math.max(fillPercent, Math.round(progress * 100) || 0);
  const isCapped = percent > MAX_DISPLAYED_PERCENT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fillPercent}
    >
      <AnimatedCircularProgress
        size={size}
        width={Math.round(size / 8)}
        prefill={fillPercent}
        fill={fillPercent}
        duration={isMotionReduced ? 0 : 500}
        rotation={0}
        lineCap="round"
        tintColor={color ?? getProgressColor(progress, colors)}
        backgroundColor={colors.fill}
      >
        {() =>
          children ?? (
            <AppText
              variant={isCapped ? 'caption' : 'callout'}
              color="text"
              weight="semibold"
              maxFontSizeMultiplier={1.1}
            >
              {isCapped
                ? t('percentAbove', { percent: MAX_DISPLAYED_PERCENT })
                : t('percent', { percent })}
            </AppText>
          )
        }
      </AnimatedCircularProgress>
    </View>
  );
}
