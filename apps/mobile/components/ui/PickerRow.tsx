import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useServices } from '@/hooks/use-services';
import type { DatePickerProps } from '@/lib/services/date-picker';

import { FieldError } from './FieldError';
import { ListRow } from './ListRow';

interface PickerRowProps extends Omit<DatePickerProps, 'onClose'> {
  displayValue: string;
  error?: string;
  leading?: ReactNode;
}

/** A row that opens the platform's date or time picker. */
export function PickerRow({
  displayValue,
  error,
  leading,
  ...pickerProps
}: PickerRowProps): ReactElement {
  const { datePicker } = useServices();
  const isLocked = useIsLocked();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        leading={leading}
        title={pickerProps.label}
        value={displayValue}
        valueColor={isOpen ? 'tint' : undefined}
        accessory="chevron"
        aria-expanded={isOpen}
        onPress={togglePicker}
      />
      <FieldError message={error} />
      {isOpen && !isLocked && (
        <View style={styles.picker}>
          <datePicker.Picker {...pickerProps} onClose={() => setIsOpen(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
