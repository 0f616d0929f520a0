import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimatedPet } from '@/components/pet/AnimatedPet';
import { PetScene } from '@/components/pet/PetScene';

const MAX_SCENE_HEIGHT = 250;
const MIN_SCENE_HEIGHT = 150;
/** The height of everything below the scene, which a short phone should still show in full. */
const FORM_HEIGHT = 480;

/** One pet of each lineage. */
export function WelcomeScene(): ReactElement {
  const window = useWindowDimensions();
  const height = Math.min(
    MAX_SCENE_HEIGHT,
    Math.max(MIN_SCENE_HEIGHT, window.height - FORM_HEIGHT),
  );
  const foxSize = Math.min(height - 24, window.width * 0.46, 190);
  const friendSize = foxSize * 0.74;

  return (
    <PetScene style={{ height }}>
      <View style={styles.row}>
        <AnimatedPet formId="a2" size={friendSize} />
        <View style={[styles.fox, { marginHorizontal: -foxSize * 0.24 }]}>
          <AnimatedPet formId="c2" size={foxSize} mood="praise" />
        </View>
        <AnimatedPet formId="b2" size={friendSize} />
      </View>
    </PetScene>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: 16 },
  fox: { zIndex: 1, marginBottom: -8 },
});
