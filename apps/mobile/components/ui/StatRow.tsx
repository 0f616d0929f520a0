import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <AppText variant="title" align="center" isTabular>
            {value}
          </AppText>
          <AppText variant="sectionLabel" weight="regular" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingVertical: 14 },
  stat: { flexGrow: 1, minWidth: '20%' },
});
