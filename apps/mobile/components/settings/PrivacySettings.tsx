import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockSwitch } from '@/components/lock/LockSwitch';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAccountSession, useProfile } from '@/hooks/account/use-account';
import { useReportedSave } from '@/hooks/ui/use-reported-save';
import { accents } from '@/theme/tokens';

const LINKS = [
  { route: 'Privacy', titleKey: 'privacy.title', icon: 'shield', color: accents.green },
  { route: 'Contact', titleKey: 'contact.title', icon: 'mail', color: accents.blue },
  { route: 'DeleteAccount', titleKey: 'deletion.title', icon: 'delete', color: accents.red },
] as const;

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const session = useAccountSession();
  const runSave = useReportedSave();
  return (
    <ListSection title={t('sectionTitle')}>
      <LockSwitch
        isEnabled={useProfile().isLockEnabled}
        onChange={(isLockEnabled) =>
          runSave(() => session.dispatch({ type: 'updateSettings', changes: { isLockEnabled } }))
        }
      />
      {LINKS.map(({ route, titleKey, icon, color }) => (
        <ListRow
          key={route}
          icon={icon}
          iconColor={color}
          title={t(titleKey)}
          accessory="chevron"
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListSection>
  );
}
