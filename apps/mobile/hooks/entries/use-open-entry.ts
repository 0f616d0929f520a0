import { useNavigation } from '@react-navigation/native';
import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { Entry } from '@tallypaw/domain/documents/entry';

import { useAccountSession } from '@/hooks/account/use-account';

/** Returns a function that opens an entry's detail, read-only when another member owns it. */
export function useOpenEntry(): (entry: Entry) => void {
  const navigation = useNavigation();
  const { uid } = useAccountSession();
  return ({ id: entryId, ownerId, date }) => {
    if (ownerId === uid) navigation.navigate('EntryDetail', { entryId });
    else navigation.navigate('PartnerEntry', { entryId, ownerId, month: getMonthOf(date) });
  };
}
