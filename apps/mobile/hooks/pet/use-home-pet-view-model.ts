import { useNavigation } from '@react-navigation/native';
import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import type { Pet } from '@tallypaw/domain/documents/pet';
import { getHomeSpeech } from '@tallypaw/domain/pet/home-speech';
import { isStreakMilestone } from '@tallypaw/domain/pet/streak';
import { VOICES } from '@tallypaw/domain/pet/voices/voices';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSession, useActivePet, useProfile, useToday } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { logNoSpendDay } from '@/stores/reward-actions';

import { usePetBehavior, type PetBehavior } from './use-pet-behavior';
import { usePetChange } from './use-pet-change';
import { useStreak, type StreakSummary } from './use-streak';

interface HomePetViewModel extends Omit<PetBehavior, 'showReaction'> {
  pet: Pet;
  speech: string;
  food: number;
  streak: StreakSummary;
  /** True after a no-spend day has reached a streak milestone. */
  isCelebrating: boolean;
  canLogNoSpendDay: boolean;
  logNoSpendDay: () => Promise<void>;
}

export function useHomePetViewModel(): HomePetViewModel {
  const { t } = useTranslation('pet');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const session = useAccountSession();
  const profile = useProfile();
  const pet = useActivePet();
  const today = useToday();
  const streak = useStreak();
  const awaitChange = usePetChange();
  const [noSpendDay, setNoSpendDay] = useState<IsoDate | null>(null);

  // The answer to "No spending today" lasts until the user leaves Home, which any new entry does.
  useEffect(() => navigation.addListener('blur', () => setNoSpendDay(null)), [navigation]);

  const isNoSpendDay = noSpendDay === today;
  const speech = isNoSpendDay
    ? { text: VOICES[pet.personality].noSpendDay, tone: 'praise' as const }
    : getHomeSpeech(profile, pet.personality, today);
  const { showReaction, ...behavior } = usePetBehavior(speech.tone);

  return {
    ...behavior,
    pet,
    speech: behavior.mood === 'sleeping' ? t('home.sleeping') : speech.text,
    food: profile.food,
    streak,
    isCelebrating: isNoSpendDay && isStreakMilestone(streak.dayCount),
    canLogNoSpendDay: streak.status === 'open' || streak.status === 'lapsed',
    logNoSpendDay: async () => {
      if (!(await awaitChange(logNoSpendDay(session)))) return;
      haptics.play('success');
      setNoSpendDay(today);
      showReaction('praise');
    },
  };
}
