import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { accents } from '@/theme/tokens';

const BENEFITS = [
  { name: 'fusion', icon: 'fusion', color: accents.purple },
  { name: 'customPet', icon: 'palette', color: accents.pink },
  { name: 'history', icon: 'chart', color: accents.blue },
  { name: 'tips', icon: 'tip', color: accents.yellow },
] as const;

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation('premium');
  return (
    <ListSection footer={t('benefitsFooter')}>
      {BENEFITS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor={color}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.detail`)}
        />
      ))}
    </ListSection>
  );
}
