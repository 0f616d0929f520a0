import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EntryRow } from '@/components/entry/EntryRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAccountSession, useCategories, useEntry, useToday } from '@/hooks/account/use-account';
import { usePetReply } from '@/hooks/pet/use-pet-reply';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useToast } from '@/hooks/ui/use-toast';
import { deleteEntry } from '@/stores/entry-actions';
import { spacing } from '@/theme/tokens';

import { PET_BUBBLE_INSET, PetBubble } from './ChatBubbles';

/** Below this width, in points at the default text size, the card needs the whole screen. */
const MIN_INSET_WIDTH = 380;

/** Shows the current state of `savedEntry`, so that an edit or Undo changes the card. */
function SavedEntryRow({ savedEntry }: { savedEntry: Entry }): ReactElement {
  const { t } = useTranslation(['phrase', 'common']);
  const navigation = useNavigation();
  const session = useAccountSession();
  const today = useToday();
  const { formatDay } = useDateFormat();
  const { showToast } = useToast();
  const entry = useEntry(savedEntry.id);
  const { note, categoryId } = entry ?? savedEntry;
  const category = useCategories().find(({ id }) => id === categoryId);
  const title = note || (category?.name ?? t('common:category.unknown'));
  const undo = useMutation({
    mutationFn: (currentEntry: Entry) => deleteEntry(session, currentEntry),
    onError: () => showToast({ message: t('common:undoFailed') }),
  });

  if (!entry) return <ListRow icon="undo" title={t('chat.removed', { title })} />;
  return (
    <View>
      <EntryRow entry={entry} category={category} detail={formatDay(entry.date, today)} />
      <View style={styles.actions}>
        <Button
          variant="plain"
          size="small"
          label={t('common:edit')}
          aria-label={t('chat.editEntry', { title })}
          onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
        />
        <Button
          variant="plain"
          size="small"
          label={t('common:undo')}
          aria-label={t('chat.undoEntry', { title })}
          isDisabled={undo.isPending}
          onPress={() => undo.mutate(entry)}
        />
      </View>
    </View>
  );
}

/** The pet's reply to the entries of one message, and a card with those entries. */
export function SavedMessage({ entries }: { entries: readonly Entry[] }): ReactElement {
  const reply = usePetReply(entries[0]?.id ?? '');
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <PetBubble text={reply?.text ?? null} mood={reply?.tone} />
      <View style={width / fontScale >= MIN_INSET_WIDTH && styles.inset}>
        <ListSection>
          {entries.map((entry) => (
            <SavedEntryRow key={entry.id} savedEntry={entry} />
          ))}
        </ListSection>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginLeft: PET_BUBBLE_INSET },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginTop: -spacing.md,
    paddingRight: spacing.xs,
  },
});
