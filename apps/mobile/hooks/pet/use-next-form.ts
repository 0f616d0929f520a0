import { getTrailingRange } from '@tallypaw/domain/calendar/dates';
import type { PetPalette } from '@tallypaw/domain/documents/pet';
import {
  chooseForm,
  ESSENTIALS_DAY_COUNT,
  getEssentialsShare,
} from '@tallypaw/domain/pet/evolution';
import { getFormLineage, type FormId } from '@tallypaw/domain/pet/forms';
import { getNextStage } from '@tallypaw/domain/pet/growth';
import { useTranslation } from 'react-i18next';

import { useActivePet, useProfile, useToday } from '@/hooks/account/use-account';
import { useLedger } from '@/hooks/account/use-ledger';

interface NextForm {
  formId: FormId;
  palette: PetPalette | null;
  isLocked: boolean;
  title: string;
  explanation: string;
}

/** Returns the form that the active pet would take now. Null at the final stage and while loading. */
export function useNextForm(): NextForm | null {
  const { t } = useTranslation('pet');
  const pet = useActivePet();
  const profile = useProfile();
  const today = useToday();
  const ledger = useLedger('mine', getTrailingRange(today, ESSENTIALS_DAY_COUNT));
  const nextStage = getNextStage(pet);
  if (nextStage === null || ledger.status !== 'ready') return null;

  const share = getEssentialsShare(ledger.entries, ledger.categories, profile);
  const { formId, reason } = chooseForm(pet, nextStage.stage, share, profile.collectedForms);
  const lineage = getFormLineage(formId);
  if (lineage === null) return null;

  const hasNoBasis = reason === 'variety' && ledger.entries.length === 0;
  return {
    formId,
    palette: pet.palette,
    isLocked: profile.collectedForms[formId] === undefined,
    title: hasNoBasis
      ? t('nextForm.undecided')
      : t('nextForm.leaning', { lineage: t(`lineages.${lineage}`) }),
    // Rounding down keeps a share just under a threshold from being shown as the threshold.
    explanation: t(hasNoBasis ? 'nextForm.noSpending' : `nextForm.${reason}`, {
      name: pet.name,
      percent: Math.floor(share * 100),
    }),
  };
}
