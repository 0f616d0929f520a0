import { zodResolver } from '@hookform/resolvers/zod';
import {
  createHouseholdContract,
  joinHouseholdContract,
} from '@tallypaw/domain/household/household-contracts';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';

import { useHouseholdCall } from './use-household-call';

export type MembershipAction = 'create' | 'join';

const FORM_SCHEMAS = {
  create: createHouseholdContract.request.extend({ joinCode: z.string() }),
  join: joinHouseholdContract.request.extend({ name: z.string() }),
};

export type MembershipFormValues = z.infer<(typeof FORM_SCHEMAS)[MembershipAction]>;

interface MembershipForm {
  control: Control<MembershipFormValues>;
  isPending: boolean;
  failureMessage: string | null;
  submitForm: () => void;
  closeForm: () => void;
}

export function useMembershipForm(action: MembershipAction, onClose: () => void): MembershipForm {
  const { call, isPending, failureMessage } = useHouseholdCall();
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit } = useForm<MembershipFormValues>({
    resolver: zodResolver(FORM_SCHEMAS[action]),
    defaultValues: { name: '', joinCode: '', displayName: '', isSharedByDefault: true },
  });
  const { isDirty } = useFormState({ control });

  return {
    control,
    isPending,
    failureMessage,
    submitForm: handleSubmit(async (values) => {
      const contract = action === 'create' ? createHouseholdContract : joinHouseholdContract;
      if (await call(contract, values)) onClose();
    }),
    closeForm: async () => {
      if (!isDirty || (await confirmDiscard())) onClose();
    },
  };
}
