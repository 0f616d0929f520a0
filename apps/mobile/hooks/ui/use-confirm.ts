import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';
import type { ConfirmRequest } from '@/lib/services/dialogs';

type ConfirmOptions = Omit<ConfirmRequest, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that shows the platform's confirmation dialog. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation('common');
  const { dialogs } = useServices();
  return (options) => dialogs.confirm({ cancelLabel: t('cancel'), ...options });
}
