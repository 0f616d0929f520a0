import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFacts } from '@/components/entries/EntryFacts';
import { EntryHeadline } from '@/components/entries/EntryHeadline';
import { ReplyCard } from '@/components/entries/ReplyCard';
import { ReceiptImage } from '@/components/receipt/ReceiptImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCategories } from '@/hooks/account/use-account';
import { useEntryDetailViewModel } from '@/hooks/entries/use-entry-detail-view-model';

export function EntryDetailScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const categories = useCategories();
  const viewModel = useEntryDetailViewModel(route.params.entryId);
  const { entry, reply } = viewModel;
  const editButton = entry && (
    <IconButton icon="edit" label={t('common:edit')} onPress={viewModel.editEntry} />
  );

  return (
    <Screen titleBar={<TitleBar title={t('detail.title')} leading="back" actions={editButton} />}>
      {entry === undefined ? (
        <EmptyState title={t('detail.missingTitle')} message={t('detail.missingMessage')} />
      ) : (
        <>
          <EntryHeadline
            entry={entry}
            category={categories.find(({ id }) => id === entry.categoryId)}
          />
          {reply && <ReplyCard reply={reply} />}
          <EntryFacts entry={entry} categories={categories} />
          {entry.receiptKey !== null && <ReceiptImage receiptKey={entry.receiptKey} />}
          <Button
            variant="secondary"
            icon="repeat"
            label={t('detail.logAgain')}
            onPress={viewModel.logAgain}
          />
          <Button
            variant="destructive"
            label={t('detail.delete')}
            isDisabled={viewModel.isDeleting}
            onPress={() => viewModel.deleteEntry(entry)}
          />
        </>
      )}
    </Screen>
  );
}
