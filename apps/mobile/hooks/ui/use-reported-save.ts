import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

/** Returns a function that runs `save`, shows a toast when it rejects, and resolves to its success. */
export function useReportedSave(): (save: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation('common');
  const { showToast } = useToast();
  return (save) =>
    save().then(
      () => true,
      () => {
        showToast({ message: t('saveFailed') });
        return false;
      },
    );
}
