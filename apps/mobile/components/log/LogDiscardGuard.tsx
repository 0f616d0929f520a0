import { useFormState } from 'react-hook-form';
import { useStore } from 'zustand';

import type { EntryFormControl } from '@/hooks/log/use-entry-form';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import type { KeypadStore } from '@/stores/keypad-store';

interface LogDiscardGuardProps {
  store: KeypadStore;
  control: EntryFormControl;
}

/** A separate component, so that its subscriptions do not re-render the Log screen. */
export function LogDiscardGuard({ store, control }: LogDiscardGuardProps): null {
  const hasExpression = useStore(store, ({ expression }) => expression !== '');
  const { isDirty } = useFormState({ control });
  useDiscardGuard(hasExpression || isDirty);
  return null;
}
