import { z } from 'zod';

export const SHARE_CODE_LENGTH = 8;

/** Omits 0, O, 1, I and L, which are confused when a code is read out or retyped. */
export const SHARE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Accepts a code as a user types it: in any case, with spaces or hyphens. */
export const shareCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${SHARE_CODE_LENGTH}}$`));

/** Groups `shareCode` for display: `ABCD-2345`. */
export function formatShareCode(shareCode: string): string {
  const middleIndex = SHARE_CODE_LENGTH / 2;
  return `${shareCode.slice(0, middleIndex)}-${shareCode.slice(middleIndex)}`;
}
