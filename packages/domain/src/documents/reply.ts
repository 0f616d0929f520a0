import { z } from 'zod';

import { timestampSchema, yearMonthSchema, type YearMonth } from '../calendar/dates';
import { createUserTextSchema } from '../text/mask-card-numbers';
import { documentIdSchema } from './document-id';
import type { Entry } from './entry';

const MAX_REPLY_LENGTH = 300;

const toneSchema = z.enum(['praise', 'concern', 'neutral']);
export type Tone = z.infer<typeof toneSchema>;

/** The pet's answer to one entry. Only its owner can read it, since it can name private totals. */
export const replySchema = z.object({
  /** The id of the entry. */
  id: documentIdSchema,
  text: createUserTextSchema(MAX_REPLY_LENGTH).min(1),
  tone: toneSchema,
  createdAt: timestampSchema,
  /** Holds the result of `getReplyMonth`. */
  months: z.array(yearMonthSchema).length(1),
});
export type Reply = z.infer<typeof replySchema>;

/** Returns the month under which the reply to `entry` is stored. Editing the entry never moves it. */
export function getReplyMonth(entry: Pick<Entry, 'createdAt'>): YearMonth {
  return new Date(entry.createdAt).toISOString().slice(0, 7);
}
