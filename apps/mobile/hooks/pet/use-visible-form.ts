import { formIdSchema, type FormId } from '@tallypaw/domain/pet/forms';
import { useEffect } from 'react';

import { useAccountSession, useActivePet } from '@/hooks/account/use-account';
import { useDeviceValue } from '@/hooks/account/use-device-value';

function getFormKey(petId: string): string {
  return `revealedForm/${petId}`;
}

/** Stores the active pet's form while it has no evolution waiting to be revealed. */
export function useRevealedFormRecorder(): void {
  const { deviceValues } = useAccountSession();
  const { id, formId, stage, revealedStage } = useActivePet();

  useEffect(() => {
    if (stage > revealedStage || deviceValues.get(getFormKey(id), formIdSchema) === formId) return;
    // A failed write only affects which form is drawn until the next reveal.
    deviceValues.set(getFormKey(id), formId).catch(() => undefined);
  }, [deviceValues, id, formId, stage, revealedStage]);
}

/** Returns the form to draw: the previous one until the reveal, so that it stays a surprise. */
export function useVisibleForm(): { formId: FormId; isEvolving: boolean } {
  const { id, formId, stage, revealedStage } = useActivePet();
  const [revealedFormId = formId] = useDeviceValue(getFormKey(id), formIdSchema);
  const isEvolving = stage > revealedStage;
  return { formId: isEvolving ? revealedFormId : formId, isEvolving };
}
