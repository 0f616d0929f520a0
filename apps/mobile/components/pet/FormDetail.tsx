import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import { getFusionParentLineages } from '@tallypaw/domain/pet/companions';
import {
  getFormLineage,
  getFormStage,
  isFusionForm,
  type FormId,
} from '@tallypaw/domain/pet/forms';
import { STAGE_THRESHOLDS } from '@tallypaw/domain/pet/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { spacing } from '@/theme/tokens';

import { AnimatedPet } from './AnimatedPet';
import { FormBackdrop } from './FormCard';
import { PetAvatar } from './PetAvatar';

const PICTURE_SIZE = 200;

function UnlockHint({ formId }: { formId: FormId }): ReactElement {
  const { t } = useTranslation('pet');

  if (isFusionForm(formId)) {
    const [own, partner] = getFusionParentLineages(formId).map((id) => t(`lineages.${id}`));
    return <AppText align="center">{t('book.hints.fusion', { own, partner })}</AppText>;
  }
  const lineage = getFormLineage(formId);
  const xp = STAGE_THRESHOLDS[getFormStage(formId)];
  return (
    <>
      {lineage && <AppText align="center">{t(`book.hints.${lineage}`, { xp })}</AppText>}
      <AppText variant="secondary" align="center">
        {t('book.anotherWay')}
      </AppText>
    </>
  );
}

interface FormDetailProps {
  formId: FormId;
  /** Undefined while the form is locked. */
  unlockedAt: number | undefined;
}

export function FormDetail({ formId, unlockedAt }: FormDetailProps): ReactElement {
  const { t } = useTranslation('pet');
  const { formatDate } = useDateFormat();
  const { getStageLabel } = useFormLabels();
  const isLocked = unlockedAt === undefined;

  return (
    <Card style={styles.card}>
      <FormBackdrop formId={formId} isLocked={isLocked} style={styles.picture}>
        {isLocked ? (
          <PetAvatar formId={formId} size={PICTURE_SIZE} isSilhouette />
        ) : (
          <AnimatedPet formId={formId} size={PICTURE_SIZE} hopKey={formId} />
        )}
      </FormBackdrop>
      <AppText variant="sectionLabel" align="center">
        {getStageLabel(formId)}
      </AppText>
      {isLocked ? (
        <UnlockHint formId={formId} />
      ) : (
        <>
          <AppText align="center">{t(`forms.${formId}.story`)}</AppText>
          <AppText variant="secondary" align="center">
            {t('book.unlockedOn', { date: formatDate(formatIsoDate(new Date(unlockedAt))) })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  picture: { paddingVertical: spacing.md, marginBottom: spacing.sm },
});
