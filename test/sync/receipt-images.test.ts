import { deleteEntry } from '@/stores/entry-actions';
import { deleteOrphanedImages, watchEntryDeletions } from '@/stores/receipt-image-cleanup';
import {
  createReceiptKey,
  deleteAccountImages,
  flushReceiptImages,
  loadReceiptImage,
  queueReceiptImage,
} from '@/stores/receipt-images';

import { createMediaStoreStandIn } from '../../dev/mobile/stand-ins/media-store';
import { seedAccount } from '../support/emulators';
import { TestPhone } from '../support/test-phone';

const IMAGE_BASE64 = Buffer.from('redacted image').toString('base64');

async function logReceipt(mediaStore = createMediaStoreStandIn()) {
  const phone = await TestPhone.open(await seedAccount());
  const receiptKey = createReceiptKey(phone.session);
  await queueReceiptImage(phone.session, mediaStore, receiptKey, IMAGE_BASE64);
  const entry = await phone.log({ receiptKey });
  await flushReceiptImages(phone.session, mediaStore);
  await phone.sync();
  return { phone, mediaStore, entry, receiptKey };
}

describe('receipt images', () => {
  it('leave key-value storage once the media store has them', async () => {
    const { phone } = await logReceipt();
    expect(phone.dumpStorage()).not.toContain(IMAGE_BASE64);
  });

  it('are not shown to another account on the phone', async () => {
    const { mediaStore, receiptKey } = await logReceipt();
    const other = await logReceipt(mediaStore);
    expect(await loadReceiptImage(other.phone.session, mediaStore, receiptKey)).toBeNull();
  });

  it('are deleted with their own account only', async () => {
    const { phone, mediaStore } = await logReceipt();
    const other = await logReceipt(mediaStore);
    await deleteAccountImages(mediaStore, phone.uid);
    expect(await mediaStore.listKeys()).toEqual([other.receiptKey]);
  });
});

describe('deleteOrphanedImages', () => {
  it('keeps the image of an existing entry', async () => {
    const { phone, mediaStore, receiptKey } = await logReceipt();
    await deleteOrphanedImages(phone.session, mediaStore);
    expect(await mediaStore.listKeys()).toEqual([receiptKey]);
  });

  it('deletes the image in the session after its entry was deleted', async () => {
    const { phone, mediaStore, entry } = await logReceipt();
    await deleteOrphanedImages(phone.session, mediaStore);
    watchEntryDeletions(phone.session);
    await deleteEntry(phone.session, entry);
    await phone.sync();

    await phone.restart();
    await deleteOrphanedImages(phone.session, mediaStore);

    expect(await mediaStore.listKeys()).toEqual([]);
  });

  it('keeps the image while the deletion can be undone', async () => {
    const { phone, mediaStore, entry, receiptKey } = await logReceipt();
    const { listKeys } = mediaStore;
    const slowStore = {
      ...mediaStore,
      listKeys: () => deleteEntry(phone.session, entry).then(listKeys),
    };
    await deleteOrphanedImages(phone.session, slowStore);
    expect(await mediaStore.listKeys()).toEqual([receiptKey]);
  });

  it('keeps the image until the server has confirmed the deletion', async () => {
    const { phone, mediaStore, entry, receiptKey } = await logReceipt();
    phone.setOnline(false);
    await deleteEntry(phone.session, entry);

    await phone.restart();
    await deleteOrphanedImages(phone.session, mediaStore);

    expect(await mediaStore.listKeys()).toEqual([receiptKey]);
  });
});
