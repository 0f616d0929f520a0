import { usePreventRemove } from '@react-navigation/native';
import {
  createImportDrafts,
  isNewExpense,
  listMerchantRows,
  uncheckSavedRows,
  updateRows,
  type PreviewRow,
} from '@tallypaw/domain/statement/import-preview';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAccountSession } from '@/hooks/account/use-account';
import { useLogEntries } from '@/hooks/pet/use-log-entries';
import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { importEntries, type ImportResult } from '@/stores/import-actions';

import type { MappedStatement } from './import-step';
import { listPreviewItems, type PreviewItem } from './preview-items';

const COLLAPSED_SKIPPED_COUNT = 3;

export interface PreviewViewModel {
  items: PreviewItem[];
  checkedCount: number;
  duplicateCount: number;
  skippedCount: number;
  newExpenseCount: number;
  isAllSelected: boolean;
  toggleAll: () => void;
  toggleRow: (row: PreviewRow) => void;
  /** Null when all skipped rows fit without expanding. */
  isSkippedExpanded: boolean | null;
  toggleSkipped: () => void;
  /** The row whose category is being changed, and all rows of its merchant. */
  categoryEdit: { row: PreviewRow; merchantRows: PreviewRow[] } | null;
  openCategoryEdit: (row: PreviewRow) => void;
  closeCategoryEdit: () => void;
  setCategory: (rows: PreviewRow[], categoryId: string) => void;
  isPrivate: boolean;
  setIsPrivate: (isPrivate: boolean) => void;
  /** Null unless the import is running. */
  savedCount: number | null;
  hasFailed: boolean;
  startImport: () => void;
}

export function usePreviewViewModel(
  { statement, preview, rates }: MappedStatement,
  onImported: (result: ImportResult) => void,
  onBack: () => void,
): PreviewViewModel {
  const session = useAccountSession();
  const { haptics } = useServices();
  const { startReply } = useLogEntries();
  const confirmDiscard = useConfirmDiscard();
  const [rows, setRows] = useState(preview.rows);
  const [isPrivate, setIsPrivate] = useState(true);
  const [isSkippedExpanded, setIsSkippedExpanded] = useState(false);
  const [categoryEdit, setCategoryEdit] = useState<PreviewViewModel['categoryEdit']>(null);
  const [savedCount, setSavedCount] = useState(0);

  // `saving.isPending` changes only in a later task, which a double tap can precede.
  const isSaveLocked = useRef(false);

  const saving = useMutation({
    mutationFn: () =>
      importEntries(
        session,
        statement.origin,
        createImportDrafts(rows, rates, isPrivate),
        setSavedCount,
      ),
    onSuccess: (result) => {
      startReply([result], result.batch.rowCount);
      onImported(result);
    },
    onError: async () => {
      haptics.play('error');
      setSavedCount(0);
      setRows(await uncheckSavedRows(rows, (range) => session.loadEntries(range)));
    },
  });

  function startImport(): void {
    if (isSaveLocked.current) return;
    isSaveLocked.current = true;
    saving.mutate(undefined, {
      onError: () => {
        isSaveLocked.current = false;
      },
    });
  }

  usePreventRemove(true, async () => {
    if (saving.isPending) return;
    if (rows === preview.rows || (await confirmDiscard())) onBack();
  });

  const { skippedRows } = preview;
  const newExpenses = rows.filter(isNewExpense);
  const isAllSelected = newExpenses.every(({ isChecked }) => isChecked);
  return {
    items: listPreviewItems(
      rows,
      isSkippedExpanded ? skippedRows : skippedRows.slice(0, COLLAPSED_SKIPPED_COUNT),
    ),
    checkedCount: rows.filter(({ isChecked }) => isChecked).length,
    duplicateCount: rows.filter(({ duplicate }) => duplicate).length,
    skippedCount: skippedRows.length,
    newExpenseCount: newExpenses.length,
    isAllSelected,
    toggleAll: () =>
      setRows(updateRows(rows, isAllSelected ? rows : newExpenses, { isChecked: !isAllSelected })),
    toggleRow: (row) =>
      setRows((current) => updateRows(current, [row], { isChecked: !row.isChecked })),
    isSkippedExpanded: skippedRows.length > COLLAPSED_SKIPPED_COUNT ? isSkippedExpanded : null,
    toggleSkipped: () => setIsSkippedExpanded(!isSkippedExpanded),
    categoryEdit,
    openCategoryEdit: (row) => setCategoryEdit({ row, merchantRows: listMerchantRows(rows, row) }),
    closeCategoryEdit: () => setCategoryEdit(null),
    setCategory: (targetRows, categoryId) => {
      setRows(updateRows(rows, targetRows, { categoryId }));
      setCategoryEdit(null);
    },
    isPrivate,
    setIsPrivate,
    savedCount: saving.isPending ? savedCount : null,
    hasFailed: saving.isError,
    startImport,
  };
}
