import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';
import type { Photo } from '@/lib/services/camera';
import { radii, spacing, withOpacity } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { JpegImage } from './JpegImage';

const SWEEP = {
  animationName: { from: { height: '4%' }, to: { height: '96%' } },
  animationDuration: 1800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export function ReadingProgress({
  photo,
  message,
}: {
  photo: Photo;
  message: string;
}): ReactElement {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const isAnimationEnabled = useIsAnimationEnabled();
  const scanColors = { borderColor: colors.tint, backgroundColor: withOpacity(colors.tint, 0.14) };

  return (
    <>
      <View style={[styles.photo, { backgroundColor: colors.fill }]}>
        <JpegImage base64={photo.base64} contentFit="contain" style={StyleSheet.absoluteFill} />
        {isAnimationEnabled && <Animated.View style={[styles.scanLine, scanColors, SWEEP]} />}
      </View>
      <View accessible role="progressbar" aria-busy aria-label={message} style={styles.status}>
        <ActivityIndicator color={colors.secondaryText} />
        <AppText variant="headline" style={styles.message}>
          {message}
        </AppText>
      </View>
      <AppText variant="secondary" align="center">
        {t('privacy')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, minHeight: 160, borderRadius: radii.scene, overflow: 'hidden' },
  scanLine: { borderBottomWidth: 3 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
