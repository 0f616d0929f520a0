import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyScene } from '@/components/pet/ReplyScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useSavedViewModel } from '@/hooks/log/use-saved-view-model';

import { SavedBudgetLine } from './SavedBudgetLine';
import { SavedEntryCard } from './SavedEntryCard';

interface SavedViewProps {
  entryId: string;
  onUndone: () => void;
  onLogAnother: () => void;
}

/** What follows a save: the pet's reply, the entry with Edit and Undo, and its budget line. */
export function SavedView({ entryId, onUndone, onLogAnother }: SavedViewProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { entry, category, budgetLine, isUndoing, editEntry, undoEntry, finishLogging } =
    useSavedViewModel(entryId, onUndone);

  return (
    <Screen
      titleBar={
        <TitleBar title={t('saved.title')} leading="close" onLeadingPress={finishLogging} />
      }
      footer={
        <>
          <Button variant="secondary" label={t('saved.logAnother')} onPress={onLogAnother} />
          <Button label={t('common:done')} onPress={finishLogging} />
        </>
      }
    >
      {entry && (
        <>
          <ReplyScene entryId={entryId} />
          <SavedEntryCard
            entry={entry}
            category={category}
            isUndoing={isUndoing}
            onEdit={editEntry}
            onUndo={undoEntry}
          />
          {budgetLine && <SavedBudgetLine {...budgetLine} date={entry.date} />}
        </>
      )}
      {!entry && !isUndoing && <EmptyState message={t('form.missing')} />}
    </Screen>
  );
}
