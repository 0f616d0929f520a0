import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormBackdrop } from '@/components/pet/FormCard';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { PetStage } from '@/components/pet/PetStage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCompanions } from '@/hooks/pet/use-companions';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { usePetSettings } from '@/hooks/pet/use-pet-settings';
import { accents, spacing } from '@/theme/tokens';

export function CompanionsScreen(): ReactElement {
  const { t } = useTranslation('pet');
  const navigation = useNavigation();
  const { getFormName } = useFormLabels();
  const { pets, hasEgg } = useCompanions();
  const { pet: activePet, setActivePet } = usePetSettings();

  return (
    <Screen titleBar={<TitleBar title={t('companions.title')} leading="back" />}>
      <PetStage
        pet={{
          formId: activePet.formId,
          palette: activePet.palette,
          size: 168,
          hopKey: activePet.id,
        }}
      />
      <ListSection footer={t('companions.footer')}>
        {pets.map(({ id, name, formId, palette, stage, xp }) => (
          <ListRow
            key={id}
            leading={
              <FormBackdrop formId={formId} palette={palette} style={styles.picture}>
                <PetAvatar formId={formId} palette={palette} size={56} />
              </FormBackdrop>
            }
            title={name}
            subtitle={t('companions.detail', { form: getFormName(formId), stage, xp })}
            accessory="radio"
            isChecked={id === activePet.id}
            onPress={() => setActivePet(id)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListRow
          icon={hasEgg ? 'egg' : 'lock'}
          iconColor={hasEgg ? accents.yellow : accents.gray}
          title={t('companions.hatch')}
          subtitle={t(hasEgg ? 'companions.eggReady' : 'companions.eggLocked')}
          accessory={hasEgg ? 'chevron' : undefined}
          onPress={hasEgg ? () => navigation.navigate('HatchPet') : undefined}
        />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { marginVertical: spacing.sm },
});
