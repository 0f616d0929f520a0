import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { sizes, spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { RowSeparator } from './RowSeparator';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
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
  const { colors } = useTheme();
  const isMultiline = inputProps.multiline === true;
  return (
    <View>
      <RowSeparator />
      <View style={isMultiline ? styles.column : styles.row}>
        {leading}
        <AppText aria-hidden style={!isMultiline && styles.label}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[
            styles.input,
            isMultiline ? styles.multiline : styles.singleLine,
            { color: colors.text },
            style,
          ]}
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
  input: { padding: 0, fontSize: typography.body.fontSize, outlineWidth: 0, outlineStyle: 'solid' },
  singleLine: { flex: 1, minWidth: 0, minHeight: sizes.row, textAlign: 'right' },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
