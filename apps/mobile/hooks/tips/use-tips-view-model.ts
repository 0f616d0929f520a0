import { useNavigation } from '@react-navigation/native';
import { getPeriodRange } from '@tallypaw/domain/spending/spending-history';
import { hasEnoughData } from '@tallypaw/domain/tips/find-patterns';
import {
  generateTipsContract,
  tipsReportSchema,
  type TipsReport,
} from '@tallypaw/domain/tips/tips-contracts';
import { useState } from 'react';

import { useIsPremium, useToday } from '@/hooks/account/use-account';
import { useSyncedCallable } from '@/hooks/account/use-synced-callable';
import { useDeviceValue } from '@/hooks/account/use-device-value';
import { useSpendingHistory, type SpendingHistory } from '@/hooks/budget/use-spending-history';
import { useServices } from '@/hooks/use-services';

interface TipsViewModel {
  history: SpendingHistory;
  /** The last report, which stays on the phone. */
  report: TipsReport | undefined;
  hasTooLittleData: boolean;
  /** Null for a Premium user, and before the day's first refresh. */
  remainingRefreshCount: number | null;
  needsPremium: boolean;
  isRefreshing: boolean;
  failureReason: string | undefined;
  refreshTips: () => void;
  openEntries: (categoryId: string) => void;
}

export function useTipsViewModel(): TipsViewModel {
  const navigation = useNavigation();
  const { createId, locale } = useServices();
  const today = useToday();
  const isPremium = useIsPremium();
  const history = useSpendingHistory();
  const [storedReport, storeReport] = useDeviceValue('tips', tipsReportSchema);
  const [requestId, setRequestId] = useState(createId);
  const call = useSyncedCallable(generateTipsContract);

  const report = call.data ?? storedReport;
  const reason = call.error?.reason;
  const needsPremium = reason === 'premium-required' && !isPremium;
  const reportedRefreshCount =
    !isPremium && report !== undefined && report.date >= today
      ? report.remainingRefreshCount
      : null;

  async function refreshTips(): Promise<void> {
    const newReport = await call.mutateAsync({ requestId, today, locale: locale.languageTag });
    setRequestId(createId());
    await storeReport(newReport);
  }

  return {
    history,
    report,
    hasTooLittleData:
      history.status === 'ready' && !hasEnoughData({ entries: history.entries, today }),
    remainingRefreshCount: needsPremium ? 0 : reportedRefreshCount,
    needsPremium,
    isRefreshing: call.isPending,
    failureReason: reason === 'premium-required' ? undefined : reason,
    // A failed call is shown through `call.error`, and a failed write only loses the offline copy.
    refreshTips: () => void refreshTips().catch(() => {}),
    openEntries: (categoryId) => {
      const range = getPeriodRange(report?.date ?? today, 0);
      navigation.navigate('FilteredEntries', { categoryId, range, scope: 'mine' });
    },
  };
}
