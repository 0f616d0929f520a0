import {
  getMonthOf,
  type IsoDate,
  shiftDate,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import { getLatestEntryDate } from '@tallypaw/domain/documents/entry';
import { getSpendLevel, listCalendarWeeks } from '@tallypaw/domain/entries/calendar-grid';
import type { EntryDay } from '@tallypaw/domain/entries/search-entries';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useServices } from '@/hooks/use-services';
import { spacing } from '@/theme/tokens';

import { CalendarDayCell } from './CalendarDayCell';

const REFERENCE_SUNDAY: IsoDate = '2023-01-01';

interface SpendCalendarProps {
  selectedDate: IsoDate;
  today: IsoDate;
  /** The days with entries in the month of `selectedDate`. */
  days: readonly EntryDay[];
  currency: CurrencyCode;
  onSelectDate: (date: IsoDate) => void;
  onSelectMonth: (month: YearMonth) => void;
  /** Drawn under the weeks. */
  children: ReactNode;
}

export function SpendCalendar({
  selectedDate,
  today,
  days,
  currency,
  onSelectDate,
  onSelectMonth,
  children,
}: SpendCalendarProps): ReactElement {
  const { formatWeekday } = useDateFormat();
  const { firstWeekday } = useServices().locale;
  const month = getMonthOf(selectedDate);
  const totalsByDate = new Map(days.map((day) => [day.date, day.totalMinor]));
  const dayTotals = days.map((day) => day.totalMinor ?? 0);
  const weekdayNames = Array.from({ length: 7 }, (_name, index) =>
    formatWeekday(shiftDate(REFERENCE_SUNDAY, firstWeekday + index)),
  );

  return (
    <Card style={styles.card}>
      <MonthStepper
        value={month}
        onChange={onSelectMonth}
        maximumMonth={getMonthOf(getLatestEntryDate(today))}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="caption"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {name}
          </AppText>
        ))}
      </View>
      {listCalendarWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, cellIndex) =>
            date === null ? (
              <View key={cellIndex} style={styles.column} />
            ) : (
              <CalendarDayCell
                key={date}
                date={date}
                totalMinor={totalsByDate.get(date)}
                currency={currency}
                spendLevel={getSpendLevel(totalsByDate.get(date) ?? 0, dayTotals)}
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={() => onSelectDate(date)}
              />
            ),
          )}
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.md },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
