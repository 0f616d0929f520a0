import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SavedView } from '@/components/log/SavedView';

/** The Saved view for entries made outside the Log screen, by voice or from a receipt. */
export function SavedScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactElement {
  const navigation = useNavigation();
  const returnToLog = (): void => navigation.dispatch(StackActions.popTo('Log'));
  return (
    <SavedView entryId={route.params.entryId} onUndone={returnToLog} onLogAnother={returnToLog} />
  );
}
