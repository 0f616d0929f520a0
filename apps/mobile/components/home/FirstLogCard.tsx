import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { accents } from '@/theme/tokens';

/** Explains quick entry to a user who has no entries. */
export function FirstLogCard({ petName }: { petName: string }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <ListSection title={t('firstLog.title')}>
      <ListRow icon="calculator" iconColor={accents.blue} title={t('firstLog.amountStep')} />
      <ListRow icon="groceries" iconColor={accents.green} title={t('firstLog.categoryStep')} />
      <ListRow
        icon="chat"
        iconColor={accents.orange}
        title={t('firstLog.replyStep', { name: petName })}
      />
    </ListSection>
  );
}
