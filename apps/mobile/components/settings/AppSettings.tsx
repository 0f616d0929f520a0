import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SelectField } from '@/components/ui/SelectField';
import { useProfile } from '@/hooks/account/use-account';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useAppearancePreference } from '@/hooks/ui/use-appearance-preference';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useReportedSave } from '@/hooks/ui/use-reported-save';
import { APPEARANCE_PREFERENCES } from '@/lib/services/appearance';
import { accents } from '@/theme/tokens';

const APPEARANCE_ICONS = { system: 'appearance', light: 'sun', dark: 'moon' } as const;

export function AppSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const navigation = useNavigation();
  const { reminderTime } = useProfile();
  const { formatTime } = useDateFormat();
  const { preference, setPreference } = useAppearancePreference();
  const { status } = useSyncStatus();
  const runSave = useReportedSave();
  const appearanceOptions = APPEARANCE_PREFERENCES.map((value) => ({
    value,
    label: t(`appearance.${value}`),
    icon: APPEARANCE_ICONS[value],
  }));

  return (
    <ListSection title={t('sections.app')}>
      <ListRow
        icon="bell"
        iconColor={accents.orange}
        title={t('reminder')}
        value={reminderTime === null ? t('off') : formatTime(reminderTime)}
        accessory="chevron"
        onPress={() => navigation.navigate('Reminder')}
      />
      <SelectField
        icon="appearance"
        iconColor={accents.indigo}
        label={t('appearance.label')}
        options={appearanceOptions}
        value={preference}
        onChange={(newPreference) => runSave(() => setPreference(newPreference))}
      />
      <ListRow
        icon="sync"
        iconColor={accents.blue}
        title={t('sync')}
        value={t(`sync:status.${status}`)}
        valueColor={status === 'attention' ? 'warning' : undefined}
        accessory="chevron"
        onPress={() => navigation.navigate('SyncIssues')}
      />
    </ListSection>
  );
}
