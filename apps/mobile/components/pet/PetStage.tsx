import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AnimatedPet, type AnimatedPetProps } from './AnimatedPet';
import { PetScene } from './PetScene';
import { SpeechBubble } from './SpeechBubble';

interface PetStageProps {
  pet: AnimatedPetProps;
  /** Null shows the typing dots. Without it there is no bubble. */
  speech?: string | null;
  tap?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  /** Laid out in a row over the ground. */
  tags?: ReactNode;
  /** Drawn over everything else. */
  children?: ReactNode;
}

/** Two lines of speech, reserved so that the scene keeps its height when the dots become text. */
const SPEECH_MIN_HEIGHT = 64;

/** The scene with one animated pet, its speech above it and tags at its feet. */
export function PetStage({ pet, speech, tap, style, tags, children }: PetStageProps): ReactElement {
  return (
    <PetScene style={style}>
      {speech !== undefined && (
        <View style={styles.speech}>
          <SpeechBubble text={speech} />
        </View>
      )}
      {tap ? (
        <Pressable role="button" aria-label={tap.label} onPress={tap.onPress}>
          <AnimatedPet {...pet} />
        </Pressable>
      ) : (
        <AnimatedPet {...pet} />
      )}
      <View style={styles.tags}>{tags}</View>
      {children}
    </PetScene>
  );
}

const styles = StyleSheet.create({
  speech: { flexGrow: 1, minHeight: SPEECH_MIN_HEIGHT, justifyContent: 'center' },
  tags: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
