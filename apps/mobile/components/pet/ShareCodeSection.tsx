import type { Pet } from '@tallypaw/domain/documents/pet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeRow } from '@/components/ui/CodeRow';
import { ListSection } from '@/components/ui/ListSection';
import { useShareCode } from '@/hooks/pet/use-share-code';

export function ShareCodeSection({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation('pet');
  const { code, copyCode, shareCode } = useShareCode(pet);

  return (
    <ListSection title={t('shareCode.title')} footer={t('shareCode.footer', { name: pet.name })}>
      <CodeRow
        code={code}
        copyAction={{ label: t('shareCode.copy'), onPress: copyCode }}
        shareAction={{ label: t('shareCode.share'), onPress: shareCode }}
      />
    </ListSection>
  );
}
