import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '@/lib/services/date-picker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function NativePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      aria-label={label}
      mode={mode}
      display={isDialog ? 'default' : IOS_DISPLAYS[mode]}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, selectedDate) => {
        // Android reopens the dialog when a mounted picker receives a new value.
        if (isDialog) onClose();
        onChange(selectedDate);
      }}
      onDismiss={onClose}
    />
  );
}

export const deviceDatePicker: DatePicker = { Picker: NativePicker };
