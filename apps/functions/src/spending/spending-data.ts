import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { Profile } from '@tallypaw/domain/documents/profile';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { getHistoryRange } from '@tallypaw/domain/spending/spending-history';
import { summarizeSpending } from '@tallypaw/domain/spending/summarize-spending';
import type { Firestore } from 'firebase-admin/firestore';

import { readDocuments, readEntries, readProfile } from '../account-store/account-store';

export interface SpendingData {
  profile: Profile;
  categories: Category[];
  /** The user's own entries of `getHistoryRange(today)`, newest first. */
  entries: Entry[];
}

/** Reads only the user's own documents, so no household member's row reaches a tip or a budget. */
export async function readSpendingData(
  firestore: Firestore,
  uid: string,
  today: IsoDate,
): Promise<SpendingData> {
  const [profile, categories, entries] = await Promise.all([
    readProfile(firestore, uid),
    readDocuments(firestore, uid, 'categories'),
    readEntries(firestore, uid, getHistoryRange(today)),
  ]);
  return { profile, categories, entries };
}

/** Returns whether every entry has a rate to `currency`, so that no total leaves one out. */
export function hasAllRates({ profile, entries }: SpendingData, currency: CurrencyCode): boolean {
  const target = { ...profile, defaultCurrency: currency };
  return summarizeSpending(entries, target).missingCurrencies.length === 0;
}
