import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Confetti } from '@/components/pet/Confetti';
import { PetNameField } from '@/components/pet/PetNameField';
import { PetScene } from '@/components/pet/PetScene';
import { PetStage } from '@/components/pet/PetStage';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useIsKeyboardVisible } from '@/hooks/ui/use-is-keyboard-visible';
import { spacing } from '@/theme/tokens';

import { Egg } from './Egg';
import { StepTitle } from './StepTitle';

interface HatchStepProps {
  isHatched: boolean;
  nameControl: Control<{ name: string }>;
  /** Called by a tap on the egg and by the keyboard's Done key. */
  onContinue: () => void;
}

const PET_SIZE = 230;

export function HatchStep({ isHatched, nameControl, onContinue }: HatchStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const isKeyboardVisible = useIsKeyboardVisible();

  if (!isHatched) {
    return (
      <>
        <StepTitle>{t('hatch.eggTitle')}</StepTitle>
        <PetScene style={styles.scene}>
          <Touchable aria-label={t('hatch.eggLabel')} onPress={() => onContinue()}>
            <Egg size={PET_SIZE} />
          </Touchable>
        </PetScene>
        <AppText color="secondaryText" align="center" style={styles.message}>
          {t('hatch.eggMessage')}
        </AppText>
      </>
    );
  }
  return (
    <>
      <StepTitle>{t('hatch.nameTitle')}</StepTitle>
      {!isKeyboardVisible && (
        <PetStage
          pet={{ formId: 'hatchling', size: PET_SIZE, mood: 'praise', hopKey: 'hatched' }}
          speech={t('hatch.greeting')}
          style={styles.scene}
        >
          <Confetti />
        </PetStage>
      )}
      <PetNameField control={nameControl} onSubmitEditing={() => onContinue()} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 260, maxHeight: 380, paddingBottom: spacing.sm },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
