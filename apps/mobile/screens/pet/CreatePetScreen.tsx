import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedPet } from '@/components/pet/AnimatedPet';
import { BaseFormPicker } from '@/components/pet/BaseFormPicker';
import { NewPetFooter } from '@/components/pet/NewPetFooter';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { PetNameField } from '@/components/pet/PetNameField';
import { PetScene } from '@/components/pet/PetScene';
import { SwatchPicker } from '@/components/pet/SwatchPicker';
import { PremiumPrompt } from '@/components/ui/PremiumPrompt';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCreatePetViewModel } from '@/hooks/pet/use-create-pet-view-model';
import { spacing } from '@/theme/tokens';

const PREVIEW_SIZE = 108;

export function CreatePetScreen(): ReactElement {
  const { t } = useTranslation('pet');
  const viewModel = useCreatePetViewModel();
  const { form, formId, grownFormId, palette } = viewModel;
  const titleBar = <TitleBar title={t('create.title')} leading="back" />;

  if (!viewModel.isPremium) {
    return (
      <Screen titleBar={titleBar}>
        <PremiumPrompt feature="customPet" />
      </Screen>
    );
  }
  return (
    <Screen
      titleBar={
        <>
          {titleBar}
          <PetScene style={styles.preview}>
            <View style={styles.pets}>
              <View style={styles.pet}>
                <AnimatedPet
                  formId={formId}
                  palette={palette}
                  size={PREVIEW_SIZE}
                  hopKey={formId}
                />
                <Tag tone="raised" label={t('create.now')} />
              </View>
              {grownFormId !== null && (
                <View style={styles.pet}>
                  <PetAvatar formId={grownFormId} palette={palette} size={PREVIEW_SIZE} />
                  <Tag tone="raised" label={t('create.grownUp')} />
                </View>
              )}
            </View>
          </PetScene>
        </>
      }
      footer={<NewPetFooter label={t('create.confirm')} {...form.submission} />}
    >
      <PetNameField control={form.control} />
      <BaseFormPicker
        formIds={viewModel.baseFormIds}
        palette={palette}
        value={formId}
        onChange={viewModel.setFormId}
      />
      <SwatchPicker
        title={t('create.coat')}
        shade="main"
        value={viewModel.coat}
        onChange={viewModel.setCoat}
      />
      <SwatchPicker
        title={t('create.accent')}
        footer={t('create.accentFooter')}
        shade="dark"
        value={viewModel.accent}
        onChange={viewModel.setAccent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: spacing.xs, marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  pets: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl },
  pet: { alignItems: 'center', paddingBottom: spacing.sm },
});
