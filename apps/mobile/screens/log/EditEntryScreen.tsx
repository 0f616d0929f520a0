import type { StaticScreenProps } from '@react-navigation/native';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailedForm } from '@/components/log/DetailedForm';
import { EntryFormErrorNotice } from '@/components/log/EntryFormErrorNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAccountSession } from '@/hooks/account/use-account';
import { useEditEntryViewModel } from '@/hooks/log/use-edit-entry-view-model';

function EntryEditor({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { form, isSaving, hasSaveFailed, submitForm, removeEntry } = useEditEntryViewModel(entry);
  return (
    <Screen
      titleBar={
        <TitleBar
          title={t('editTitle')}
          leading="close"
          actions={
            <IconButton
              icon="check"
              variant="primary"
              label={t('common:save')}
              isLoading={isSaving}
              onPress={submitForm}
            />
          }
        />
      }
      footer={
        <>
          <EntryFormErrorNotice control={form.control} />
          {hasSaveFailed && <Banner tone="negative" message={t('common:saveFailed')} />}
        </>
      }
    >
      <DetailedForm form={form} />
      <Button variant="destructive" label={t('form.delete')} onPress={removeEntry} />
    </Screen>
  );
}

export function EditEntryScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactElement {
  const { t } = useTranslation('log');
  const session = useAccountSession();
  const [entry] = useState(() => session.findEntry(route.params.entryId));

  if (entry) return <EntryEditor entry={entry} />;
  return (
    <Screen titleBar={<TitleBar title={t('editTitle')} leading="close" />}>
      <EmptyState message={t('form.missing')} />
    </Screen>
  );
}
