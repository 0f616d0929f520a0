import type { Entry } from '@tallypaw/domain/documents/entry';
import type { Mutation } from '@tallypaw/domain/mutations/mutation';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useCategories } from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

type Payment = Pick<Entry, 'note' | 'categoryId' | 'amountMinor' | 'currency'>;

export interface ChangeDescription {
  title: string;
  subtitle: string | undefined;
}

/** Returns a function that words a mutation, with enough detail to enter it again by hand. */
export function useChangeDescription(): (mutation: Mutation) => ChangeDescription {
  const { t } = useTranslation('sync');
  const session = useAccountSession();
  const categories = useCategories();
  const { formatMoney } = useMoneyFormat();
  const { formatDate, formatMonth } = useDateFormat();

  function getCategoryName(categoryId: string): string | undefined {
    return categories.find(({ id }) => id === categoryId)?.name;
  }

  function describePayment({ note, categoryId, amountMinor, currency }: Payment): string {
    const parts = [note || getCategoryName(categoryId), formatMoney(amountMinor, currency)];
    return parts.filter(Boolean).join(' · ');
  }

  function describeEntry(entry: Entry | undefined): string | undefined {
    return entry && `${describePayment(entry)} · ${formatDate(entry.date)}`;
  }

  function describeSubject(mutation: Mutation): string | undefined {
    switch (mutation.type) {
      case 'addEntries':
        return mutation.entries.length === 1
          ? describeEntry(mutation.entries[0])
          : t('entryCount', { count: mutation.entries.length });
      case 'updateEntry':
        return describeEntry(session.findEntry(mutation.entryId));
      case 'deleteEntries':
        return t('entryCount', { count: mutation.entryIds.length });
      case 'restoreEntry':
        return describeEntry(mutation.entry);
      case 'createCategory':
        return mutation.category.name;
      case 'updateCategory':
        return getCategoryName(mutation.categoryId);
      case 'saveBudget':
        return formatMonth(mutation.budget.month);
      case 'createRecurringRule':
        return describePayment(mutation.rule);
      default:
        return undefined;
    }
  }

  return (mutation) => ({
    title: t(`changes.${mutation.type}`),
    subtitle: describeSubject(mutation),
  });
}
