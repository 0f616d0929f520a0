import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import { inferMapping } from '@tallypaw/domain/statement/infer-mapping';
import {
  readTransactions,
  type StatementReading,
} from '@tallypaw/domain/statement/read-transactions';
import {
  isCompleteMapping,
  type StatementMapping,
} from '@tallypaw/domain/statement/statement-mapping';
import type { StatementTable } from '@tallypaw/domain/statement/statement-table';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { OpenStatement } from './import-step';

export type ChangeMapping = (changes: Partial<StatementMapping>) => void;

export interface MappingEditor {
  table: StatementTable;
  changePeriodEnd: (periodEnd: IsoDate) => void;
  mapping: StatementMapping;
  changeMapping: ChangeMapping;
  /** The rows as `mapping` reads them. Undefined until every question is answered. */
  reading: StatementReading | undefined;
  /** While true, `reading` belongs to the previous mapping. */
  isReading: boolean;
  readingError: Error | null;
}

export function useMappingEditor(statement: OpenStatement): MappingEditor {
  const [table, setTable] = useState(statement.table);
  const [mapping, setMapping] = useState(statement.mapping);
  const readingQuery = useQuery({
    queryKey: ['statementReading', statement.id, table.periodEnd, mapping],
    queryFn: isCompleteMapping(mapping) ? () => readTransactions(table, mapping) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  /** Another date or amount column has formats of its own, which are inferred again. */
  async function applyChanges(changes: Partial<StatementMapping>): Promise<void> {
    const changedMapping = { ...mapping, ...changes };
    if (changes.dateColumn === undefined && changes.amountColumn === undefined) {
      setMapping(changedMapping);
      return;
    }
    const { dateOrder, decimalMark, expenseSign } = await inferMapping(
      table,
      mapping.currency,
      changedMapping,
    );
    const formats = changes.dateColumn === undefined ? { decimalMark, expenseSign } : { dateOrder };
    setMapping((current) => ({ ...current, ...changes, ...formats }));
  }

  return {
    table,
    changePeriodEnd: (periodEnd) => setTable({ ...table, periodEnd }),
    mapping,
    changeMapping: (changes) => void applyChanges(changes),
    reading: isCompleteMapping(mapping) ? readingQuery.data : undefined,
    isReading: readingQuery.isFetching,
    readingError: readingQuery.error,
  };
}
