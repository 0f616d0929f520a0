import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import type { IconName } from './icon-names';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; subtitle?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  icon?: IconName;
  iconColor?: string;
  error?: string;
}

/** A row that opens a sheet with a single choice among `options`. */
export function SelectField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  icon,
  iconColor,
  error,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <View>
      <ListRow
        title={label}
        icon={icon}
        iconColor={iconColor}
        value={options.find((option) => option.value === value)?.label ?? t('choose')}
        accessory="chevron"
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListSection>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.subtitle}
              icon={option.icon}
              accessory="check"
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListSection>
      </Sheet>
    </View>
  );
}
