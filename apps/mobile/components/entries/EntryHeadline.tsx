import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { convertRatedAmount } from '@tallypaw/domain/money/conversion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { useProfile } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';

interface EntryHeadlineProps {
  entry: Entry;
  category: Category | undefined;
}

export function EntryHeadline({ entry, category }: EntryHeadlineProps): ReactElement {
  const { t } = useTranslation('common');
  const profile = useProfile();
  const { formatMoney } = useMoneyFormat();
  const sign = entry.isRefund ? '+' : '';
  const convertedMinor =
    entry.currency === profile.defaultCurrency ? null : convertRatedAmount(entry, profile);
  return (
    <Card style={styles.card}>
      <CategoryTile category={category} size={56} />
      <AppText
        variant="largeTitle"
        color={entry.isRefund ? 'positive' : 'text'}
        align="center"
        style={styles.amount}
      >
        {`${sign}${formatMoney(entry.amountMinor, entry.currency)}`}
      </AppText>
      {convertedMinor !== null && (
        <AppText color="secondaryText">
          {`${sign}${formatMoney(convertedMinor, profile.defaultCurrency)}`}
        </AppText>
      )}
      {entry.note !== '' && (
        <AppText selectable variant="headline" align="center">
          {entry.note}
        </AppText>
      )}
      <AppText color="secondaryText" align="center">
        {category?.name ?? t('category.unknown')}
      </AppText>
      {entry.isRefund && <Tag tone="positive" icon="refund" label={t('entry.refund')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: 20 },
  amount: { marginTop: spacing.xs },
});
