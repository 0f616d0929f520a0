import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { accents } from '@/theme/tokens';

const TOPICS = [
  { name: 'account', icon: 'cloudDone', color: accents.blue },
  { name: 'cards', icon: 'card', color: accents.green },
  { name: 'photos', icon: 'camera', color: accents.orange },
  { name: 'ai', icon: 'sparkles', color: accents.purple },
  { name: 'household', icon: 'people', color: accents.teal },
  { name: 'shareCode', icon: 'paw', color: accents.brown },
  { name: 'payments', icon: 'premium', color: accents.yellow },
  { name: 'deletion', icon: 'delete', color: accents.pink },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('support');
  return (
    <Screen titleBar={<TitleBar title={t('privacy.title')} leading="back" />}>
      <Banner tone="positive" icon="shield" message={t('privacy.summary')} />
      <ListSection title={t('privacy.heading')}>
        {TOPICS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`privacy.topics.${name}.title`)}
            subtitle={t(`privacy.topics.${name}.detail`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
