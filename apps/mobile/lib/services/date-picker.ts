import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when the picker has closed itself and must be unmounted. */
  onClose: () => void;
}

export interface DatePicker {
  /** Open for as long as it is mounted: inline on iOS, a dialog on Android. */
  Picker: ComponentType<DatePickerProps>;
}
