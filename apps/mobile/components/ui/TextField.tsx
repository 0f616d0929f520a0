import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { RowSeparator } from './RowSeparator';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled input row for a `ListSection`. A multiline field puts its label above the input. */
export function TextField({
  label,
  error,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const isMultiline = inputProps.multiline === true;
  return (
    <View>
      <RowSeparator />
      <View style={isMultiline ? styles.column : styles.row}>
        {leading}
        <AppText
          aria-hidden
          variant={isMultiline ? 'secondary' : 'body'}
          style={!isMultiline && styles.label}
        >
          {label}
        </AppText>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          style={[isMultiline ? styles.multiline : styles.singleLine, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  column: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { maxWidth: '55%', paddingRight: spacing.xs, paddingVertical: spacing.sm },
  singleLine: { flex: 1, minHeight: sizes.row, textAlign: 'right' },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
