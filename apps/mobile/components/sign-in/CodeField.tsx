import { SIGN_IN_CODE_LENGTH } from '@tallypaw/domain/sign-in/sign-in-contracts';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface CodeFieldProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** One box per digit under a single input, so that paste, autofill and screen readers work. */
export function CodeField({ label, value, isInvalid, onChangeText }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();

  function getBorderColor(index: number): string {
    if (isInvalid) return colors.negative;
    return index === value.length ? colors.tint : colors.card;
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.card, borderColor: getBorderColor(index) },
            ]}
          >
            <AppText variant="title" isTabular>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.card }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 2,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  // iOS gives no touches, and so no Paste menu, to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
