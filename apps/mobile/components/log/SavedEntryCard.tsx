import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';

interface SavedEntryCardProps {
  entry: Entry;
  category: Category | undefined;
  isUndoing: boolean;
  onEdit: () => void;
  onUndo: () => void;
}

export function SavedEntryCard({
  entry,
  category,
  isUndoing,
  onEdit,
  onUndo,
}: SavedEntryCardProps): ReactElement {
  const { t } = useTranslation('common');
  const today = useToday();
  const { formatMoney } = useMoneyFormat();
  const { formatDay } = useDateFormat();
  const details = [
    category?.name ?? t('category.unknown'),
    formatDay(entry.date, today),
    entry.isRefund && t('entry.refund'),
    entry.isPrivate && t('entry.private'),
  ];
  return (
    <Card style={styles.card}>
      <CategoryTile category={category} />
      <View accessible style={styles.labels}>
        <AppText weight="semibold" isTabular>
          {formatMoney(entry.amountMinor, entry.currency)}
        </AppText>
        <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
      <Button variant="plain" size="small" label={t('edit')} onPress={onEdit} />
      <Button
        variant="plain"
        size="small"
        label={t('undo')}
        isDisabled={isUndoing}
        onPress={onUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: spacing.xs,
  },
  labels: { flex: 1, marginLeft: spacing.md },
});
