import type { Pet } from '@tallypaw/domain/documents/pet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { accents, spacing } from '@/theme/tokens';

import { AnimatedPet } from './AnimatedPet';
import { PetAvatar } from './PetAvatar';
import { PetScene } from './PetScene';

interface FusionParentsProps {
  pet: Pet;
  /** Undefined until a share code has been previewed. */
  partner: Pick<Pet, 'name' | 'formId'> | undefined;
}

const PARENT_SIZE = 124;

export function FusionParents({ pet, partner }: FusionParentsProps): ReactElement {
  const { t } = useTranslation('pet');
  const mood = partner ? 'praise' : 'neutral';

  return (
    <PetScene style={!partner && styles.tallScene}>
      <View style={styles.row}>
        <View style={styles.parent}>
          <AnimatedPet formId={pet.formId} palette={pet.palette} size={PARENT_SIZE} mood={mood} />
          <Tag tone="raised" label={pet.name} />
        </View>
        <Icon name="heart" size={28} color={accents.pink} />
        <View style={styles.parent}>
          {partner ? (
            <AnimatedPet
              formId={partner.formId}
              size={PARENT_SIZE}
              mood={mood}
              hopKey={partner.name}
            />
          ) : (
            <PetAvatar formId="b2" size={PARENT_SIZE} isSilhouette />
          )}
          <Tag tone="raised" label={partner?.name ?? t('fusion.friend')} />
        </View>
      </View>
    </PetScene>
  );
}

const styles = StyleSheet.create({
  tallScene: { flexGrow: 1, maxHeight: 320 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingBottom: spacing.md,
  },
  parent: { flex: 1, alignItems: 'center' },
});
