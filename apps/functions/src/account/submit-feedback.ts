import { submitFeedbackContract } from '@tallypaw/domain/account/account-contracts';
import * as logger from 'firebase-functions/logger';

import { readProfile } from '../account-store/account-store';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';

export const FEEDBACK_COLLECTION = 'feedback';

/** Stores the message and mails it to the team. A retry of a mailed message sends nothing. */
export async function submitFeedback(
  { firestore, clock, mailer, getSupportAddress }: FunctionDependencies,
  { uid, email }: { uid: string; email: string | null },
  { id, message }: { id: string; message: string },
): Promise<null> {
  // Refuses a deleted account whose token has not expired yet.
  await readProfile(firestore, uid);
  const reference = firestore.collection(FEEDBACK_COLLECTION).doc(`${uid}_${id}`);
  const stored = await reference.get();
  if (stored.get('isMailed') === true && stored.get('message') === message) return null;

  await reference.set({ ownerId: uid, message, createdAt: clock.now().getTime(), isMailed: false });
  try {
    await mailer.send({
      to: getSupportAddress(),
      replyTo: email ?? undefined,
      subject: `Tallypaw feedback ${reference.id}`,
      text: message,
    });
  } catch (error) {
    logger.error(`Mailing feedback ${reference.id} failed`, error);
    throw createRefusal(submitFeedbackContract, 'mail-failed');
  }
  await reference.update({ isMailed: true });
  return null;
}
