import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { sizes, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless `TextInput` in the theme's body text. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
