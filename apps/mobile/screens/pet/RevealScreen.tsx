import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AnimatedPet } from '@/components/pet/AnimatedPet';
import { Confetti } from '@/components/pet/Confetti';
import { RevealBackdrop } from '@/components/pet/RevealBackdrop';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsAnimationEnabled } from '@/hooks/pet/use-is-animation-enabled';
import { useRevealViewModel, type RevealParams } from '@/hooks/pet/use-reveal-view-model';
import { REVEAL_COLORS } from '@/theme/pet-colors';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/use-theme';

const GROW_IN = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.2 }] },
    '65%': { opacity: 1, transform: [{ scale: 1.12 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 900,
  animationTimingFunction: 'ease-out',
} as const;

const FADE_IN = {
  animationName: { '0%, 55%': { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 1100,
} as const;

/** The full-screen introduction of an evolved form or a new companion. */
export function RevealScreen({ route }: StaticScreenProps<RevealParams>): ReactElement {
  const { t } = useTranslation('pet');
  const { width, height } = useWindowDimensions();
  const isAnimationEnabled = useIsAnimationEnabled();
  const { label, title, message, hasCard, openCard, closeReveal } = useRevealViewModel(
    route.params,
  );
  const { formId, palette } = route.params.pet;

  return (
    <View style={styles.fill}>
      <StatusBar style="light" />
      <RevealBackdrop />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Animated.View style={isAnimationEnabled && GROW_IN}>
            <AnimatedPet
              formId={formId}
              palette={palette}
              mood="praise"
              size={Math.min(width * 0.82, height * 0.42)}
            />
          </Animated.View>
          <Animated.View style={[styles.text, isAnimationEnabled && FADE_IN]}>
            <AppText variant="sectionLabel" style={styles.label}>
              {label}
            </AppText>
            <AppText role="heading" variant="largeTitle" color="onPrimary" align="center">
              {title}
            </AppText>
            <AppText color="onPrimary" align="center">
              {message}
            </AppText>
          </Animated.View>
        </ScrollView>
        <View style={styles.actions}>
          <ColorSchemeContext value="light">
            <Button
              variant="secondary"
              label={t(hasCard ? 'reveal.seeCard' : 'reveal.sayHello')}
              onPress={hasCard ? openCard : closeReveal}
            />
          </ColorSchemeContext>
          {hasCard && (
            <Button label={t('reveal.later')} onPress={closeReveal} style={styles.later} />
          )}
        </View>
      </SafeAreaView>
      <Confetti />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  text: { alignItems: 'center', gap: spacing.sm, maxWidth: 320 },
  label: { color: REVEAL_COLORS.label, letterSpacing: 1.2 },
  actions: { gap: 10, padding: spacing.lg },
  later: { backgroundColor: REVEAL_COLORS.secondaryButton },
});
