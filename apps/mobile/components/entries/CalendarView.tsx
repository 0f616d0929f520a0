import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { useProfile, useToday } from '@/hooks/account/use-account';
import { useEntryCalendar } from '@/hooks/entries/use-entry-calendar';
import type { EntryCriteria } from '@/hooks/entries/use-entry-listing';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { spacing } from '@/theme/tokens';

import { EntryList } from './EntryList';
import { ListingNotices } from './ListingNotices';
import { ListingSummary } from './ListingSummary';
import { SpendCalendar } from './SpendCalendar';

export function CalendarView({ criteria }: { criteria: EntryCriteria }): ReactElement {
  const { t } = useTranslation('entries');
  const { defaultCurrency } = useProfile();
  const today = useToday();
  const { formatDay, formatMonthName } = useDateFormat();
  const calendar = useEntryCalendar(criteria);
  const { result, rows, selectedDate } = calendar;
  const monthName = formatMonthName(getMonthOf(selectedDate));

  return (
    <EntryList
      rows={rows}
      categories={calendar.categories}
      scope={criteria.scope}
      header={
        <>
          <ListingNotices listing={calendar} />
          <SpendCalendar
            selectedDate={selectedDate}
            today={today}
            days={result?.days ?? []}
            currency={defaultCurrency}
            onSelectDate={calendar.selectDate}
            onSelectMonth={calendar.selectMonth}
          />
        </>
      }
      footer={
        <View style={styles.footer}>
          {result === null && <LoadingState />}
          {result !== null && calendar.status === 'ready' && rows.length === 0 && (
            <ListSection title={formatDay(selectedDate, today)}>
              <ListRow title={t('calendar.nothingLogged')} />
            </ListSection>
          )}
          <ListingSummary label={t('calendar.monthTotal', { month: monthName })} result={result} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
