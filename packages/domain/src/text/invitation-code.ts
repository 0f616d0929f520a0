import { z } from 'zod';

/** Omits 0, O, 1, I and L, which are confused when a code is read out or retyped. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Accepts a join or share code as a user types it: in any case, with spaces or hyphens. */
export function createCodeSchema(length: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${length}}$`));
}

/** Groups `code` for display: `ABCD-2345`. */
export function formatCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}
