import type { ImportBatch } from '@tallypaw/domain/documents/import-batch';
import type { CurrencyRate, RateInput } from '@tallypaw/domain/logging/rate-input';
import type { ImportPreview } from '@tallypaw/domain/statement/import-preview';
import type { StatementMapping } from '@tallypaw/domain/statement/statement-mapping';
import type { StatementTable } from '@tallypaw/domain/statement/statement-table';

import type { ImportResult } from '@/stores/import-actions';

/** A statement that has been read, with the choices made so far in the mapping step. */
export interface OpenStatement {
  id: string;
  origin: Pick<ImportBatch, 'source' | 'fileName'>;
  table: StatementTable;
  mapping: StatementMapping;
  isMappingRemembered: boolean;
  rateInputs: RateInput[];
}

export interface MappedStatement {
  statement: OpenStatement;
  preview: ImportPreview;
  rates: CurrencyRate[];
}

export type ImportStep =
  | { name: 'source' }
  | { name: 'photos' }
  | { name: 'mapping'; statement: OpenStatement }
  | ({ name: 'preview' } & MappedStatement)
  | { name: 'done'; result: ImportResult };
