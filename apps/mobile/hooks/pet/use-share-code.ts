import type { Pet } from '@tallypaw/domain/documents/pet';
import { formatCode } from '@tallypaw/domain/text/invitation-code';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';

interface ShareCodeActions {
  code: string;
  copyCode: () => void;
  shareCode: () => void;
}

export function useShareCode(pet: Pet): ShareCodeActions {
  const { t } = useTranslation('pet');
  const { textSharing } = useServices();
  const { showToast } = useToast();
  const code = formatCode(pet.shareCode);
  const reportFailure = (): void => showToast({ message: t('shareCode.failed') });

  return {
    code,
    copyCode: () => {
      textSharing
        .copy(code)
        .then(() => showToast({ message: t('shareCode.copied') }), reportFailure);
    },
    shareCode: () => {
      textSharing.share(t('shareCode.message', { name: pet.name, code })).catch(reportFailure);
    },
  };
}
