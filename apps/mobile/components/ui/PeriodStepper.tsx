import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** Omit a handler to disable its button. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevronLeft"
        variant="plain"
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <AppText aria-live="polite" weight="semibold" align="center" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevronRight"
        variant="plain"
        label={nextLabel}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the chevrons with the content of the surrounding card.
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm, marginBottom: 0 },
  title: { flex: 1 },
});
