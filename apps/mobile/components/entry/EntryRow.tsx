import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { convertAtRate } from '@tallypaw/domain/money/conversion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@/components/category/CategoryTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RowPosition } from '@/components/ui/row-position';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface EntryRowProps {
  entry: Entry;
  category: Pick<Category, 'name' | 'icon' | 'color'> | undefined;
  /** Added to the subtitle, such as the day or who paid. */
  detail?: string;
  onPress?: () => void;
  position?: RowPosition;
}

export function EntryRow({
  entry,
  category,
  detail,
  onPress,
  position,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatMoney } = useMoneyFormat();
  const { amountMinor, currency, rateCurrency, rateToDefault } = entry;
  const categoryName = category?.name ?? t('category.unknown');
  const sign = entry.isRefund ? '+' : '';
  const subtitleParts = [
    entry.note !== '' && categoryName,
    detail,
    entry.items.length > 0 && t('entry.itemCount', { count: entry.items.length }),
    currency !== rateCurrency &&
      formatMoney(convertAtRate(amountMinor, currency, rateCurrency, rateToDefault), rateCurrency),
    entry.isRefund && t('entry.refund'),
    entry.recurringId !== null && t('entry.monthly'),
    entry.isPrivate && t('entry.private'),
  ];
  return (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={entry.note || categoryName}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      value={`${sign}${formatMoney(amountMinor, currency)}`}
      valueColor={entry.isRefund ? 'positive' : 'text'}
      onPress={onPress}
      position={position}
    />
  );
}
