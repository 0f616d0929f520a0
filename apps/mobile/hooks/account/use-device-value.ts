import type { z } from 'zod';
import { useStore } from 'zustand';

import { useAccountSession } from './use-account';

/**
 * Returns a small value that stays on this phone until sign-out, and its setter. The setter stores
 * the value before showing it, and removes it when given undefined.
 */
export function useDeviceValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { deviceValues } = useAccountSession();
  const storedValue = useStore(deviceValues.store, (values) => values[key]);
  return [schema.safeParse(storedValue).data, (value) => deviceValues.set(key, value)];
}
