import { getFormStage, isFusionForm, type FormId } from '@tallypaw/domain/pet/forms';
import { useTranslation } from 'react-i18next';

interface FormLabels {
  getFormName: (formId: FormId) => string;
  /** "Stage 2", or "Fusion" for a fusion form. */
  getStageLabel: (formId: FormId) => string;
}

export function useFormLabels(): FormLabels {
  const { t } = useTranslation('pet');
  return {
    getFormName: (formId) => t(`forms.${formId}.name`),
    getStageLabel: (formId) =>
      isFusionForm(formId) ? t('book.fusion') : t('stage', { stage: getFormStage(formId) }),
  };
}
