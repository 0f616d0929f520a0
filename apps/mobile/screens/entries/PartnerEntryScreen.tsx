import type { StaticScreenProps } from '@react-navigation/native';
import { getMonthRange, type YearMonth } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFacts } from '@/components/entries/EntryFacts';
import { EntryHeadline } from '@/components/entries/EntryHeadline';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLedger } from '@/hooks/account/use-ledger';
import { useMemberName } from '@/hooks/household/use-members';

type PartnerEntryScreenProps = StaticScreenProps<{
  entryId: string;
  ownerId: string;
  month: YearMonth;
}>;

/** Another household member's entry. Only its owner can change it. */
export function PartnerEntryScreen({ route }: PartnerEntryScreenProps): ReactElement {
  const { t } = useTranslation('entries');
  const { entryId, ownerId, month } = route.params;
  const { entries, categories, status } = useLedger('household', getMonthRange(month));
  const getMemberName = useMemberName();
  const entry = entries.find((other) => other.id === entryId && other.ownerId === ownerId);

  return (
    <Screen titleBar={<TitleBar title={t('detail.title')} leading="back" />}>
      {entry === undefined && status === 'loading' && <LoadingState />}
      {entry === undefined && status !== 'loading' && (
        <EmptyState title={t('detail.missingTitle')} message={t('detail.missingMessage')} />
      )}
      {entry !== undefined && (
        <>
          <EntryHeadline
            entry={entry}
            category={categories.find(({ id }) => id === entry.categoryId)}
          />
          <EntryFacts entry={entry} categories={categories} />
          <AppText variant="secondary" align="center">
            {t('detail.readOnly', { name: getMemberName(ownerId) })}
          </AppText>
        </>
      )}
    </Screen>
  );
}
