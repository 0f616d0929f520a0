import { hasPremium, type Profile } from '@tallypaw/domain/documents/profile';

import { createCommonRefusal } from './refusal';

/** Throws a `premium-required` refusal unless the stored `profile` has Premium at `now`. */
export function requirePremium(profile: Pick<Profile, 'premiumUntil'>, now: Date): void {
  if (!hasPremium(profile, now)) {
    throw createCommonRefusal('premium-required', 'premiumUntil is null or in the past');
  }
}
