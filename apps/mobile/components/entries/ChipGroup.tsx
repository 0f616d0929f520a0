import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/tokens';

interface ChipGroupProps {
  title: string;
  children: ReactNode;
}

export function ChipGroup({ title, children }: ChipGroupProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
