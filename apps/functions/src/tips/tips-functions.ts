import { countDaysBetween, type IsoDate } from '@tallypaw/domain/calendar/dates';
import { hasPremium } from '@tallypaw/domain/documents/profile';
import { findPatterns, hasEnoughData } from '@tallypaw/domain/tips/find-patterns';
import { formatTip } from '@tallypaw/domain/tips/format-tip';
import { generateTipsContract, type Tip } from '@tallypaw/domain/tips/tips-contracts';

import { readDocuments } from '../account-store/account-store';
import { getConsentedAiService } from '../ai/consent';
import { defineCallable, type Callable } from '../callable/define-callable';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { hasAllRates, readSpendingData, type SpendingData } from '../spending/spending-data';
import { rewordTips } from './reword-tips';
import { checkQuota, recordRefresh } from './tips-quota';

/** Every time zone's date is within a day of UTC's. A later date would use a future day's quota. */
function isCurrentDate(date: IsoDate, now: Date): boolean {
  return Math.abs(countDaysBetween(now.toISOString().slice(0, 10), date)) <= 1;
}

async function createTips(
  dependencies: FunctionDependencies,
  { profile, categories, entries }: SpendingData,
  { today, locale }: { today: IsoDate; locale: string },
): Promise<Tip[]> {
  const [allBudgets, pets] = await Promise.all([
    readDocuments(dependencies.firestore, profile.ownerId, 'budgets'),
    readDocuments(dependencies.firestore, profile.ownerId, 'pets'),
  ]);
  const budgets = allBudgets.filter(({ householdId }) => householdId === null);
  const personality = pets.find(({ id }) => id === profile.activePetId)?.personality ?? 'kind';
  const currency = profile.defaultCurrency;

  const patterns = findPatterns({ entries, categories, budgets, today, target: profile });
  const tips = patterns.flatMap((pattern) => {
    const categoryName = categories.find(({ id }) => id === pattern.categoryId)?.name;
    return categoryName ? formatTip(pattern, { personality, categoryName, currency, locale }) : [];
  });
  return rewordTips(getConsentedAiService(dependencies, profile), tips, personality);
}

export function createTipsFunctions(dependencies: FunctionDependencies): Record<string, Callable> {
  return {
    generateTips: defineCallable(
      dependencies,
      generateTipsContract,
      { rateLimit: { maxCalls: 30, windowSeconds: 3600 } },
      async ({ uid, request }) => {
        const { firestore, clock } = dependencies;
        const { requestId, today } = request;
        if (!isCurrentDate(today, clock.now())) {
          throw createRefusal(generateTipsContract, 'wrong-date');
        }
        const data = await readSpendingData(firestore, uid, today);
        const currency = data.profile.defaultCurrency;
        const refresh = { uid, requestId, today, isPremium: hasPremium(data.profile, clock.now()) };
        const repeatedReport = await checkQuota(firestore, refresh);
        if (repeatedReport !== null) return repeatedReport;

        if (!hasEnoughData({ entries: data.entries, today })) {
          throw createRefusal(generateTipsContract, 'too-little-data');
        }
        if (!hasAllRates(data, currency)) throw createRefusal(generateTipsContract, 'missing-rate');
        const tips = await createTips(dependencies, data, request);
        return recordRefresh(firestore, refresh, { currency, tips });
      },
    ),
  };
}
