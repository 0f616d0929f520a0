import type { Pet } from '@tallypaw/domain/documents/pet';
import { createProfile, type Profile } from '@tallypaw/domain/documents/profile';

/** Returns the profile of a newly onboarded USD user. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const profile = createProfile({
    ownerId: 'owner',
    defaultCurrency: 'USD',
    reminderTime: null,
    isAiEnabled: true,
    activePetId: 'pet',
    createdAt: 1,
  });
  return { ...profile, ...overrides };
}

/** Returns a kind hatchling named Miso. */
export function buildPet(overrides: Partial<Pet> = {}): Pet {
  return {
    id: 'pet',
    name: 'Miso',
    personality: 'kind',
    formId: 'hatchling',
    stage: 0,
    revealedStage: 0,
    xp: 0,
    shareCode: 'ABCD2345',
    isCustom: false,
    palette: null,
    createdAt: 1,
    ...overrides,
  };
}
