import { CompanionsScreen } from '@/screens/pet/CompanionsScreen';
import { CreatePetScreen } from '@/screens/pet/CreatePetScreen';
import { FusionScreen } from '@/screens/pet/FusionScreen';
import { HatchPetScreen } from '@/screens/pet/HatchPetScreen';
import { PersonalityScreen } from '@/screens/pet/PersonalityScreen';
import { PictureBookScreen } from '@/screens/pet/PictureBookScreen';
import { ReminderScreen } from '@/screens/pet/ReminderScreen';
import { RevealScreen } from '@/screens/pet/RevealScreen';

export const petRoutes = {
  Companions: CompanionsScreen,
  CreatePet: CreatePetScreen,
  Fusion: FusionScreen,
  HatchPet: HatchPetScreen,
  Personality: PersonalityScreen,
  PictureBook: PictureBookScreen,
  Reminder: ReminderScreen,
  // A card rather than a modal, so that the picture book can replace it in the same native stack.
  Reveal: { screen: RevealScreen, options: { animation: 'fade', gestureEnabled: false } as const },
};
