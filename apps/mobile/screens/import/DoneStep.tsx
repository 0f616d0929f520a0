import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyScene } from '@/components/pet/ReplyScene';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useIsOnline } from '@/hooks/account/use-account';
import { useImportLabels } from '@/hooks/import/use-import-labels';
import { useUndoImport } from '@/hooks/import/use-undo-import';
import type { ImportResult } from '@/stores/import-actions';
import { accents } from '@/theme/tokens';

interface DoneStepProps {
  result: ImportResult;
  onUndone: () => void;
}

export function DoneStep({ result: { batch, entry }, onUndone }: DoneStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatOrigin, formatBatchDates } = useImportLabels();
  const { isUndoing, requestUndo } = useUndoImport(batch, onUndone);
  return (
    <Screen
      titleBar={<TitleBar title={t('done.title')} />}
      footer={
        <>
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
          <Button
            label={t('history.confirm')}
            variant="destructive"
            isLoading={isUndoing}
            onPress={requestUndo}
          />
        </>
      }
    >
      <ReplyScene entryId={entry.id} />
      <ListSection>
        <ListRow
          title={t('done.heading', { count: batch.rowCount })}
          subtitle={`${formatOrigin(batch)}\n${formatBatchDates(batch)}`}
          icon="checkCircle"
          iconColor={accents.green}
        />
      </ListSection>
      {!isOnline && <Banner icon="offline" message={t('done.offline')} />}
    </Screen>
  );
}
