import type { StaticScreenProps } from '@react-navigation/native';
import type { DateRange } from '@tallypaw/domain/calendar/dates';
import { EMPTY_ENTRY_FILTER } from '@tallypaw/domain/entries/entry-filter';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@/components/category/CategoryTile';
import { EntryList } from '@/components/entries/EntryList';
import { ListingNotices } from '@/components/entries/ListingNotices';
import { ListingSummary } from '@/components/entries/ListingSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useEntryHistory } from '@/hooks/entries/use-entry-history';
import { useRangeLabel } from '@/hooks/entries/use-range-label';

type FilteredEntriesScreenProps = StaticScreenProps<{
  categoryId: string;
  range: DateRange;
  scope: LedgerScope;
}>;

/** The entries behind one category's figure in a report or a budget. */
export function FilteredEntriesScreen({ route }: FilteredEntriesScreenProps): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const { categoryId, range, scope } = route.params;
  const formatRange = useRangeLabel();
  const filter = { ...EMPTY_ENTRY_FILTER, categoryIds: [categoryId], range };
  const history = useEntryHistory({ scope, query: '', filter });
  const { result, rows, categories, status } = history;
  const category = categories.find(({ id }) => id === categoryId);
  const title = category?.name ?? t('common:category.unknown');
  const isEmpty = status === 'ready' && rows.length === 0;

  return (
    <Screen isScrollable={false} titleBar={<TitleBar title={title} leading="back" />}>
      <EntryList
        rows={rows}
        categories={categories}
        scope={scope}
        header={
          <>
            <ListingNotices listing={history} />
            <ListingSummary
              label={formatRange(range)}
              result={result}
              leading={<CategoryTile category={category} size={48} />}
            />
          </>
        }
        footer={
          result === null ? (
            <LoadingState />
          ) : (
            isEmpty && <EmptyState title={formatRange(range)} message={t('noResults.category')} />
          )
        }
        onEndReached={history.showMoreRows}
      />
    </Screen>
  );
}
