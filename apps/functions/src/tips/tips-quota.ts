import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import { FREE_REFRESH_COUNT, type TipsReport } from '@tallypaw/domain/tips/tips-contracts';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getProfileReference } from '../account-store/account-store';
import { createCommonRefusal } from '../callable/refusal';

/** The document `users/{uid}/quotas/tips`. The rules deny clients all access to it. */
interface TipsQuota {
  ownerId: string;
  refreshCount: number;
  lastRequestId: string;
  lastReport: TipsReport;
}

export interface Refresh {
  uid: string;
  requestId: string;
  today: IsoDate;
  isPremium: boolean;
}

function getQuotaReference(firestore: Firestore, uid: string): DocumentReference {
  return getProfileReference(firestore, uid).collection('quotas').doc('tips');
}

/**
 * Returns the day and the count that `refresh` would record, or throws `premium-required`. The day
 * never moves back, so alternating the phone's date gains no refreshes.
 */
function getNextUsage(
  quota: TipsQuota | undefined,
  { today, isPremium }: Refresh,
): { date: IsoDate; refreshCount: number } {
  if (quota === undefined || today > quota.lastReport.date) return { date: today, refreshCount: 1 };
  if (!isPremium && quota.refreshCount >= FREE_REFRESH_COUNT) {
    throw createCommonRefusal('premium-required', `refreshCount reached ${FREE_REFRESH_COUNT}`);
  }
  return { date: quota.lastReport.date, refreshCount: quota.refreshCount + 1 };
}

/**
 * Returns the stored report when `refresh` repeats the last request, and otherwise null. Throws
 * `premium-required` when the quota is exhausted, so that no tips are computed.
 */
export async function checkQuota(
  firestore: Firestore,
  refresh: Refresh,
): Promise<TipsReport | null> {
  const snapshot = await getQuotaReference(firestore, refresh.uid).get();
  const quota = snapshot.data() as TipsQuota | undefined;
  if (quota?.lastRequestId === refresh.requestId) return quota.lastReport;
  getNextUsage(quota, refresh);
  return null;
}

/**
 * Counts a finished refresh. Counting last makes a failed call free, and the transaction refuses the
 * concurrent calls that all passed `checkQuota`.
 */
export function recordRefresh(
  firestore: Firestore,
  refresh: Refresh,
  content: Pick<TipsReport, 'currency' | 'tips'>,
): Promise<TipsReport> {
  const reference = getQuotaReference(firestore, refresh.uid);
  return firestore.runTransaction(async (transaction) => {
    const quota = (await transaction.get(reference)).data() as TipsQuota | undefined;
    if (quota?.lastRequestId === refresh.requestId) return quota.lastReport;

    const { date, refreshCount } = getNextUsage(quota, refresh);
    const remainingRefreshCount = refresh.isPremium ? null : FREE_REFRESH_COUNT - refreshCount;
    const nextQuota: TipsQuota = {
      ownerId: refresh.uid,
      refreshCount,
      lastRequestId: refresh.requestId,
      lastReport: { ...content, date, remainingRefreshCount },
    };
    transaction.set(reference, nextQuota);
    return nextQuota.lastReport;
  });
}
