import type { EntryDay, EntryMatch } from './search-entries';

export type EntryListRow =
  | { type: 'day'; key: string; day: EntryDay }
  | { type: 'entry'; key: string; match: EntryMatch; index: number; matchCount: number };

/** Flattens whole `days` into header and entry rows, stopping once there are `minRowCount`. */
export function listEntryRows(days: readonly EntryDay[], minRowCount: number): EntryListRow[] {
  const rows: EntryListRow[] = [];
  for (const day of days) {
    if (rows.length >= minRowCount) break;
    rows.push({ type: 'day', key: day.date, day });
    day.matches.forEach((match, index) => {
      // Entry ids are unique per owner only.
      const key = `${match.entry.ownerId}/${match.entry.id}`;
      rows.push({ type: 'entry', key, match, index, matchCount: day.matches.length });
    });
  }
  return rows;
}
