import { checkAccountDeletionContract } from '@tallypaw/domain/account/account-contracts';

import type { AppServices } from '@/lib/services/app-services';
import { AccountStorage, listStoredAccounts } from '@/lib/storage/account-storage';

import { deleteAccountImages } from './receipt-images';

type RemovalServices = Pick<AppServices, 'functions' | 'mediaStore' | 'storage'>;

/** Removes everything that this phone holds of `uid`, receipt images included. */
export async function removeAccount(
  { mediaStore, storage }: RemovalServices,
  uid: string,
): Promise<void> {
  await (await AccountStorage.open(storage, uid)).clear();
  await deleteAccountImages(mediaStore, uid);
}

/**
 * Removes what this phone still holds of accounts that were deleted elsewhere: receipt images kept
 * after a sign-out, and the data of a sign-in that ended by itself.
 */
export async function removeDeletedAccounts(services: RemovalServices): Promise<void> {
  const { functions, mediaStore, storage } = services;
  // An image's key starts with its owner's uid and an underscore.
  const imageOwners = (await mediaStore.listKeys()).flatMap((key) => key.split('_', 1));
  for (const uid of new Set([...(await listStoredAccounts(storage)), ...imageOwners])) {
    const { isDeleted } = await functions.call(checkAccountDeletionContract, { uid });
    if (isDeleted) await removeAccount(services, uid);
  }
}
