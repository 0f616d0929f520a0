import { zodResolver } from '@hookform/resolvers/zod';
import { getDayOfMonth, getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import { isPrivateByDefault, isShownAsPrivate } from '@tallypaw/domain/household/sharing';
import { createRateInput } from '@tallypaw/domain/logging/rate-input';
import {
  createRecurringFormSchema,
  MAX_BACKDATED_YEARS,
  type RecurringFormError,
  type RecurringFormFields,
  type RecurringFormValues,
  toRecurringFormValues,
} from '@tallypaw/domain/recurring/recurring-form';
import { useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useProfile, useToday } from '@/hooks/account/use-account';
import { useEntryErrorMessage } from '@/hooks/log/use-entry-error-message';
import { useConfirm } from '@/hooks/ui/use-confirm';
import { type EditorStatus, useEditorSave } from '@/hooks/ui/use-editor-save';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import {
  createRecurringRule,
  deleteRecurringRule,
  updateRecurringRule,
} from '@/stores/recurring-actions';

export type RecurringFormControl = Control<RecurringFormValues, unknown, RecurringFormFields>;

interface RecurringEditorViewModel extends EditorStatus {
  control: RecurringFormControl;
  /** The rule as it was when the editor opened. Undefined for a new one. */
  savedRule: RecurringRule | undefined;
  /** Shows a month error at once, since on a small screen Save is far from those fields. */
  validateMonths: () => void;
  saveRule: () => void;
  deleteRule: (rule: RecurringRule) => Promise<void>;
}

export function useRecurringEditorViewModel(ruleId?: string): RecurringEditorViewModel {
  const { t } = useTranslation(['recurring', 'common']);
  const session = useAccountSession();
  const profile = useProfile();
  const today = useToday();
  const { dialogs } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { decimalMark } = useMoneyFormat();
  const getEntryErrorMessage = useEntryErrorMessage();
  const [savedRule] = useState(() =>
    session.getState().recurringRules.find(({ id }) => id === ruleId),
  );

  function getDefaultValues(): RecurringFormValues {
    if (savedRule) {
      const isPrivate = isShownAsPrivate(savedRule, profile);
      return toRecurringFormValues({ ...savedRule, isPrivate }, decimalMark);
    }
    return {
      amountText: '',
      rate: createRateInput(profile.defaultCurrency, profile, decimalMark),
      categoryId: null,
      note: '',
      isPrivate: isPrivateByDefault(profile),
      dayOfMonth: getDayOfMonth(today),
      startMonth: getMonthOf(today),
      endMonth: null,
    };
  }

  function formatError(error: RecurringFormError): string {
    return error === 'startTooEarly' || error === 'endBeforeStart'
      ? t(`errors.${error}`, { yearCount: MAX_BACKDATED_YEARS })
      : getEntryErrorMessage(error);
  }

  const { control, handleSubmit, trigger } = useForm({
    defaultValues: getDefaultValues(),
    resolver: zodResolver(createRecurringFormSchema(today, decimalMark, formatError, savedRule)),
  });
  const { isDirty } = useFormState({ control });
  const { saveAndClose, ...editorStatus } = useEditorSave(isDirty);

  async function askAboutPastEntries(rule: RecurringRule): Promise<'keep' | 'remove' | null> {
    const title = t('delete.title');
    if (rule.lastGeneratedMonth === null) {
      const request = {
        title,
        message: t('delete.unusedMessage'),
        confirmLabel: t('common:delete'),
      };
      return (await confirm({ ...request, isDestructive: true })) ? 'keep' : null;
    }
    return dialogs.choose({
      title,
      message: t('delete.message'),
      options: [
        { value: 'keep', label: t('delete.keep') },
        { value: 'remove', label: t('delete.remove'), isDestructive: true },
      ],
      cancelLabel: t('common:cancel'),
    });
  }

  return {
    ...editorStatus,
    control,
    savedRule,
    validateMonths: () => void trigger(['startMonth', 'endMonth']),
    saveRule: handleSubmit((fields) =>
      saveAndClose(() =>
        savedRule
          ? updateRecurringRule(session, savedRule, fields)
          : createRecurringRule(session, fields),
      ),
    ),
    deleteRule: async (rule) => {
      const pastEntries = await askAboutPastEntries(rule);
      if (pastEntries === null) return;
      await saveAndClose(async () => {
        await deleteRecurringRule(session, rule.id, pastEntries);
        showToast({ message: t('delete.done') });
      });
    },
  };
}
