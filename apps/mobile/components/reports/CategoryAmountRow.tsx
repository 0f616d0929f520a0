import type { CategoryLabel } from '@tallypaw/domain/documents/category';
import type { Delta } from '@tallypaw/domain/reports/delta';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useReportFormat } from '@/hooks/reports/use-report-format';

const DELTA_COLORS = {
  increase: 'negative',
  decrease: 'positive',
  unchanged: 'secondaryText',
  new: 'secondaryText',
} as const;

interface CategoryAmountRowProps {
  category: CategoryLabel;
  subtitle: string;
  amountText: string;
  delta: Delta | null;
  onPress: () => void;
}

export function CategoryAmountRow({
  category,
  subtitle,
  amountText,
  delta,
  onPress,
}: CategoryAmountRowProps): ReactElement {
  const { formatDelta } = useReportFormat();
  return (
    <ListRow
      title={category.name}
      subtitle={subtitle}
      leading={<CategoryTile category={category} />}
      onPress={onPress}
      trailing={
        <View style={styles.figures}>
          <AppText weight="semibold" align="right" isTabular>
            {amountText}
          </AppText>
          {delta && (
            <AppText variant="secondary" color={DELTA_COLORS[delta.kind]} align="right" isTabular>
              {formatDelta(delta)}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '62%' },
});
