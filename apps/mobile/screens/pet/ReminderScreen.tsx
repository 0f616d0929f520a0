import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderFields } from '@/components/pet/ReminderFields';
import { ReminderPreview } from '@/components/pet/ReminderPreview';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePetSettings } from '@/hooks/pet/use-pet-settings';

export function ReminderScreen(): ReactElement {
  const { t } = useTranslation('pet');
  const { pet, reminderTime, setReminderTime } = usePetSettings();

  return (
    <Screen titleBar={<TitleBar title={t('reminder.title')} leading="back" />}>
      <ReminderPreview pet={pet} reminderTime={reminderTime} />
      <ReminderFields value={reminderTime} onChange={setReminderTime} />
    </Screen>
  );
}
