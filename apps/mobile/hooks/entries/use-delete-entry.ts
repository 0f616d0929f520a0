import type { Entry } from '@tallypaw/domain/documents/entry';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/account/use-account';
import { useReportedSave } from '@/hooks/ui/use-reported-save';
import { useToast } from '@/hooks/ui/use-toast';
import { deleteEntry } from '@/stores/entry-actions';

/** Returns a function that deletes an entry and offers Undo. It resolves to false on failure. */
export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const { t } = useTranslation('entries');
  const session = useAccountSession();
  const runSave = useReportedSave();
  const { showToast } = useToast();
  return (entry) =>
    runSave(async () => {
      const restoreEntry = await deleteEntry(session, entry);
      showToast({ message: t('detail.deleted'), onUndo: restoreEntry });
    });
}
