import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { Reply } from '@tallypaw/domain/documents/reply';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccountSession, useEntry } from '@/hooks/account/use-account';

import { useDeleteEntry } from './use-delete-entry';

interface EntryDetailViewModel {
  entry: Entry | undefined;
  reply: Reply | null;
  isDeleting: boolean;
  editEntry: () => void;
  logAgain: () => void;
  deleteEntry: (entry: Entry) => void;
}

export function useEntryDetailViewModel(entryId: string): EntryDetailViewModel {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useAccountSession();
  const currentEntry = useEntry(entryId);
  const [initialEntry] = useState(currentEntry);
  // A deleted entry stays on screen while the screen slides away.
  const entry = currentEntry ?? initialEntry;
  const isDeleted = currentEntry === undefined && initialEntry !== undefined;
  const deletion = useMutation({ mutationFn: useDeleteEntry() });
  const { data: reply = null } = useQuery({
    queryKey: ['reply', session.uid, entryId],
    queryFn: entry ? () => session.loadReply(entry) : skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return {
    entry,
    reply,
    isDeleting: deletion.isPending || isDeleted,
    editEntry: () => navigation.navigate('EditEntry', { entryId }),
    logAgain: () => navigation.navigate('Log', { copyEntryId: entryId }),
    deleteEntry: (deletedEntry) => deletion.mutate(deletedEntry),
  };
}
