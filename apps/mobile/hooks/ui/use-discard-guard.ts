import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';

/** Lets several guards on one screen ask a single question. */
const questionedRemovals = new WeakSet<object>();

/** Returns a function that asks whether to discard unsaved input, for a form inside a `Sheet`. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('discardChanges.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `isDirty`, by button, gesture or Android's back.
 * Call `allowLeave` before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current) return navigation.dispatch(data.action);
    if (questionedRemovals.has(data)) return;
    questionedRemovals.add(data);
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
