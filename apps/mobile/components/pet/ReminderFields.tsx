import { DEFAULT_REMINDER_TIME } from '@tallypaw/domain/pet/reminder-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListSection } from '@/components/ui/ListSection';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import { useNotificationPermission } from '@/hooks/pet/use-notification-permission';
import { accents } from '@/theme/tokens';

interface ReminderFieldsProps {
  /** `HH:mm`, or null when the reminder is off. */
  value: string | null;
  onChange: (reminderTime: string | null) => void;
}

/**
 * The reminder's switch and time. Turning it on asks for the permission. The choice is kept after
 * a denial, so reminders start as soon as the user allows them in the system settings.
 */
export function ReminderFields({ value, onChange }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation('pet');
  const { permission, isRequesting, requestPermission } = useNotificationPermission();
  const isOn = value !== null;
  const isDenied = isOn && permission === 'denied';

  function setIsOn(isTurnedOn: boolean): void {
    onChange(isTurnedOn ? DEFAULT_REMINDER_TIME : null);
    if (isTurnedOn) requestPermission();
  }

  return (
    <>
      <ListSection footer={isDenied ? undefined : t('reminder.footer')}>
        <SwitchRow
          icon="bell"
          iconColor={accents.orange}
          title={t('reminder.toggle')}
          value={isOn}
          onValueChange={setIsOn}
        />
        {isOn && <TimeField label={t('reminder.time')} value={value} onChange={onChange} />}
      </ListSection>
      {isDenied && <PermissionNotice permission="notifications" isCompact />}
      {isOn && permission === 'undetermined' && !isRequesting && (
        <Banner
          icon="bellOff"
          message={t('reminder.notAllowed')}
          action={{ label: t('reminder.allow'), onPress: requestPermission }}
        />
      )}
    </>
  );
}
