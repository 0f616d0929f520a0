import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

import type { MediaStore } from '@/lib/services/media-store';

import type { AccountSession } from './account-session';

/** A device value with this prefix holds an image that the media store has not accepted yet. */
export const PENDING_IMAGE_PREFIX = 'receiptImage/';

export interface ReceiptImageData {
  base64: string;
  isPending: boolean;
}

/** The uid prefix tells apart the images of accounts that share a phone. */
export function createReceiptKey(session: AccountSession): string {
  return `${session.uid}_${session.services.createId()}.jpg`;
}

/** A household member's entry can name any key, so the whole shape is checked. */
function isOwnKey(key: string, uid: string): boolean {
  return key.startsWith(`${uid}_`) && /^[\w-]+\.jpg$/.test(key.slice(uid.length));
}

export async function listAccountImages(mediaStore: MediaStore, uid: string): Promise<string[]> {
  return (await mediaStore.listKeys()).filter((key) => isOwnKey(key, uid));
}

/** Stores the image durably without waiting for the media store, unless key-value storage is full. */
export async function queueReceiptImage(
  session: AccountSession,
  mediaStore: MediaStore,
  key: string,
  base64: string,
): Promise<void> {
  try {
    await session.deviceValues.set(PENDING_IMAGE_PREFIX + key, base64);
  } catch {
    await mediaStore.put(toByteArray(base64), key);
  }
}

export function listPendingImages(deviceValues: Record<string, unknown>): string[] {
  return Object.keys(deviceValues)
    .filter((name) => name.startsWith(PENDING_IMAGE_PREFIX) && deviceValues[name] !== undefined)
    .map((name) => name.slice(PENDING_IMAGE_PREFIX.length));
}

/** Moves the queued images to `mediaStore`. Rejects at the first failure, and keeps the rest queued. */
export async function flushReceiptImages(
  session: AccountSession,
  mediaStore: MediaStore,
): Promise<void> {
  const { deviceValues } = session;
  for (const key of listPendingImages(deviceValues.store.getState())) {
    const base64 = deviceValues.get(PENDING_IMAGE_PREFIX + key, z.string());
    if (base64 !== undefined) await mediaStore.put(toByteArray(base64), key);
    await deviceValues.set(PENDING_IMAGE_PREFIX + key, undefined);
  }
}

/** Resolves to null when the image is not on this phone. */
export async function loadReceiptImage(
  session: AccountSession,
  mediaStore: MediaStore,
  key: string,
): Promise<ReceiptImageData | null> {
  if (!isOwnKey(key, session.uid)) return null;
  const pendingBase64 = session.deviceValues.get(PENDING_IMAGE_PREFIX + key, z.string());
  if (pendingBase64 !== undefined) return { base64: pendingBase64, isPending: true };
  const bytes = await mediaStore.get(key);
  return bytes && { base64: fromByteArray(bytes), isPending: false };
}

/** For account deletion. Queued images go with the account's other stored data. */
export async function deleteAccountImages(mediaStore: MediaStore, uid: string): Promise<void> {
  for (const key of await listAccountImages(mediaStore, uid)) await mediaStore.delete(key);
}
