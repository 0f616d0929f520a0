import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import { budgetSchema } from '@tallypaw/domain/documents/budget';
import { entrySchema } from '@tallypaw/domain/documents/entry';
import { householdSchema, memberSchema } from '@tallypaw/domain/documents/household';
import {
  collection,
  collectionGroup,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { HouseholdRemote } from '@/lib/services/remote';

export function createHouseholdRemote(
  firestore: Firestore,
  uid: string,
  householdId: string,
): HouseholdRemote {
  const householdReference = doc(firestore, 'households', householdId);
  const members = collection(householdReference, 'members');
  const isInHousehold = where('householdId', '==', householdId);
  const sharedEntries = query(
    collectionGroup(firestore, 'entries'),
    isInHousehold,
    where('isPrivate', '==', false),
  );

  async function fetchPartnerRows<Row>(rowQuery: Query, schema: z.ZodType<Row>): Promise<Row[]> {
    const { docs } = await getDocsFromServer(rowQuery);
    return docs
      .filter((snapshot) => snapshot.get('ownerId') !== uid)
      .flatMap((snapshot) => schema.safeParse(snapshot.data()).data ?? []);
  }

  return {
    async fetchHousehold() {
      return householdSchema.parse((await getDocFromServer(householdReference)).data());
    },
    async fetchMembers() {
      const { docs } = await getDocsFromServer(members);
      return docs.map((snapshot) => memberSchema.parse(snapshot.data()));
    },
    fetchPartnerBudgets() {
      const budgets = query(collectionGroup(firestore, 'budgets'), isInHousehold);
      return fetchPartnerRows(budgets, budgetSchema);
    },
    fetchPartnerEntries({ start, end }) {
      const entries = query(sharedEntries, where('date', '>=', start), where('date', '<=', end));
      return fetchPartnerRows(entries, entrySchema);
    },
    async fetchEarliestMonth() {
      const { docs } = await getDocsFromServer(query(sharedEntries, orderBy('date'), limit(1)));
      return docs[0] ? getMonthOf(docs[0].get('date')) : null;
    },
    // `updateDoc` would wait without limit while offline. A transaction rejects.
    updateOwnPet: (pet) =>
      runTransaction(firestore, async (transaction) => {
        transaction.update(doc(members, uid), { pet });
      }),
    subscribeToMembers: (listener) => onSnapshot(members, listener, listener),
  };
}
