import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useNextForm } from '@/hooks/pet/use-next-form';
import { spacing } from '@/theme/tokens';

import { FormBackdrop } from './FormCard';
import { PetAvatar } from './PetAvatar';

/** Says which form the active pet is heading for, and why. Renders nothing at the final stage. */
export function NextFormHint(): ReactElement | null {
  const { t } = useTranslation('pet');
  const nextForm = useNextForm();
  if (nextForm === null) return null;

  const { formId, palette, isLocked } = nextForm;
  return (
    <ListSection title={t('nextForm.title')}>
      <ListRow
        leading={
          <FormBackdrop
            formId={formId}
            palette={palette}
            isLocked={isLocked}
            style={styles.picture}
          >
            <PetAvatar formId={formId} palette={palette} size={64} isSilhouette={isLocked} />
          </FormBackdrop>
        }
        title={nextForm.title}
        subtitle={nextForm.explanation}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  picture: { marginVertical: spacing.md },
});
