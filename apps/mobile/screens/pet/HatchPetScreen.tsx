import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPetFooter } from '@/components/pet/NewPetFooter';
import { PersonalityList, PersonalitySample } from '@/components/pet/PersonalityPicker';
import { PetNameField } from '@/components/pet/PetNameField';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useHatchPetViewModel } from '@/hooks/pet/use-hatch-pet-view-model';

export function HatchPetScreen(): ReactElement {
  const { t } = useTranslation('pet');
  const { form, currency } = useHatchPetViewModel();

  return (
    <Screen
      titleBar={<TitleBar title={t('hatch.title')} leading="back" />}
      footer={<NewPetFooter label={t('hatch.confirm')} {...form.submission} />}
    >
      <PersonalitySample value={form.personality} currency={currency} />
      <PetNameField control={form.control} />
      <PersonalityList value={form.personality} onChange={form.setPersonality} />
    </Screen>
  );
}
