import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountSession } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { loadReceiptImage, type ReceiptImageData } from '@/stores/receipt-images';

/** The data is null when the image is on another phone. */
export function useReceiptImage(receiptKey: string): UseQueryResult<ReceiptImageData | null> {
  const session = useAccountSession();
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['receiptImage', receiptKey],
    queryFn: () => loadReceiptImage(session, mediaStore, receiptKey),
    gcTime: 0,
  });
}
