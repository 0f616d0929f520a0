import type { ImportBatch } from '@tallypaw/domain/documents/import-batch';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/account/use-account';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useToast } from '@/hooks/ui/use-toast';
import { undoImport } from '@/stores/import-actions';

import { useImportLabels } from './use-import-labels';

interface UndoImport {
  isUndoing: boolean;
  /** Asks first, then deletes the batch and its entries. */
  requestUndo: () => Promise<void>;
}

export function useUndoImport(batch: ImportBatch, onUndone?: () => void): UndoImport {
  const { t } = useTranslation(['import', 'common']);
  const session = useAccountSession();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatOrigin } = useImportLabels();
  const undoing = useMutation({
    mutationFn: () => undoImport(session, batch.id),
    onSuccess: () => {
      showToast({ message: t('history.undone') });
      onUndone?.();
    },
    onError: () => showToast({ message: t('common:undoFailed') }),
  });

  async function requestUndo(): Promise<void> {
    const entries = t('entryCount', { count: batch.rowCount });
    const isConfirmed = await confirm({
      title: t('history.confirmTitle'),
      message: t('history.confirmMessage', { name: formatOrigin(batch), entries }),
      confirmLabel: t('history.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) undoing.mutate();
  }

  return { isUndoing: undoing.isPending, requestUndo };
}
