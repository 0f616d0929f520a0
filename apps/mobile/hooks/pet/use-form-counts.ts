import { formIdSchema } from '@tallypaw/domain/pet/forms';

import { useAccount } from '@/hooks/account/use-account';

export type FormCounts = Record<'collected' | 'total', number>;

export function useFormCounts(): FormCounts {
  const collected = useAccount((state) => Object.keys(state.profile.collectedForms).length);
  return { collected, total: formIdSchema.options.length };
}
