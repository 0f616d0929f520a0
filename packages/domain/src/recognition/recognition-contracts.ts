import { z } from 'zod';

import { DATE_ORDERS } from '../calendar/date-cell';
import { isoDateSchema } from '../calendar/dates';
import { defineContract, type ContractResponse } from '../callable/contract';
import { currencyCodeSchema } from '../money/currency';
import { receiptSchema } from '../receipt/receipt';

export const MAX_PHOTO_MEGABYTES = 6;
export const MAX_PHOTO_BASE64_LENGTH = Math.ceil((MAX_PHOTO_MEGABYTES * 1024 * 1024) / 3) * 4;
export const RECOGNITION_TIMEOUT_SECONDS = 60;

/** `unrecognized` is a sharp photo of something else. */
const photoFailureSchema = z.object({ status: z.enum(['blurred', 'unrecognized', 'corrupt']) });
export type PhotoFailure = z.infer<typeof photoFailureSchema>;

const photoRequestSchema = z.object({
  imageBase64: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH),
  /** The order of day and month in the user's region. */
  dateOrder: z.enum(DATE_ORDERS),
});

export type PhotoRequest = z.infer<typeof photoRequestSchema>;

export const readReceiptContract = defineContract({
  name: 'readReceipt',
  request: photoRequestSchema.extend({ defaultCurrency: currencyCodeSchema, today: isoDateSchema }),
  response: z.discriminatedUnion('status', [
    z.object({
      status: z.literal('read'),
      receipt: receiptSchema,
      /** An upright JPEG with long numbers blacked out and no metadata. */
      redactedImageBase64: z.string(),
      hasCardNumber: z.boolean(),
    }),
    photoFailureSchema,
  ]),
  timeoutSeconds: RECOGNITION_TIMEOUT_SECONDS,
});

export const readStatementPhotoContract = defineContract({
  name: 'readStatementPhoto',
  request: photoRequestSchema,
  response: z.discriminatedUnion('status', [
    z.object({
      status: z.literal('read'),
      /** Cells as printed. `amountText` is empty when a row's amount is not legible. */
      rows: z.array(
        z.object({ dateText: z.string(), description: z.string(), amountText: z.string() }),
      ),
      periodEnd: isoDateSchema.nullable(),
    }),
    photoFailureSchema,
  ]),
  timeoutSeconds: RECOGNITION_TIMEOUT_SECONDS,
});

export type ReceiptReading = Exclude<ContractResponse<typeof readReceiptContract>, PhotoFailure>;
