import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/ui/use-toast';

/** Returns a function that awaits a change, reports a storage failure, and resolves to its success. */
export function usePetChange(): (change: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation('pet');
  const { showToast } = useToast();

  return (change) =>
    change.then(
      () => true,
      () => {
        showToast({ message: t('changeNotSaved') });
        return false;
      },
    );
}
