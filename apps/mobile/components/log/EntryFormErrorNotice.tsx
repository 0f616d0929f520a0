import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { EntryFormControl } from '@/hooks/log/use-entry-form';

/** Says that the form was refused, because the invalid field may be scrolled out of view. */
export function EntryFormErrorNotice({
  control,
}: {
  control: EntryFormControl;
}): ReactElement | null {
  const { t } = useTranslation('log');
  const { isSubmitted, isValid } = useFormState({ control });
  if (!isSubmitted || isValid) return null;
  return (
    <AppText variant="secondary" color="negative" align="center">
      {t('form.invalid')}
    </AppText>
  );
}
