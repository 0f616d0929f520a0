import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DatePicker, DatePickerProps } from '@/lib/services/date-picker';
import { useTheme } from '@/theme/use-theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text input labelled "<label> picker" that takes `2027-03-21` or `20:30`. */
function TextPicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const pattern = PATTERNS[mode];
  return (
    <TextInput
      aria-label={`${label} picker`}
      autoFocus
      defaultValue={format(value, pattern)}
      onChangeText={(text) => {
        const typedDate = parse(text, pattern, value);
        if (text.length === pattern.length && isValid(typedDate)) onChange(typedDate);
      }}
      style={[styles.input, { color: colors.text, backgroundColor: colors.fill }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: 200, padding: 12, borderRadius: 12, fontSize: 17, textAlign: 'center' },
});

export const datePickerStandIn: DatePicker = { Picker: TextPicker };
