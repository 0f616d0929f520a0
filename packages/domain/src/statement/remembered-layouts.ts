import { z } from 'zod';

import { isDateCell } from '../calendar/date-cell';
import { maskCardNumbers } from '../text/mask-card-numbers';
import { parseAmountCell } from './amount-cell';
import { hasDateAndAmount } from './csv-rows';
import { inferMapping } from './infer-mapping';
import { statementMappingSchema, type StatementMapping } from './statement-mapping';
import type { StatementTable } from './statement-table';

const MAX_LAYOUT_COUNT = 20;

/** Most recently used first. */
export const rememberedLayoutsSchema = z.array(
  z.object({ key: z.string(), mapping: statementMappingSchema }),
);
export type RememberedLayouts = z.infer<typeof rememberedLayoutsSchema>;

function getCellKind(cell: string): string {
  if (isDateCell(cell)) return cell.replace(/\d+/g, '0').replace(/[a-z]+/gi, 'a');
  return cell === '' || parseAmountCell(cell) ? 'number' : 'text';
}

/** Identifies a layout by its column names or, without a header, by the kinds of its cells. */
function getLayoutKey({ header, rows, delimiter }: StatementTable): string {
  const firstTransaction = rows.find(({ cells }) => hasDateAndAmount(cells));
  const labels = header?.cells ?? firstTransaction?.cells.map(getCellKind) ?? [];
  return maskCardNumbers(labels.join(delimiter ?? ''));
}

export function rememberLayout(
  layouts: RememberedLayouts,
  table: StatementTable,
  mapping: StatementMapping,
): RememberedLayouts {
  const key = getLayoutKey(table);
  const otherLayouts = layouts.filter((layout) => layout.key !== key);
  return [{ key, mapping }, ...otherLayouts].slice(0, MAX_LAYOUT_COUNT);
}

/**
 * Returns the mapping last used for this layout, or null. A date order or decimal mark that the new
 * file settles overrides the remembered one, since two banks can share their column names.
 */
export async function recallMapping(
  layouts: RememberedLayouts,
  table: StatementTable,
): Promise<StatementMapping | null> {
  const key = getLayoutKey(table);
  const remembered = layouts.find((layout) => layout.key === key)?.mapping;
  if (!remembered) return null;
  const { dateOrder, decimalMark } = await inferMapping(table, remembered.currency, remembered);
  return {
    ...remembered,
    dateOrder: dateOrder ?? remembered.dateOrder,
    decimalMark: decimalMark ?? remembered.decimalMark,
  };
}
