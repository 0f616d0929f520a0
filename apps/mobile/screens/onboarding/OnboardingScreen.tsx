import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HatchStep } from '@/components/onboarding/HatchStep';
import { PrivacyStep } from '@/components/onboarding/PrivacyStep';
import { RoutineStep } from '@/components/onboarding/RoutineStep';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { StepTitle } from '@/components/onboarding/StepTitle';
import { PersonalityPicker } from '@/components/pet/PersonalityPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/onboarding/use-hardware-back';
import { useOnboardingViewModel } from '@/hooks/onboarding/use-onboarding-view-model';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const viewModel = useOnboardingViewModel();
  const { step, stepNumber, stepCount, petName, draft, failureMessage, updateDraft } = viewModel;
  useHardwareBack(stepNumber > 1, viewModel.goBack);

  function getActionLabel(): string {
    if (!viewModel.isHatched) return t('hatch.action');
    if (failureMessage) return t('common:retry');
    return stepNumber < stepCount ? t('common:continue') : t('finish');
  }

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      titleBar={
        <StepHeader stepNumber={stepNumber} stepCount={stepCount} onBack={viewModel.goBack} />
      }
      footer={
        <>
          {failureMessage && <Banner tone="negative" message={failureMessage} />}
          <Button
            label={getActionLabel()}
            isLoading={viewModel.isSaving}
            onPress={viewModel.goForward}
          />
        </>
      }
    >
      {step === 'hatch' && (
        <HatchStep
          isHatched={viewModel.isHatched}
          nameControl={viewModel.nameControl}
          onContinue={viewModel.goForward}
        />
      )}
      {step === 'personality' && (
        <>
          <StepTitle>{t('personality.title', { name: petName })}</StepTitle>
          <PersonalityPicker
            value={draft.personality}
            currency={draft.defaultCurrency}
            onChange={(personality) => updateDraft({ personality })}
          />
        </>
      )}
      {step === 'routine' && <RoutineStep petName={petName} draft={draft} onChange={updateDraft} />}
      {step === 'privacy' && (
        <PrivacyStep
          petName={petName}
          isAiEnabled={draft.isAiEnabled}
          isLockEnabled={draft.isLockEnabled}
          isConsentMissing={viewModel.isConsentMissing}
          onChange={updateDraft}
        />
      )}
    </Screen>
  );
}
