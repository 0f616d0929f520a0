import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountSession, useProfile } from '@/hooks/account/use-account';
import { useReportedSave } from '@/hooks/ui/use-reported-save';
import { accents } from '@/theme/tokens';

export function AiSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const session = useAccountSession();
  const profile = useProfile();
  const runSave = useReportedSave();
  return (
    <ListSection footer={t('ai.footer')}>
      <SwitchRow
        icon="sparkles"
        iconColor={accents.purple}
        title={t('ai.label')}
        value={profile.isAiEnabled}
        onValueChange={(isAiEnabled) =>
          runSave(() => session.dispatch({ type: 'updateSettings', changes: { isAiEnabled } }))
        }
      />
    </ListSection>
  );
}
