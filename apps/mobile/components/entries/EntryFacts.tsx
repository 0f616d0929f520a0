import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@/components/category/CategoryTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useRateLabel } from '@/hooks/currency/use-rate-label';
import { useMemberName } from '@/hooks/household/use-members';
import { useIsHouseholdMember } from '@/hooks/household/use-scope';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface EntryFactsProps {
  entry: Entry;
  categories: readonly Category[];
}

function EntryItems({ entry, categories }: EntryFactsProps): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney } = useMoneyFormat();
  const { items, currency } = entry;
  const differenceMinor = items.reduce((rest, item) => rest - item.amountMinor, entry.amountMinor);
  return (
    <ListSection title={t('common:entry.itemCount', { count: items.length })}>
      {items.map(({ label, amountMinor, categoryId }, index) => {
        const category = categories.find(({ id }) => id === categoryId);
        const categoryName = category?.name ?? t('common:category.unknown');
        return (
          <ListRow
            key={index}
            accessible
            leading={<CategoryTile category={category} />}
            title={label || categoryName}
            subtitle={label && categoryName}
            value={formatMoney(amountMinor, currency)}
            valueColor="text"
          />
        );
      })}
      {differenceMinor !== 0 && (
        <ListRow
          accessible
          title={t(differenceMinor > 0 ? 'detail.fees' : 'detail.discount')}
          value={formatMoney(differenceMinor, currency)}
        />
      )}
    </ListSection>
  );
}

/** An entry's items and fields, read-only. */
export function EntryFacts({ entry, categories }: EntryFactsProps): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const { formatDate } = useDateFormat();
  const formatRate = useRateLabel();
  const getMemberName = useMemberName();
  const isShared = entry.householdId !== null;
  const isSharingShown = useIsHouseholdMember() || isShared || entry.isPrivate;
  const facts = [
    { label: t('detail.date'), value: formatDate(entry.date) },
    {
      label: t('detail.paymentMethod'),
      value: entry.paymentMethod && t(`common:paymentMethod.${entry.paymentMethod}`),
    },
    { label: t('detail.rate'), value: entry.currency !== entry.rateCurrency && formatRate(entry) },
    { label: t('detail.paidBy'), value: isShared && getMemberName(entry.ownerId) },
    {
      label: t('detail.sharing'),
      value: isSharingShown && t(isShared ? 'detail.household' : 'detail.onlyYou'),
    },
    { label: t('detail.source'), value: t(`detail.modes.${entry.mode}`) },
  ];
  return (
    <>
      <ListSection>
        {facts.map(
          ({ label, value }) =>
            value && <ListRow key={label} accessible title={label} value={value} />,
        )}
      </ListSection>
      {entry.items.length > 0 && <EntryItems entry={entry} categories={categories} />}
    </>
  );
}
