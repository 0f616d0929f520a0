import { MAX_PET_NAME_LENGTH } from '@tallypaw/domain/documents/pet';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { ListSection } from '@/components/ui/ListSection';
import { TextField } from '@/components/ui/TextField';

interface PetNameFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<{ name: string }>;
}

export function PetNameField({ control, ...inputProps }: PetNameFieldProps): ReactElement {
  const { t } = useTranslation('pet');
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name: 'name' });

  return (
    <ListSection>
      <TextField
        ref={ref}
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        value={value}
        onChangeText={onChange}
        error={invalid ? t('name.required') : undefined}
        maxLength={MAX_PET_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...inputProps}
      />
    </ListSection>
  );
}
