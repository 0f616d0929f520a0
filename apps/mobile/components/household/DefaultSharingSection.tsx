import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { accents } from '@/theme/tokens';

interface DefaultSharingSectionProps {
  isShared: boolean;
  onChange: (isShared: boolean) => void;
}

export function DefaultSharingSection({
  isShared,
  onChange,
}: DefaultSharingSectionProps): ReactElement {
  const { t } = useTranslation('household');
  return (
    <ListSection title={t('defaultSharing.title')} footer={t('defaultSharing.footer')}>
      <ListRow
        icon="people"
        iconColor={accents.teal}
        title={t('defaultSharing.shared')}
        subtitle={t('defaultSharing.sharedDetail')}
        accessory="radio"
        isChecked={isShared}
        onPress={() => onChange(true)}
      />
      <ListRow
        icon="lock"
        iconColor={accents.indigo}
        title={t('defaultSharing.private')}
        subtitle={t('defaultSharing.privateDetail')}
        accessory="radio"
        isChecked={!isShared}
        onPress={() => onChange(false)}
      />
    </ListSection>
  );
}
