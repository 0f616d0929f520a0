import type { Entry } from '../documents/entry';
import type { Profile } from '../documents/profile';

export type Sharing = Pick<Entry, 'isPrivate' | 'householdId'>;

export const PRIVATE_SHARING: Sharing = { isPrivate: true, householdId: null };

/** Returns the initial state of the Shared/Private control for a new entry. */
export function isPrivateByDefault(profile: Profile): boolean {
  return profile.householdId !== null && !profile.isSharedByDefault;
}

/** Returns the control's state for a saved row. Rows from before the user joined are not shared. */
export function isShownAsPrivate(sharing: Sharing, profile: Profile): boolean {
  return sharing.isPrivate || (profile.householdId !== null && sharing.householdId === null);
}

/** Converts the control's state to the stored fields. */
export function getSharing(isPrivate: boolean, profile: Profile): Sharing {
  return { isPrivate, householdId: isPrivate ? null : profile.householdId };
}

/** Makes a row private when it names a household that the user is no longer in. */
export function restrictSharing({ isPrivate, householdId }: Sharing, profile: Profile): Sharing {
  const isAllowed = householdId === null || (!isPrivate && householdId === profile.householdId);
  return isAllowed ? { isPrivate, householdId } : PRIVATE_SHARING;
}

/** Returns the fields to store when the control's state, `isPrivate`, differs from the saved row's. */
export function getSharingChanges(
  sharing: Sharing,
  isPrivate: boolean | undefined,
  profile: Profile,
): Partial<Sharing> {
  const isUnchanged = isPrivate === undefined || isPrivate === isShownAsPrivate(sharing, profile);
  return isUnchanged ? {} : getSharing(isPrivate, profile);
}
