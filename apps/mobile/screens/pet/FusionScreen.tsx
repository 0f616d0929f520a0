import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnimatedPet } from '@/components/pet/AnimatedPet';
import { FormBackdrop } from '@/components/pet/FormCard';
import { FusionParents } from '@/components/pet/FusionParents';
import { NewPetFooter } from '@/components/pet/NewPetFooter';
import { PetNameField } from '@/components/pet/PetNameField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { PremiumPrompt } from '@/components/ui/PremiumPrompt';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TitleBar } from '@/components/ui/TitleBar';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { useFusionViewModel } from '@/hooks/pet/use-fusion-view-model';
import { radii, spacing } from '@/theme/tokens';

export function FusionScreen(): ReactElement {
  const { t } = useTranslation('pet');
  const { getFormName } = useFormLabels();
  const viewModel = useFusionViewModel();
  const { pet, preview, form, missingXp } = viewModel;
  const titleBar = <TitleBar title={t('fusion.title')} leading="back" />;

  if (!viewModel.isPremium) {
    return (
      <Screen titleBar={titleBar}>
        <PremiumPrompt feature="fusion" />
      </Screen>
    );
  }
  if (missingXp > 0) {
    return (
      <Screen titleBar={titleBar}>
        <FusionParents pet={pet} partner={undefined} />
        <Banner message={t('fusion.tooYoung', { name: pet.name, xp: missingXp })} />
      </Screen>
    );
  }
  if (preview === undefined) {
    return (
      <Screen
        titleBar={titleBar}
        footer={
          <>
            <ListSection>
              <TextField
                label={t('fusion.codeLabel')}
                placeholder={t('fusion.codePlaceholder')}
                value={viewModel.codeText}
                onChangeText={viewModel.changeCode}
                onSubmitEditing={viewModel.lookup.onPress}
                error={viewModel.codeError}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                returnKeyType="go"
              />
            </ListSection>
            <NewPetFooter label={t('fusion.preview')} {...viewModel.lookup} />
          </>
        }
      >
        <FusionParents pet={pet} partner={undefined} />
        <AppText color="secondaryText" align="center" style={styles.intro}>
          {t('fusion.intro')}
        </AppText>
      </Screen>
    );
  }
  return (
    <Screen
      titleBar={titleBar}
      footer={
        <>
          <PetNameField control={form.control} />
          <NewPetFooter label={t('fusion.confirm')} {...form.submission} />
        </>
      }
    >
      <FusionParents pet={pet} partner={preview.partner} />
      <FormBackdrop formId={preview.formId} style={styles.result}>
        <AnimatedPet formId={preview.formId} size={136} hopKey={preview.formId} />
        <AppText variant="headline" align="center">
          {t('fusion.result', { form: getFormName(preview.formId) })}
        </AppText>
      </FormBackdrop>
      <Button variant="plain" label={t('fusion.changeCode')} onPress={viewModel.clearPreview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.lg },
  result: { padding: spacing.md, paddingTop: 0, borderRadius: radii.scene },
});
