import { randomUUID } from 'node:crypto';

import {
  checkAccountDeletionContract,
  deleteAccountContract,
  submitFeedbackContract,
} from '@tallypaw/domain/account/account-contracts';
import { recordPurchaseContract } from '@tallypaw/domain/premium/premium-contracts';
import { requestSignInCodeContract } from '@tallypaw/domain/sign-in/sign-in-contracts';
import { resumeAccountDeletions } from '@tallypaw/functions/account/delete-account';
import { getSignInCodeReference } from '@tallypaw/functions/sign-in/sign-in-codes';

import { BillingStandIn } from '../../dev/mobile/stand-ins/billing';
import { adminAuth, adminFirestore, readUserProfile, seedAccount } from '../support/emulators';
import { seedHousehold } from '../support/seed-household';
import { createTestBackend, getRefusalReason } from '../support/test-backend';
import { TestPhone } from '../support/test-phone';

jest.mock('firebase-functions/logger');

/** Scans every top-level collection, and every collection that is nested under a user or household. */
async function listUserDataPaths({ uid, email }: { uid: string; email: string }) {
  const collectionIds = (await adminFirestore.listCollections()).map(({ id }) => id);
  const snapshots = await Promise.all(
    [...collectionIds, 'members'].map((id) => adminFirestore.collectionGroup(id).get()),
  );
  const nestedCollections = await adminFirestore.doc(`users/${uid}`).listCollections();
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => {
      const text = snapshot.ref.path + JSON.stringify(snapshot.data());
      return text.includes(uid) || text.includes(email);
    })
    .map(({ ref }) => ref.path)
    .concat(nestedCollections.map(({ path }) => path));
}

/** Creates a household's owner who has used every feature that stores something. */
async function seedActiveUser() {
  const household = await seedHousehold();
  const { backend, owner } = household;
  const phone = await TestPhone.open(owner);
  await phone.log();
  await phone.sync();
  const { proof } = new BillingStandIn(randomUUID).addPurchase();
  await backend.call(owner, recordPurchaseContract, proof);
  await backend.call(owner, submitFeedbackContract, { id: 'first', message: 'Hello' });
  await backend.call(null, requestSignInCodeContract, { email: owner.email });
  return { ...household, deleteOwner: () => backend.call(owner, deleteAccountContract, null) };
}

async function interruptDeletion() {
  const household = await seedActiveUser();
  jest.spyOn(adminFirestore, 'recursiveDelete').mockRejectedValueOnce(new Error('interrupted'));
  await expect(household.deleteOwner()).rejects.toThrow('interrupted');
  return household;
}

describe('deleteAccount', () => {
  it('leaves nothing of the user in any collection', async () => {
    const { backend, owner, deleteOwner } = await seedActiveUser();
    expect((await listUserDataPaths(owner)).length).toBeGreaterThan(8);
    await deleteOwner();
    expect(await listUserDataPaths(owner)).toEqual([]);
    expect((await getSignInCodeReference(backend.dependencies, owner.email).get()).exists).toBe(
      false,
    );
  });

  it('removes the sign-in account', async () => {
    const { owner, deleteOwner } = await seedActiveUser();
    await deleteOwner();
    await expect(adminAuth.getUser(owner.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('transfers the household to the other member', async () => {
    const { member, reference, deleteOwner } = await seedActiveUser();
    await deleteOwner();
    const { docs } = await reference.collection('members').get();
    expect(docs.map((doc) => doc.data())).toMatchObject([{ userId: member.uid, role: 'owner' }]);
  });

  it('resumes when called again after an interruption', async () => {
    const { owner, deleteOwner } = await interruptDeletion();
    await deleteOwner();
    expect(await listUserDataPaths(owner)).toEqual([]);
  });

  it('is finished by the schedule when no phone retries', async () => {
    const { backend, owner } = await interruptDeletion();
    await resumeAccountDeletions(backend.dependencies);
    expect(await listUserDataPaths(owner)).toEqual([]);
  });

  it('does not affect the other member’s account', async () => {
    const { member, householdId, deleteOwner } = await seedActiveUser();
    await deleteOwner();
    expect(await readUserProfile(member.uid)).toMatchObject({ householdId });
  });
});

describe('checkAccountDeletion', () => {
  it('reports an existing account as not deleted', async () => {
    const { uid } = await seedAccount();
    const response = await createTestBackend().call(null, checkAccountDeletionContract, { uid });
    expect(response).toEqual({ isDeleted: false });
  });
});

describe('submitFeedback', () => {
  const request = { id: 'first', message: 'Card 4111 1111 1111 1111\r\nBcc: someone <b>' };
  const maskedMessage = 'Card ••••\r\nBcc: someone <b>';

  async function readFeedback(uid: string) {
    const { docs } = await adminFirestore.collection('feedback').where('ownerId', '==', uid).get();
    return docs.map((snapshot) => snapshot.get('message'));
  }

  it('mails the masked message to the team as plain text', async () => {
    const [backend, user] = [createTestBackend(), await seedAccount()];
    await backend.call(user, submitFeedbackContract, request);
    expect(backend.sentMail).toEqual([
      {
        to: 'team@tallypaw.test',
        replyTo: user.email,
        subject: `Tallypaw feedback ${user.uid}_first`,
        text: maskedMessage,
      },
    ]);
  });

  it('stores and mails a retried message once', async () => {
    const [backend, user] = [createTestBackend(), await seedAccount()];
    await backend.call(user, submitFeedbackContract, request);
    await backend.call(user, submitFeedbackContract, request);
    expect(await readFeedback(user.uid)).toEqual([maskedMessage]);
    expect(backend.sentMail).toHaveLength(1);
  });

  it('reports a mail failure', async () => {
    const backend = createTestBackend({
      mailer: { send: () => Promise.reject(new Error('down')) },
    });
    const call = backend.call(await seedAccount(), submitFeedbackContract, request);
    expect(await getRefusalReason(call)).toBe('mail-failed');
  });
});
