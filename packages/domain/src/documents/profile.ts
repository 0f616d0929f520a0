import { z } from 'zod';

import { isoDateSchema, timestampSchema } from '../calendar/dates';
import { rateTableSchema } from '../money/conversion';
import { currencyCodeSchema } from '../money/currency';
import { formIdSchema } from '../pet/forms';
import { documentIdSchema } from './document-id';
import { replySchema } from './reply';

export const AGE_BANDS = ['under25', '25to34', '35to44', '45to54', '55to64', '65plus'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const HOUSEHOLD_TYPES = [
  'single',
  'couple',
  'coupleWithChildren',
  'singleParent',
  'other',
] as const;
export type HouseholdType = (typeof HOUSEHOLD_TYPES)[number];

/** The fields that the user sets directly. */
export const profileSettingsSchema = z.object({
  defaultCurrency: currencyCodeSchema,
  ageBand: z.enum(AGE_BANDS).nullable(),
  householdType: z.enum(HOUSEHOLD_TYPES).nullable(),
  /** `HH:mm` in local time, or null when the reminder is off. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  isAiEnabled: z.boolean(),
  isLockEnabled: z.boolean(),
  /** Whether a household member's new entries start as Shared. */
  isSharedByDefault: z.boolean(),
  activePetId: documentIdSchema,
});

/** The document `users/{uid}`. */
export const profileSchema = profileSettingsSchema.extend({
  ownerId: z.string().min(1),
  /** The distinct days on which the user logged, oldest first. */
  loggedDays: z.array(isoDateSchema),
  food: z.int().nonnegative(),
  /** The unlock time of each form in the picture book. */
  collectedForms: z.partialRecord(formIdSchema, timestampSchema),
  /** The reply that Home repeats. Never one to a private, edited or deleted entry. */
  latestReply: replySchema.nullable(),
  /** Prefills the rate field. It never affects a total. */
  lastUsedRates: rateTableSchema,
  /** Converts amounts that have no rate of their own to `defaultCurrency`. */
  conversionRates: rateTableSchema,
  householdId: documentIdSchema.nullable(),
  isPremium: z.boolean(),
  premiumUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

type NewProfileFields = Pick<
  Profile,
  'ownerId' | 'defaultCurrency' | 'reminderTime' | 'isAiEnabled' | 'activePetId' | 'createdAt'
> &
  Partial<Pick<Profile, 'isLockEnabled'>>;

export function createProfile(fields: NewProfileFields): Profile {
  return {
    ageBand: null,
    householdType: null,
    isLockEnabled: false,
    isSharedByDefault: false,
    loggedDays: [],
    food: 0,
    collectedForms: { hatchling: fields.createdAt },
    latestReply: null,
    lastUsedRates: {},
    conversionRates: {},
    householdId: null,
    isPremium: false,
    premiumUntil: null,
    ...fields,
  };
}

export function hasPremium(profile: Pick<Profile, 'premiumUntil'>, now: Date): boolean {
  return profile.premiumUntil !== null && profile.premiumUntil > now.getTime();
}
