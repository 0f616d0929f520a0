import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountSession } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { deleteOrphanedImages, watchEntryDeletions } from '@/stores/receipt-image-cleanup';
import { flushReceiptImages, listPendingImages } from '@/stores/receipt-images';

/** The work stays queued or due after a failure, so the next attempt repeats it. */
function deferFailure(): void {}

/** Mount once per session. Stores queued images, again on each foreground, and deletes orphans. */
export function useReceiptImageUpkeep(): void {
  const session = useAccountSession();
  const { mediaStore, appLifecycle } = useServices();
  const pendingCount = useStore(
    session.deviceValues.store,
    (values) => listPendingImages(values).length,
  );

  useEffect(() => {
    if (pendingCount === 0) return;
    const flushImages = (): void =>
      void flushReceiptImages(session, mediaStore).catch(deferFailure);
    flushImages();
    return appLifecycle.subscribe((state) => {
      if (state === 'active') flushImages();
    });
  }, [session, mediaStore, appLifecycle, pendingCount]);

  useEffect(() => {
    deleteOrphanedImages(session, mediaStore).catch(deferFailure);
    return watchEntryDeletions(session);
  }, [session, mediaStore]);
}
