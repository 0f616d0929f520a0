import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { AmountField } from '@/components/ui/AmountField';
import type { TextFieldProps } from '@/components/ui/TextField';

interface FormAmountFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  currency: CurrencyCode;
}

/** An `AmountField` bound to a form. A failed submit focuses it, which scrolls its error into view. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <AmountField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      selectTextOnFocus
    />
  );
}
