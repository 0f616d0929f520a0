import { useNavigation } from '@react-navigation/native';
import { planReminders } from '@tallypaw/domain/pet/reminder-plan';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountSession, useActivePet } from '@/hooks/account/use-account';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import { replaceReminders } from '@/lib/reminders/reminder-schedule';

import { useNotificationPermission } from './use-notification-permission';

/**
 * Keeps the coming days' reminders scheduled, and opens Log when one is tapped. Rescheduling on
 * each return to the app extends the schedule and follows a change of time zone.
 */
export function useReminders(): void {
  const { t } = useTranslation('pet');
  const navigation = useNavigation();
  const { notifier, clock, appLifecycle } = useServices();
  const { showToast } = useToast();
  const { permission } = useNotificationPermission();
  const session = useAccountSession();
  const { name, personality } = useActivePet();
  const reminderTime = useAccount((state) => state.profile.reminderTime);
  const loggedDayCount = useAccount((state) => state.profile.loggedDays.length);

  const updateSchedule = useEffectEvent(() => {
    const { loggedDays } = session.getState().profile;
    const reminders =
      reminderTime === null
        ? []
        : planReminders({ reminderTime, personality, loggedDays }, clock.now());
    replaceReminders(notifier, name, reminders).catch(() =>
      showToast({ message: t('reminder.scheduleFailed') }),
    );
  });

  useEffect(() => {
    if (permission !== undefined) updateSchedule();
  }, [permission, reminderTime, name, personality, loggedDayCount]);

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') updateSchedule();
      }),
    [appLifecycle],
  );

  useEffect(
    () => notifier.subscribeToTaps(() => navigation.navigate('Log')),
    [notifier, navigation],
  );
}
