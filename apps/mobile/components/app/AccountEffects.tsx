import type { PropsWithChildren, ReactElement } from 'react';

import { PetEffects } from '@/components/pet/PetEffects';
import { useReceiptImageUpkeep } from '@/hooks/receipt/use-receipt-image-upkeep';

/** Runs the background work that lasts as long as the signed-in screens do. */
export function AccountEffects({ children }: PropsWithChildren): ReactElement {
  useReceiptImageUpkeep();
  return (
    <>
      {children}
      <PetEffects />
    </>
  );
}
