import { useNavigation } from '@react-navigation/native';
import type { Limits } from '@tallypaw/domain/budget/budget-forms';
import { getEffectiveBudget } from '@tallypaw/domain/budget/effective-budget';
import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type { Budget } from '@tallypaw/domain/documents/budget';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/account/use-account';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { saveBudget } from '@/stores/budget-actions';

export interface LimitsDestination {
  scope: LedgerScope;
  month: YearMonth;
  source: Budget['source'];
}

export interface LimitsSaver {
  saveLimits: (limits: Limits) => void;
  isSaving: boolean;
  hasFailed: boolean;
}

/** Saves limits and closes the screen, which asks before it is left while `isDirty`. */
export function useSaveLimits(
  { scope, month, source }: LimitsDestination,
  isDirty: boolean,
): LimitsSaver {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const session = useAccountSession();
  const [stateAtOpening] = useState(() => session.getState());
  const confirm = useConfirm();
  const { formatMonth } = useDateFormat();
  const { showToast } = useToast();
  const { allowLeave } = useDiscardGuard(isDirty);

  /** A generated budget replaces limits that its preview does not show. */
  async function confirmReplacement(): Promise<boolean> {
    if (source === 'manual' || !getEffectiveBudget(session.getState().budgets, month)) return true;
    return confirm({
      title: t('apply.replaceTitle'),
      message: t('apply.replaceMessage', { month: formatMonth(month) }),
      confirmLabel: t('apply.replace'),
    });
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: async (limits: Limits) => {
      if (!(await confirmReplacement())) return;
      const baseline = source === 'manual' ? stateAtOpening : session.getState();
      await saveBudget(session, scope, { ...limits, month, source }, baseline);
      allowLeave();
      navigation.goBack();
      showToast({ message: t('editor.saved') });
    },
  });
  return { saveLimits: mutate, isSaving: isPending, hasFailed: isError };
}
