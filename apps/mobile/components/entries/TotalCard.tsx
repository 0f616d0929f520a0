import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/tokens';

interface TotalCardProps {
  label: string;
  amount: string;
  detail: string;
  leading?: ReactNode;
}

export function TotalCard({ label, amount, detail, leading }: TotalCardProps): ReactElement {
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      {leading}
      <View style={styles.labels}>
        <AppText variant="secondary">{label}</AppText>
        <View style={styles.figures}>
          <AppText variant="title" isTabular>
            {amount}
          </AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
