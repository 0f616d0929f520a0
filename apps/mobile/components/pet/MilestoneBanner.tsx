import { getNextMilestone } from '@tallypaw/domain/pet/streak';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

export function MilestoneBanner({ streakDays }: { streakDays: number }): ReactElement {
  const { t } = useTranslation('pet');

  return (
    <Banner
      tone="positive"
      icon="streak"
      title={t('streak.milestone', { days: streakDays })}
      message={t('streak.milestoneDetail', { days: getNextMilestone(streakDays) })}
    />
  );
}
