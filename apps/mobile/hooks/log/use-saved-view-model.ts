import { StackActions, useNavigation } from '@react-navigation/native';
import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { evaluateTone, type ScopedLimit } from '@tallypaw/domain/pet/tone';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountSession, useEntry } from '@/hooks/account/use-account';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import { type AccountState, getHouseholdLedger } from '@/stores/account-store';
import { deleteEntry } from '@/stores/entry-actions';

export interface BudgetLine {
  limit: ScopedLimit;
  /** Undefined for the overall limit. */
  category: Category | undefined;
  currency: CurrencyCode;
}

interface SavedViewModel {
  /** Undefined once the entry has been deleted. */
  entry: Entry | undefined;
  category: Category | undefined;
  budgetLine: BudgetLine | null;
  isUndoing: boolean;
  editEntry: () => void;
  undoEntry: () => void;
  finishLogging: () => void;
}

/** Returns the limit that the entry counts against now, so the line follows an edit. */
function getBudgetLine(entry: Entry, account: AccountState): BudgetLine | null {
  const { profile, today, categories } = account;
  const { categoryLimit, overallLimit } = evaluateTone({
    entry,
    profile,
    today,
    ownLedger: account,
    householdLedger: entry.householdId === null ? null : getHouseholdLedger(account),
  });
  const limit = categoryLimit ?? overallLimit;
  const category = categories.find(({ id }) => id === categoryLimit?.categoryId);
  return limit && { limit, category, currency: profile.defaultCurrency };
}

export function useSavedViewModel(entryId: string, onUndone: () => void): SavedViewModel {
  const { t } = useTranslation(['log', 'common']);
  const navigation = useNavigation();
  const session = useAccountSession();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const account = useAccount((state) => state);
  const entry = useEntry(entryId);

  useEffect(() => haptics.play('success'), [haptics, entryId]);

  const undo = useMutation({
    mutationFn: (savedEntry: Entry) => deleteEntry(session, savedEntry),
    onSuccess: () => {
      showToast({ message: t('saved.removed') });
      onUndone();
    },
    onError: () => showToast({ message: t('common:undoFailed') }),
  });

  return {
    entry,
    category: account.categories.find(({ id }) => id === entry?.categoryId),
    budgetLine: entry ? getBudgetLine(entry, account) : null,
    isUndoing: undo.isPending,
    editEntry: () => navigation.navigate('EditEntry', { entryId }),
    undoEntry: () => entry && undo.mutate(entry),
    finishLogging: () => navigation.dispatch(StackActions.popToTop()),
  };
}
