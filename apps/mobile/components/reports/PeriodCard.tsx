import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/tokens';

interface PeriodCardProps {
  stepper: ReactNode;
  /** The period's figures. Without them the card shrinks to its stepper. */
  children: ReactNode;
}

export function PeriodCard({ stepper, children }: PeriodCardProps): ReactElement {
  return (
    <Card style={!children && styles.stepperOnly}>
      {stepper}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepperOnly: { paddingBottom: spacing.sm },
});
