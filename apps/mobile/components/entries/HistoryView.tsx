import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import { sumByOwner } from '@tallypaw/domain/entries/search-entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MemberTotals } from '@/components/reports/MemberTotals';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useEntryHistory, isSearching } from '@/hooks/entries/use-entry-history';
import type { EntryCriteria } from '@/hooks/entries/use-entry-listing';
import { useDateFormat } from '@/hooks/ui/use-date-format';

import { EntryList } from './EntryList';
import { ListingNotices } from './ListingNotices';
import { ListingSummary } from './ListingSummary';

/** A list footer does not stretch, so the empty state takes this share of the window. */
const EMPTY_STATE_HEIGHT_RATIO = 0.58;

interface HistoryViewProps {
  criteria: EntryCriteria;
  onClearSearch: () => void;
}

export function HistoryView({ criteria, onClearSearch }: HistoryViewProps): ReactElement {
  const { t } = useTranslation('entries');
  const { formatMonthName } = useDateFormat();
  const { height: windowHeight } = useWindowDimensions();
  const history = useEntryHistory(criteria);
  const { result, rows, status, hasEarlierMonths } = history;
  const isSearchResult = result !== null && isSearching(result.criteria);

  function renderSummary(): ReactElement | null {
    if (isSearchResult) return <ListingSummary label={t('resultTotal')} result={result} />;
    const [latestDay] = result?.days ?? [];
    if (criteria.scope === 'mine' || result === null || latestDay === undefined) return null;
    const month = getMonthOf(latestDay.date);
    const days = result.days.filter(({ date }) => getMonthOf(date) === month);
    return <MemberTotals totals={sumByOwner(days)} detail={formatMonthName(month)} />;
  }

  function renderFooter(): ReactElement | null {
    if (status === 'error' || status === 'offline') return null;
    if (result === null || status === 'loading' || (rows.length === 0 && hasEarlierMonths)) {
      return <LoadingState message={isSearching(criteria) ? t('searching') : undefined} />;
    }
    if (rows.length > 0) return null;
    return isSearchResult ? (
      <EmptyState
        icon="search"
        title={t('noResults.title')}
        message={t('noResults.message')}
        action={{ label: t('noResults.action'), onPress: onClearSearch }}
      />
    ) : (
      <View style={{ minHeight: windowHeight * EMPTY_STATE_HEIGHT_RATIO }}>
        <EmptyState title={t('empty.title')} message={t(`empty.${criteria.scope}`)} />
      </View>
    );
  }

  return (
    <EntryList
      // A new result starts at the top of the list.
      key={JSON.stringify(result?.criteria ?? criteria)}
      rows={rows}
      categories={history.categories}
      scope={criteria.scope}
      header={
        <>
          <SyncIndicator />
          <ListingNotices listing={history} />
          {renderSummary()}
        </>
      }
      footer={renderFooter()}
      onEndReached={history.showMoreRows}
    />
  );
}
