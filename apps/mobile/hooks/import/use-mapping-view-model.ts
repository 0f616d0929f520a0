import {
  createRateInput,
  resolveRateInput,
  type CurrencyRate,
  type RateInput,
} from '@tallypaw/domain/logging/rate-input';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { buildImportPreview } from '@tallypaw/domain/statement/import-preview';
import type { StatementReading } from '@tallypaw/domain/statement/read-transactions';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAccountSession,
  useCategories,
  useProfile,
  useToday,
} from '@/hooks/account/use-account';
import { useCategorySuggester } from '@/hooks/suggestion/use-category-suggester';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import type { MappedStatement, OpenStatement } from './import-step';
import { useImportLabels } from './use-import-labels';
import { useMappingEditor, type MappingEditor } from './use-mapping-editor';
import { useRememberedLayouts } from './use-remembered-layouts';

interface MappingViewModel extends MappingEditor {
  /** One for each currency that the rows use. */
  rateInputs: RateInput[];
  changeRateInput: (rateInput: RateInput) => void;
  getRateError: (rateInput: RateInput) => string | undefined;
  errorMessage: string | null;
  isSubmitting: boolean;
  submit: () => void;
}

function listCurrencies(reading: StatementReading | undefined): CurrencyCode[] {
  return [...new Set(reading?.transactions.map(({ currency }) => currency))];
}

export function useMappingViewModel(
  statement: OpenStatement,
  onMapped: (mapped: MappedStatement) => void,
): MappingViewModel {
  const { t } = useTranslation(['import', 'common']);
  const session = useAccountSession();
  const profile = useProfile();
  const today = useToday();
  const categories = useCategories().filter(({ isArchived }) => !isArchived);
  const suggestCategory = useCategorySuggester();
  const { decimalMark } = useMoneyFormat();
  const { formatFileError } = useImportLabels();
  const { saveMapping } = useRememberedLayouts();
  const editor = useMappingEditor(statement);
  const [editedRateInputs, setEditedRateInputs] = useState(statement.rateInputs);
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);

  const { table, mapping, reading, readingError } = editor;
  const rateInputs = listCurrencies(reading).map(
    (currency) =>
      editedRateInputs.find((input) => input.currency === currency) ??
      createRateInput(currency, profile, decimalMark),
  );
  const rates = rateInputs.flatMap(
    (input): CurrencyRate | [] => resolveRateInput(input, decimalMark) ?? [],
  );

  async function mapStatement(finalReading: StatementReading): Promise<MappedStatement> {
    if (statement.origin.source === 'csv') await saveMapping(table, mapping);
    const preview = await buildImportPreview(finalReading, {
      today,
      categories,
      suggestCategory,
      loadEntries: (range) => session.loadEntries(range),
    });
    return { statement: { ...statement, table, mapping, rateInputs }, preview, rates };
  }
  const submission = useMutation({ mutationFn: mapStatement });

  function getValidationMessage(): string | null {
    if (!reading) return t('mapping.unanswered');
    return rates.length < rateInputs.length ? t('mapping.missingRate') : null;
  }

  function getErrorMessage(): string | null {
    if (readingError) return formatFileError(readingError);
    if (submission.isError) return t('mapping.failed');
    return isSubmitAttempted && !editor.isReading ? getValidationMessage() : null;
  }

  function submit(): void {
    const isValid = getValidationMessage() === null;
    setIsSubmitAttempted(!isValid);
    if (reading && isValid) submission.mutate(reading, { onSuccess: onMapped });
  }

  return {
    ...editor,
    rateInputs,
    changeRateInput: (changed) =>
      setEditedRateInputs([
        changed,
        ...editedRateInputs.filter(({ currency }) => currency !== changed.currency),
      ]),
    getRateError: (input) =>
      isSubmitAttempted && !resolveRateInput(input, decimalMark)
        ? t('common:rateError')
        : undefined,
    errorMessage: getErrorMessage(),
    isSubmitting: submission.isPending,
    submit,
  };
}
