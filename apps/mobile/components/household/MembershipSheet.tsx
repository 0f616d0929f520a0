import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HOUSEHOLD_NAME_LENGTH,
} from '@tallypaw/domain/documents/household';
import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import {
  useMembershipForm,
  type MembershipAction,
  type MembershipFormValues,
} from '@/hooks/household/use-membership-form';

import { DefaultSharingSection } from './DefaultSharingSection';

interface MembershipFieldProps extends TextInputProps {
  control: Control<MembershipFormValues>;
  name: 'name' | 'joinCode' | 'displayName';
}

function MembershipField({ control, name, ...inputProps }: MembershipFieldProps): ReactElement {
  const { t } = useTranslation('household');
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={t(`form.${name}`)}
      placeholder={t(`form.${name}Placeholder`)}
      error={invalid ? t(`form.${name}Error`) : undefined}
      value={value}
      onChangeText={onChange}
      autoCapitalize="words"
      autoCorrect={false}
      {...inputProps}
    />
  );
}

interface MembershipSheetProps {
  action: MembershipAction;
  onClose: () => void;
}

/** The form that creates or joins a household. */
export function MembershipSheet({ action, onClose }: MembershipSheetProps): ReactElement {
  const { t } = useTranslation('household');
  const { control, isPending, failureMessage, submitForm, closeForm } = useMembershipForm(
    action,
    onClose,
  );

  return (
    <Sheet
      isVisible
      title={t(`form.${action}Title`)}
      onClose={closeForm}
      footer={
        <>
          {failureMessage !== null && <Banner tone="negative" message={failureMessage} />}
          <Button label={t(`form.${action}`)} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <ListSection footer={t('form.displayNameFooter')}>
        {action === 'create' ? (
          <MembershipField control={control} name="name" maxLength={MAX_HOUSEHOLD_NAME_LENGTH} />
        ) : (
          <MembershipField control={control} name="joinCode" autoCapitalize="characters" />
        )}
        <MembershipField control={control} name="displayName" maxLength={MAX_DISPLAY_NAME_LENGTH} />
      </ListSection>
      <Controller
        control={control}
        name="isSharedByDefault"
        render={({ field: { value, onChange } }) => (
          <DefaultSharingSection isShared={value} onChange={onChange} />
        )}
      />
    </Sheet>
  );
}
