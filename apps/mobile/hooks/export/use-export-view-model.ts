import {
  getMonthOf,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from '@tallypaw/domain/calendar/dates';
import { getYearRange } from '@tallypaw/domain/calendar/range-presets';
import { EARLIEST_ENTRY_DATE, getLatestEntryDate } from '@tallypaw/domain/documents/entry';
import { findSizeProblem, type ExportFormat } from '@tallypaw/domain/export/export-format';
import { listRangePresets, type RangePreset } from '@tallypaw/domain/export/export-range';
import { MAX_PDF_ENTRY_COUNT } from '@tallypaw/domain/export/pdf-document';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { summarizeSpending } from '@tallypaw/domain/spending/summarize-spending';
import { useState } from 'react';

import { useAccount, useProfile, useToday } from '@/hooks/account/use-account';
import { useLedger, type LedgerView } from '@/hooks/account/use-ledger';
import { useMemberName } from '@/hooks/household/use-members';
import { useScope } from '@/hooks/household/use-scope';
import { useCategoryLookup } from '@/hooks/reports/use-category-lookup';

import { useShareExport } from './use-share-export';

export type ExportParams = {
  scope?: LedgerScope;
  range?: DateRange;
};

interface ExportViewModel {
  scope: LedgerScope;
  setScope: (scope: LedgerScope) => void;
  range: DateRange;
  setRange: (range: DateRange) => void;
  presets: RangePreset[];
  dateBounds: { minimumDate: IsoDate; maximumDate: IsoDate };
  format: ExportFormat;
  setFormat: (format: ExportFormat) => void;
  ledger: LedgerView;
  isReversed: boolean;
  sizeProblem: ReturnType<typeof findSizeProblem>;
  /** Null while loading, without a rate, and for a range too long to total during a render. */
  totalMinor: number | null;
  missingCurrencies: CurrencyCode[];
  canExport: boolean;
  isExporting: boolean;
  hasFailed: boolean;
  shareExport: () => void;
}

export function useExportViewModel(params: ExportParams = {}): ExportViewModel {
  const today = useToday();
  const target = useProfile();
  const entryMonths = useAccount((state) => state.entryMonths);
  const members = useAccount((state) => state.household?.members);
  const getScreenName = useMemberName();
  const [scope, setScope] = useScope(params.scope);
  const [range, setRange] = useState(params.range ?? getMonthRange(getMonthOf(today)));
  const [format, setFormat] = useState<ExportFormat>('csv');
  const ledger = useLedger(scope, range);
  const getCategory = useCategoryLookup(ledger.categories);
  const sharing = useShareExport();

  const { entries } = ledger;
  const isReversed = range.end < range.start;
  const isReady = ledger.status === 'ready' && !isReversed;
  const sizeProblem = isReady ? findSizeProblem(entries.length, format) : null;
  const summary =
    isReady && entries.length <= MAX_PDF_ENTRY_COUNT ? summarizeSpending(entries, target) : null;
  const missingCurrencies = summary?.missingCurrencies ?? [];
  // A CSV has no totals, so it can leave the converted amount empty where a rate is missing.
  const needsRate = format === 'pdf' && missingCurrencies.length > 0;

  /** A file is read by other people, so it has the user's display name instead of "You". */
  function getMemberName(ownerId: string): string {
    return members?.find(({ userId }) => userId === ownerId)?.displayName ?? getScreenName(ownerId);
  }

  function shareExport(): void {
    const source = {
      entries: [...entries].reverse(),
      target,
      getCategory,
      getMemberName: scope === 'household' ? getMemberName : null,
    };
    sharing.mutate({ format, range, source });
  }

  return {
    scope,
    setScope,
    range,
    setRange,
    presets: listRangePresets(today, scope === 'mine' ? entryMonths : []),
    dateBounds: {
      minimumDate: EARLIEST_ENTRY_DATE,
      maximumDate: getYearRange(getMonthOf(getLatestEntryDate(today))).end,
    },
    format,
    setFormat,
    ledger,
    isReversed,
    sizeProblem,
    totalMinor: summary && missingCurrencies.length === 0 ? summary.totalMinor : null,
    missingCurrencies,
    canExport: isReady && sizeProblem === null && !needsRate,
    isExporting: sharing.isPending,
    hasFailed: sharing.isError,
    shareExport,
  };
}
