import { setNotificationChannelAsync } from 'expo-notifications';

import pet from '@/lib/i18n/locales/en/pet.json';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
}));

describe('createNotifier', () => {
  it('names the channel, which Android requires', async () => {
    await createNotifier().requestPermission();

    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ name: pet.reminder.title }),
    );
  });
});
