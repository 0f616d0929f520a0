import type { Pet } from '@tallypaw/domain/documents/pet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRenameViewModel } from '@/hooks/pet/use-rename-view-model';

import { PetNameField } from './PetNameField';

export function RenameSheet({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['pet', 'common']);
  const { control, hasSaveFailed, saveName, closeSheet } = useRenameViewModel(pet, onClose);

  return (
    <Sheet
      isVisible
      title={t('rename.title')}
      onClose={closeSheet}
      footer={<Button label={t('common:save')} onPress={saveName} />}
    >
      <PetNameField control={control} autoFocus onSubmitEditing={saveName} />
      {hasSaveFailed && <Banner tone="negative" message={t('common:saveFailed')} />}
    </Sheet>
  );
}
