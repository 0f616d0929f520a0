import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import { MAX_IMPORT_ROW_COUNT, type ImportBatch } from '@tallypaw/domain/documents/import-batch';
import type { StatementTransaction } from '@tallypaw/domain/statement/read-transactions';
import {
  MAX_STATEMENT_MEGABYTES,
  StatementError,
} from '@tallypaw/domain/statement/statement-error';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

export const IMPORT_LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxMegabytes: MAX_STATEMENT_MEGABYTES,
};

interface ImportLabels {
  formatOrigin: (origin: Pick<ImportBatch, 'fileName'>) => string;
  /** Omits the year only when it is the current one. */
  formatRowDate: (date: IsoDate) => string;
  formatRowAmount: (transaction: StatementTransaction) => string;
  formatBatchDates: (batch: ImportBatch) => string;
  formatFileError: (error: Error) => string;
}

export function useImportLabels(): ImportLabels {
  const { t } = useTranslation('import');
  const today = useToday();
  const { formatDate, formatShortDate } = useDateFormat();
  const { formatMoney } = useMoneyFormat();

  const isThisYear = (date: IsoDate): boolean => date.slice(0, 4) === today.slice(0, 4);

  return {
    formatOrigin: ({ fileName }) => fileName || t('photosName'),
    formatRowDate: (date) => (isThisYear(date) ? formatShortDate(date) : formatDate(date)),
    formatRowAmount: ({ amountMinor, currency, isCredit }) =>
      `${isCredit ? '+' : ''}${formatMoney(amountMinor, currency)}`,
    formatBatchDates: ({ firstDate, lastDate }) => {
      const formatBound =
        isThisYear(firstDate) && isThisYear(lastDate) ? formatShortDate : formatDate;
      return firstDate === lastDate
        ? formatBound(firstDate)
        : t('dateRange', { start: formatBound(firstDate), end: formatBound(lastDate) });
    },
    formatFileError: (error) =>
      t(`fileError.${error instanceof StatementError ? error.code : 'unreadable'}`, IMPORT_LIMITS),
  };
}
