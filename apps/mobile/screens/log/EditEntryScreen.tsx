import type { StaticScreenProps } from '@react-navigation/native';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailedForm } from '@/components/log/DetailedForm';
import { EntryFormErrorNotice } from '@/components/log/EntryFormErrorNotice';
import { Button } from '@/components/ui/Button';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAccountSession } from '@/hooks/account/use-account';
import { useEditEntryViewModel } from '@/hooks/log/use-edit-entry-view-model';

function EntryEditor({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('log');
  const { form, isSaving, hasSaveFailed, submitForm, removeEntry } = useEditEntryViewModel(entry);
  const { isSubmitted, isValid } = useFormState({ control: form.control });
  return (
    <EditorScreen
      title={t('editTitle')}
      isSaving={isSaving}
      hasSaveFailed={hasSaveFailed}
      notice={isSubmitted && !isValid && <EntryFormErrorNotice control={form.control} />}
      onSave={submitForm}
    >
      <DetailedForm form={form} />
      <Button variant="destructive" label={t('form.delete')} onPress={removeEntry} />
    </EditorScreen>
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
