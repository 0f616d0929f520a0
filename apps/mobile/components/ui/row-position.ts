/** Which corners a row rounds when it is a virtualized list item outside a `ListSection`. */
export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}
