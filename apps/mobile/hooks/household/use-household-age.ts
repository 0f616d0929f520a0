import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import { useTranslation } from 'react-i18next';

import { useAccount, useToday } from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';

/** Returns the notice of when the household was last fetched, or null while it is current. */
export function useHouseholdAgeNotice(): string | null {
  const { t } = useTranslation('household');
  const { formatShortDate, formatTime } = useDateFormat();
  const today = useToday();
  const fetchedAt = useAccount(({ household, isOnline, syncError }) =>
    isOnline && syncError === null ? undefined : household?.fetchedAt,
  );
  if (fetchedAt === undefined) return null;

  const date = formatIsoDate(new Date(fetchedAt));
  const time = formatTime(new Date(fetchedAt).toTimeString().slice(0, 5));
  return date === today
    ? t('updatedToday', { time })
    : t('updatedEarlier', { date: formatShortDate(date), time });
}
