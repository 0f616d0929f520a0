import {
  type CurrencyRate,
  type RateInput,
  resolveRateInput,
  toRateInput,
} from '@tallypaw/domain/logging/rate-input';
import type { Rate } from '@tallypaw/domain/money/conversion';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

/** Asks for the rate from `currency` to `rateCurrency`. */
export interface RateRequest extends Omit<CurrencyRate, 'rateToDefault'> {
  title: string;
  /** Says what the rate will be used for. */
  message: string;
  initialRate?: Rate;
  /** A rejection is shown beside the field. */
  onSave: (rate: Rate) => Promise<void>;
}

interface RateEditor {
  input: RateInput;
  error: string | undefined;
  isSaving: boolean;
  setInput: (input: RateInput) => void;
  saveRate: () => void;
  requestClose: () => Promise<void>;
}

export function useRateEditor(request: RateRequest, onClose: () => void): RateEditor {
  const { currency, rateCurrency, initialRate, onSave } = request;
  const { t } = useTranslation('common');
  const { decimalMark } = useMoneyFormat();
  const confirmDiscard = useConfirmDiscard();
  const initialInput =
    initialRate === undefined
      ? { currency, rateCurrency, rateText: '', isInverted: false }
      : toRateInput({ currency, rateCurrency, rateToDefault: initialRate }, decimalMark);
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const rate = resolveRateInput(input, decimalMark)?.rateToDefault;
  const saveError = saving.isError ? t('saveFailed') : undefined;

  return {
    input,
    error: isSubmitted && rate === undefined ? t('rateError') : saveError,
    isSaving: saving.isPending,
    setInput,
    saveRate: () => {
      setIsSubmitted(true);
      if (rate !== undefined) saving.mutate(rate);
    },
    requestClose: async () => {
      if (input.rateText === initialInput.rateText || (await confirmDiscard())) onClose();
    },
  };
}
