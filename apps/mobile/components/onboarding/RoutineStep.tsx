import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyPicker } from '@/components/currency/CurrencyPicker';
import { ReminderFields } from '@/components/pet/ReminderFields';
import { ReminderPreview } from '@/components/pet/ReminderPreview';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import type { OnboardingDraft } from '@/hooks/onboarding/use-onboarding-view-model';
import { accents } from '@/theme/tokens';

import { StepTitle } from './StepTitle';

interface RoutineStepProps {
  petName: string;
  draft: OnboardingDraft;
  onChange: (changes: Partial<OnboardingDraft>) => void;
}

export function RoutineStep({ petName, draft, onChange }: RoutineStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { personality, defaultCurrency, reminderTime } = draft;

  return (
    <>
      <StepTitle>{t('routine.title')}</StepTitle>
      <ListSection footer={t('routine.currencyFooter')}>
        <ListRow
          icon="currency"
          iconColor={accents.green}
          title={t('routine.currency')}
          value={defaultCurrency}
          accessory="chevron"
          onPress={() => setIsPickerVisible(true)}
        />
      </ListSection>
      <ReminderFields value={reminderTime} onChange={(time) => onChange({ reminderTime: time })} />
      <ReminderPreview
        pet={{ name: petName, personality, formId: 'hatchling', palette: null }}
        reminderTime={reminderTime}
      />
      <CurrencyPicker
        isVisible={isPickerVisible}
        selectedCode={defaultCurrency}
        onSelect={(code) => onChange({ defaultCurrency: code })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
