import type { ReactElement } from 'react';

import { PetAvatar } from '@/components/pet/PetAvatar';
import { useAccount } from '@/hooks/account/use-account';

const AVATAR_SIZE = 44;

/** A household member's pet. A member without one, or a former member, gets the hatchling. */
export function MemberAvatar({ userId }: { userId: string }): ReactElement {
  const pet = useAccount(
    ({ household }) => household?.members.find((member) => member.userId === userId)?.pet,
  );
  return (
    <PetAvatar formId={pet?.formId ?? 'hatchling'} palette={pet?.palette} size={AVATAR_SIZE} />
  );
}
