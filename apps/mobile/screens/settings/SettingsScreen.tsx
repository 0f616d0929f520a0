import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/settings/AccountCard';
import { AiSettings } from '@/components/settings/AiSettings';
import { AppSettings } from '@/components/settings/AppSettings';
import { MoneySettings } from '@/components/settings/MoneySettings';
import { PremiumSettings } from '@/components/settings/PremiumSettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useSignOut } from '@/hooks/settings/use-sign-out';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  return (
    <Screen titleBar={<TitleBar title={t('title')} leading="back" />}>
      <AccountCard />
      <PremiumSettings />
      <MoneySettings />
      <AppSettings />
      <AiSettings />
      <PrivacySettings />
      <Button variant="destructive" label={t('signOut.label')} onPress={signOut} />
    </Screen>
  );
}
