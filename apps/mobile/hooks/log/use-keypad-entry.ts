import type { Category } from '@tallypaw/domain/documents/category';
import type { EntryDraft } from '@tallypaw/domain/documents/entry';
import { calculateAmount } from '@tallypaw/domain/logging/calculator';
import { applyKey, type KeypadKey } from '@tallypaw/domain/logging/keypad';
import { type RateInput, resolveRateInput } from '@tallypaw/domain/logging/rate-input';
import { getMinorDigits } from '@tallypaw/domain/money/currency';
import { useController } from 'react-hook-form';

import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useServices } from '@/hooks/use-services';
import type { KeypadStore } from '@/stores/keypad-store';

import { useEntryErrorMessage } from './use-entry-error-message';
import type { EntryFormControl } from './use-entry-form';

/** Enough for a tax rate or a unit price, such as 1.0825. */
const CALCULATOR_FRACTION_DIGITS = 4;

export interface KeypadEntryOptions {
  mode: 'simple' | 'calculator';
  store: KeypadStore;
  /** Holds the currency and sharing choices, which all modes of the Log screen share. */
  control: EntryFormControl;
  onSave: (draft: EntryDraft) => void;
}

interface KeypadEntry {
  rate: RateInput;
  setRate: (rate: RateInput) => void;
  isPrivate: boolean;
  setIsPrivate: (isPrivate: boolean) => void;
  hasDecimalMark: boolean;
  getExpression: () => string;
  pressKey: (key: KeypadKey) => void;
  saveInCategory: (category: Category) => void;
}

/** Simple and Calculator mode. It reads `store` only inside handlers and never subscribes. */
export function useKeypadEntry({ mode, store, control, onSave }: KeypadEntryOptions): KeypadEntry {
  const { haptics } = useServices();
  const { decimalMark } = useMoneyFormat();
  const getErrorMessage = useEntryErrorMessage();
  const { value: rate, onChange: changeRate } = useController({ control, name: 'rate' }).field;
  const { value: isPrivate, onChange: setIsPrivate } = useController({
    control,
    name: 'isPrivate',
  }).field;
  const maxFractionDigits =
    mode === 'calculator' ? CALCULATOR_FRACTION_DIGITS : getMinorDigits(rate.currency);

  function setRate(changedRate: RateInput): void {
    changeRate(changedRate);
    store.setState({ errorMessage: null });
  }

  function pressKey(key: KeypadKey): void {
    haptics.play('selection');
    store.setState(({ expression }) => ({
      expression: applyKey(expression, key, maxFractionDigits),
      errorMessage: null,
    }));
  }

  function saveInCategory(category: Category): void {
    const result = calculateAmount(store.getState().expression, rate.currency);
    const resolvedRate = resolveRateInput(rate, decimalMark);
    if (result.isValid && resolvedRate !== null) {
      const { amountMinor } = result;
      onSave({ ...resolvedRate, amountMinor, categoryId: category.id, isPrivate, mode });
      return;
    }
    haptics.play('error');
    store.setState({
      errorMessage: getErrorMessage(result.isValid ? 'rateInvalid' : result.error),
    });
  }

  return {
    rate,
    setRate,
    isPrivate,
    setIsPrivate,
    hasDecimalMark: maxFractionDigits > 0,
    getExpression: () => store.getState().expression,
    pressKey,
    saveInCategory,
  };
}
