import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccountSession, useActivePet } from '@/hooks/account/use-account';

import { usePetChange } from './use-pet-change';

/** Lets the Log sheet finish closing, or the pet take a bite, before the reveal covers it. */
const REVEAL_DELAY_MS = 600;

/**
 * Opens the reveal once for each stage that the active pet has reached. It waits until the calling
 * screen, the tabs, has the focus, so it never covers a reply or a half-typed entry.
 */
export function useEvolutionReveal(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useAccountSession();
  const awaitChange = usePetChange();
  const { id, name, formId, palette, stage, revealedStage } = useActivePet();
  const evolutionKey = stage > revealedStage ? `${id}/${stage}` : null;
  // Prevents an endless repeat when `revealedStage` cannot be stored.
  const shownKey = useRef<string | null>(null);

  const showReveal = useEffectEvent(() => {
    shownKey.current = evolutionKey;
    navigation.navigate('Reveal', { occasion: 'evolution', pet: { name, formId, palette } });
    void awaitChange(
      session.dispatch({ type: 'updatePet', petId: id, changes: { revealedStage: stage } }),
    );
  });

  useEffect(() => {
    if (!isFocused || evolutionKey === null || evolutionKey === shownKey.current) return;
    const timeout = setTimeout(() => showReveal(), REVEAL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, evolutionKey]);
}
