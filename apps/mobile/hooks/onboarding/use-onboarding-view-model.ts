import { zodResolver } from '@hookform/resolvers/zod';
import { petNameSchema } from '@tallypaw/domain/documents/pet';
import { isKnownCurrency } from '@tallypaw/domain/money/currency';
import {
  completeOnboardingContract,
  type OnboardingChoices,
} from '@tallypaw/domain/onboarding/onboarding-contracts';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSessionManager } from '@/hooks/account/use-session-manager';
import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';

import { useLeaveOnboarding } from './use-leave-onboarding';

const STEPS = ['hatch', 'personality', 'routine', 'privacy'] as const;
const FALLBACK_CURRENCY = 'USD';

const nameFormSchema = z.object({ name: petNameSchema });

/** `isAiEnabled` is null until the user answers: consent is never preselected. */
export type OnboardingDraft = Omit<OnboardingChoices, 'petName' | 'isAiEnabled'> & {
  isAiEnabled: boolean | null;
};

interface OnboardingViewModel {
  step: (typeof STEPS)[number];
  stepNumber: number;
  stepCount: number;
  isHatched: boolean;
  nameControl: Control<{ name: string }>;
  petName: string;
  draft: OnboardingDraft;
  isConsentMissing: boolean;
  isSaving: boolean;
  failureMessage: string | undefined;
  updateDraft(changes: Partial<OnboardingDraft>): void;
  /** Hatches the egg, opens the next step or, on the last one, creates the account. */
  goForward(): void;
  goBack(): void;
}

export function useOnboardingViewModel(): OnboardingViewModel {
  const { t } = useTranslation('onboarding');
  const { haptics, locale } = useServices();
  const sessionManager = useSessionManager();
  const leaveOnboarding = useLeaveOnboarding();
  const completion = useCallable(completeOnboardingContract);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: '' },
  });
  const petName = useWatch({ control, name: 'name' }).trim();
  const [stepIndex, setStepIndex] = useState(0);
  const [isHatched, setIsHatched] = useState(false);
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);
  const [draft, setDraft] = useState<OnboardingDraft>({
    personality: 'kind',
    defaultCurrency: getInitialCurrency(locale.currencyCode),
    reminderTime: null,
    isAiEnabled: null,
    isLockEnabled: false,
  });

  function finishOnboarding(validPetName: string): void {
    const { isAiEnabled } = draft;
    setHasTriedToFinish(true);
    if (isAiEnabled === null) return;
    completion.mutate(
      { ...draft, isAiEnabled, petName: validPetName },
      { onSuccess: () => void sessionManager.reopen() },
    );
  }

  function goForward(): void {
    if (!isHatched) {
      haptics.play('success');
      setIsHatched(true);
      return;
    }
    void handleSubmit(({ name }) =>
      stepIndex < STEPS.length - 1 ? setStepIndex(stepIndex + 1) : finishOnboarding(name),
    )();
  }

  function goBack(): void {
    if (completion.isPending) return;
    completion.reset();
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else void leaveOnboarding();
  }

  const reason = completion.error?.reason;
  const failureKey = reason === 'offline' || reason === 'timeout' ? reason : 'unknown';
  return {
    step: STEPS[stepIndex] ?? STEPS[0],
    stepNumber: stepIndex + 1,
    stepCount: STEPS.length,
    isHatched,
    nameControl: control,
    petName,
    draft,
    isConsentMissing: hasTriedToFinish && draft.isAiEnabled === null,
    isSaving: completion.isPending || completion.isSuccess,
    failureMessage: reason && t(`failure.${failureKey}`),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    goForward,
    goBack,
  };
}

function getInitialCurrency(localeCurrency: string | null): string {
  return localeCurrency && isKnownCurrency(localeCurrency) ? localeCurrency : FALLBACK_CURRENCY;
}
