import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PetEffects } from '@/components/pet/PetEffects';
import { logNoSpendDay } from '@/stores/reward-actions';
import { SessionManager } from '@/stores/session-manager';

import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { setTimeZoneForTest } from '../../../../test/support/time-zone';
import { ReminderScreen } from './ReminderScreen';

const ROUTES = { Log: () => <Text>Log screen</Text> };

function createServices(notifierState = {}) {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T09:00');
  Object.assign(services.notifier, notifierState);
  return services;
}

function renderReminder(services, reminderTime: string | null = null) {
  const element = (
    <>
      <ReminderScreen />
      <PetEffects />
    </>
  );
  return renderScreen(element, { services, seed: { profile: { reminderTime } }, routes: ROUTES });
}

async function renderScheduledReminder() {
  const result = await renderReminder(createServices({ permission: 'granted' }), '20:00');
  await waitFor(() => expect(result.services.notifier.scheduled).toHaveLength(30));
  return result;
}

function setSwitch(isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name: 'Remind me every day' }), 'valueChange', isOn);
}

function returnToApp({ appLifecycle }) {
  act(() => {
    appLifecycle.setState('background');
    appLifecycle.setState('active');
  });
}

function waitForFirstTime({ notifier }, expectedTime: string) {
  return waitFor(() => expect(notifier.scheduled[0]?.time).toEqual(new Date(expectedTime)));
}

describe('the daily reminder', () => {
  it('schedules 30 days in the pet’s name once it is turned on and allowed', async () => {
    const { services } = await renderReminder(createServices());
    setSwitch(true);
    await waitFor(() => expect(services.notifier.scheduled).toHaveLength(30));
    expect(services.notifier.scheduled[0]).toMatchObject({ title: 'Miso' });
  });

  it('replaces the schedule when the time changes', async () => {
    const { services } = await renderScheduledReminder();
    await press(/^Time/);
    await fill('Time picker', '07:15');
    await waitForFirstTime(services, '2026-03-22T07:15');
    expect(services.notifier.scheduled).toHaveLength(30);
  });

  it('drops today’s reminder once the day is logged', async () => {
    const { services, session } = await renderScheduledReminder();
    await logNoSpendDay(session);
    await waitForFirstTime(services, '2026-03-22T20:00');
  });

  it('follows the phone into another time zone', async () => {
    setTimeZoneForTest('Europe/London');
    const { services } = await renderScheduledReminder();
    setTimeZoneForTest('America/New_York');
    returnToApp(services);
    await waitForFirstTime(services, '2026-03-21T20:00-04:00');
  });

  it('cancels the schedule when it is turned off', async () => {
    const { services } = await renderScheduledReminder();
    setSwitch(false);
    await waitFor(() => expect(services.notifier.scheduled).toEqual([]));
  });

  it('cancels the schedule on sign-out', async () => {
    const { services } = await renderScheduledReminder();
    const auth = { subscribe: (listener) => listener(null) };
    new SessionManager({ ...services, auth }).start();
    await waitFor(() => expect(services.notifier.scheduled).toEqual([]));
  });
});

describe('a denied permission', () => {
  async function renderDeniedReminder() {
    const { services } = await renderReminder(createServices({ promptAnswer: 'denied' }));
    setSwitch(true);
    await screen.findByText('Notifications are off');
    return services;
  }

  it('schedules nothing', async () => {
    expect((await renderDeniedReminder()).notifier.scheduled).toEqual([]);
  });

  it('links to the system settings', async () => {
    const services = await renderDeniedReminder();
    await press('Open Settings');
    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  it('starts the reminders once the user allows them there', async () => {
    const services = await renderDeniedReminder();
    services.notifier.permission = 'granted';
    returnToApp(services);
    await waitForFirstTime(services, '2026-03-21T20:00');
  });
});

describe('a tapped reminder', () => {
  it('opens Log in the running app', async () => {
    const { services } = await renderScheduledReminder();
    act(() => services.notifier.tapNotification());
    expect(await screen.findByText('Log screen')).toBeOnTheScreen();
  });

  it('opens Log when it launched the app', async () => {
    const services = createServices();
    services.notifier.tapNotification();
    await renderReminder(services);
    expect(await screen.findByText('Log screen')).toBeOnTheScreen();
  });
});
