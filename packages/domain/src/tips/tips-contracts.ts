import { z } from 'zod';

import { isoDateSchema } from '../calendar/dates';
import { defineContract } from '../callable/contract';
import { documentIdSchema } from '../documents/document-id';
import { currencyCodeSchema } from '../money/currency';

export const FREE_REFRESH_COUNT = 3;

const tipSchema = z.object({
  /** Unique within one report. */
  kind: z.string(),
  categoryId: documentIdSchema,
  title: z.string(),
  evidence: z.string(),
  /** What to do, in the pet's voice. */
  advice: z.string(),
  monthlySavingMinor: z.int().positive(),
});
export type Tip = z.infer<typeof tipSchema>;

export const tipsReportSchema = z.object({
  /** The day against whose quota the report counted. */
  date: isoDateSchema,
  currency: currencyCodeSchema,
  tips: z.array(tipSchema),
  /** Null for a Premium user. */
  remainingRefreshCount: z.int().nonnegative().nullable(),
});
export type TipsReport = z.infer<typeof tipsReportSchema>;

function isLanguageTag(text: string): boolean {
  try {
    return Intl.getCanonicalLocales(text).length === 1;
  } catch {
    return false;
  }
}

export const generateTipsContract = defineContract({
  name: 'generateTips',
  request: z.object({
    /** A retry repeats the id, so a response that was lost costs no second refresh. */
    requestId: documentIdSchema,
    today: isoDateSchema,
    locale: z.string().max(100).refine(isLanguageTag),
  }),
  response: tipsReportSchema,
  reasons: ['too-little-data', 'missing-rate', 'wrong-date'],
  timeoutSeconds: 30,
});
