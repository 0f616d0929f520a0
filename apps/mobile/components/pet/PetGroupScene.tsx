import type { MemberPet } from '@tallypaw/domain/documents/household';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedPet } from './AnimatedPet';
import { PetScene } from './PetScene';

const MAX_PET_COUNT = 4;
const ROW_WIDTH = 320;
const MAX_PET_SIZE = 150;

/** Up to four pets side by side. */
export function PetGroupScene({
  pets,
}: {
  pets: readonly Pick<MemberPet, 'formId' | 'palette'>[];
}): ReactElement {
  const shownPets = pets.slice(0, MAX_PET_COUNT);
  const size = Math.min(MAX_PET_SIZE, ROW_WIDTH / shownPets.length);
  return (
    <PetScene style={styles.scene}>
      <View aria-hidden style={styles.row}>
        {shownPets.map(({ formId, palette }, index) => (
          <AnimatedPet key={index} formId={formId} palette={palette} size={size} />
        ))}
      </View>
    </PetScene>
  );
}

const styles = StyleSheet.create({
  scene: { height: 180 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
