import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonalityPicker } from '@/components/pet/PersonalityPicker';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePetSettings } from '@/hooks/pet/use-pet-settings';

export function PersonalityScreen(): ReactElement {
  const { t } = useTranslation('pet');
  const { pet, currency, setPersonality } = usePetSettings();

  return (
    <Screen titleBar={<TitleBar title={t('personality.title')} leading="back" />}>
      <PersonalityPicker
        value={pet.personality}
        onChange={setPersonality}
        currency={currency}
        formId={pet.formId}
        palette={pet.palette}
        footer={t('personality.footer', { name: pet.name })}
      />
    </Screen>
  );
}
