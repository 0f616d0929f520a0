import { z } from 'zod';

import { DATE_ORDERS } from '../calendar/date-cell';
import { currencyCodeSchema } from '../money/currency';

const columnIndexSchema = z.int().nonnegative();

const columnMappingSchema = z.object({
  dateColumn: columnIndexSchema,
  /** Dates the rows that leave `dateColumn` empty, such as a fee with only a posting date. */
  fallbackDateColumn: columnIndexSchema.nullable(),
  /** In order of preference: a row is described by the first of these that it fills. */
  descriptionColumns: z.array(columnIndexSchema),
  /** The signed amount, or the debit column when `creditColumn` is set. */
  amountColumn: columnIndexSchema,
  creditColumn: columnIndexSchema.nullable(),
  indicatorColumn: columnIndexSchema.nullable(),
  currencyColumn: columnIndexSchema.nullable(),
  categoryColumn: columnIndexSchema.nullable(),
  statusColumn: columnIndexSchema.nullable(),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const statementMappingSchema = columnMappingSchema.extend({
  /** Applies to rows without a debit or credit marker, and only without `creditColumn`. */
  expenseSign: z.enum(['negative', 'positive']),
  /** Null while the file does not settle it and the user has not chosen. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  /** Null while the file does not settle it and the user has not chosen. */
  decimalMark: z.enum(['.', ',']).nullable(),
  /** Applies to rows that name no currency. */
  currency: currencyCodeSchema,
});
export type StatementMapping = z.infer<typeof statementMappingSchema>;
export type ExpenseSign = StatementMapping['expenseSign'];

export type CompleteMapping = StatementMapping & {
  dateOrder: NonNullable<StatementMapping['dateOrder']>;
  decimalMark: NonNullable<StatementMapping['decimalMark']>;
};

export function isCompleteMapping(mapping: StatementMapping): mapping is CompleteMapping {
  return mapping.dateOrder !== null && mapping.decimalMark !== null;
}
