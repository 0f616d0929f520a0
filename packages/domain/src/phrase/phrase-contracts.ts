import { z } from 'zod';

import { isoDateSchema } from '../calendar/dates';
import { defineContract } from '../callable/contract';
import { categoryKeySchema } from '../documents/category';
import { MAX_NOTE_LENGTH } from '../documents/entry';
import { amountMinorSchema } from '../money/amount';
import { currencyCodeSchema } from '../money/currency';
import { createUserTextSchema } from '../text/mask-card-numbers';
import { recordingSchema } from './recording';

export const MAX_PHRASE_LENGTH = 500;

/** The client's defaults for the values that a phrase omits. */
const phraseContextSchema = z.object({
  today: isoDateSchema,
  /** Applies to amounts that name no currency. */
  currency: currencyCodeSchema,
  /** Decides whether 3/4 is in March or April. */
  isDayFirst: z.boolean(),
});
export type PhraseContext = z.infer<typeof phraseContextSchema>;

const purchaseSchema = z.object({
  /** Null when the phrase states no valid amount. */
  amountMinor: amountMinorSchema.nullable(),
  currency: currencyCodeSchema,
  date: isoDateSchema,
  note: createUserTextSchema(MAX_NOTE_LENGTH),
  /** From keywords or the AI service. The app prefers what the user's own history suggests. */
  categoryKey: categoryKeySchema.nullable(),
  isRefund: z.boolean(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const extractEntriesContract = defineContract({
  name: 'extractEntries',
  request: phraseContextSchema.extend({ text: createUserTextSchema(MAX_PHRASE_LENGTH).min(1) }),
  response: z.object({ purchases: z.array(purchaseSchema) }),
});

export const transcribePhraseContract = defineContract({
  name: 'transcribePhrase',
  request: phraseContextSchema.extend({ recording: recordingSchema }),
  response: z.object({ transcript: z.string(), purchases: z.array(purchaseSchema) }),
  reasons: ['ai-disabled', 'transcription-unavailable', 'no-speech'],
  timeoutSeconds: 40,
});
