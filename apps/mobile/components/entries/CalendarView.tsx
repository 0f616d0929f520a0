import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import { sumByOwner } from '@tallypaw/domain/entries/search-entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberTotals } from '@/components/reports/MemberTotals';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { useProfile, useToday } from '@/hooks/account/use-account';
import { useEntryCalendar } from '@/hooks/entries/use-entry-calendar';
import type { EntryCriteria } from '@/hooks/entries/use-entry-listing';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';

import { EntryList } from './EntryList';
import { ListingNotices } from './ListingNotices';
import { SpendCalendar } from './SpendCalendar';

export function CalendarView({ criteria }: { criteria: EntryCriteria }): ReactElement {
  const { t } = useTranslation('entries');
  const { defaultCurrency } = useProfile();
  const today = useToday();
  const { formatDay, formatMonthName } = useDateFormat();
  const { formatMoney } = useMoneyFormat();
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
          >
            <View accessible style={styles.monthTotal}>
              <AppText variant="callout" color="secondaryText">
                {t('calendar.monthTotal', { month: monthName })}
              </AppText>
              <AppText weight="semibold" isTabular>
                {result && formatMoney(result.totalMinor, defaultCurrency)}
              </AppText>
            </View>
          </SpendCalendar>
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
          {result !== null && criteria.scope === 'household' && (
            <MemberTotals totals={sumByOwner(result.days)} detail={monthName} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  monthTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
});
