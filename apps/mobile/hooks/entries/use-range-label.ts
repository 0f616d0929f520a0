import { type DateRange, getMonthOf, getMonthRange } from '@tallypaw/domain/calendar/dates';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/ui/use-date-format';

/** Returns a formatter that gives `March 2027` for a whole month, and otherwise both dates. */
export function useRangeLabel(): (range: DateRange) => string {
  const { t } = useTranslation('entries');
  const { formatDate, formatShortDate, formatMonth } = useDateFormat();

  return ({ start, end }) => {
    const monthRange = getMonthRange(getMonthOf(start));
    if (start === monthRange.start && end === monthRange.end) return formatMonth(getMonthOf(start));
    if (start === end) return formatDate(start);
    const formatStart = start.slice(0, 4) === end.slice(0, 4) ? formatShortDate : formatDate;
    return t('range', { start: formatStart(start), end: formatDate(end) });
  };
}
