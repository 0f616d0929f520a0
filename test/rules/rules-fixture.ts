import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/local-stack';
import { buildPet, buildProfile } from '../../dev/scripts/seed/build-account';
import { buildBudget, buildEntry, buildRecurringRule } from '../support/build-documents';

export const ACTORS = ['owner', 'member', 'former', 'stranger', 'signedOut'] as const;
export type Actor = (typeof ACTORS)[number];

export const HOUSEHOLD_ID = 'home';
const SHARED = { isPrivate: false, householdId: HOUSEHOLD_ID };

function buildUser(ownerId: string, householdId: string | null) {
  return { ...buildProfile({ ownerId, householdId }), revision: 1 };
}

function buildMember(userId: string, role: string) {
  return { userId, displayName: userId, role, joinedAt: 1, sharedRevision: 1, pet: null };
}

const OWNED_DOCUMENTS = {
  'users/owner/pets/pet': buildPet(),
  'users/owner/pets/fused': buildPet({ formId: 'fusion-ab', stage: 4 }),
  'users/owner/categories/groceries': DEFAULT_CATEGORIES[0],
  'users/owner/entries/private': buildEntry(),
  'users/owner/entries/unshared': buildEntry({ isPrivate: false }),
  'users/owner/entries/shared': buildEntry(SHARED),
  'users/owner/replies/shared': { text: 'Hi', tone: 'neutral', createdAt: 1, months: ['2026-03'] },
  'users/owner/budgets/2026-03': buildBudget(),
  'users/owner/budgets/home_2026-03': buildBudget({ householdId: HOUSEHOLD_ID }),
  'users/owner/recurringRules/shared': buildRecurringRule(SHARED),
  'users/owner/importBatches/batch': {
    source: 'csv',
    fileName: 'march.csv',
    rowCount: 1,
    firstDate: '2026-03-01',
    lastDate: '2026-03-01',
    createdAt: 1,
  },
  'users/former/entries/history': buildEntry(SHARED),
};

/** Returns `data` with the `id`, `ownerId` and `revision` that belong at `path`. */
export function stampDocument(path: string, data: object) {
  const [, ownerId, , id] = path.split('/');
  return { ...data, id, ownerId, revision: 1 };
}

/** One valid document for every collection, by path. */
export const DOCUMENTS: Record<string, object> = {
  'users/owner': buildUser('owner', HOUSEHOLD_ID),
  'users/member': buildUser('member', HOUSEHOLD_ID),
  'users/former': buildUser('former', null),
  'users/stranger': buildUser('stranger', 'elsewhere'),
  ...Object.fromEntries(
    Object.entries(OWNED_DOCUMENTS).map(([path, data]) => [path, stampDocument(path, data)]),
  ),
  'users/owner/appliedMutations/mutation': { ownerId: 'owner' },
  'users/owner/quotas/tips': { ownerId: 'owner' },
  'households/home': { id: HOUSEHOLD_ID, name: 'Home', joinCode: 'ABC234' },
  'households/home/members/owner': buildMember('owner', 'owner'),
  'households/home/members/member': buildMember('member', 'member'),
  'households/home/members/former': buildMember('former', 'former'),
  'shareCodes/ABCD2345': { ownerId: 'owner' },
  'signInCodes/hash': { ownerId: 'owner' },
  'rateLimits/key': { ownerId: 'owner' },
  'purchases/purchase': { ownerId: 'owner' },
  'feedback/message': { ownerId: 'owner' },
};

/** Loads the rules into a project of this test file's own, and resets `DOCUMENTS` for each test. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const clients = new Map<Actor, Firestore>();

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    for (const actor of ACTORS) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      clients.set(actor, context.firestore() as unknown as Firestore);
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(DOCUMENTS)) batch.set(firestore.doc(path), data);
      await batch.commit();
    });
  });

  afterAll(() => environment.cleanup());

  const getClient = (actor: Actor) => clients.get(actor)!;
  return {
    getClient,
    /** Writes the document at `path` with `changes`. Resolves to whether the rules allowed it. */
    canWrite: (actor: Actor, path: string, changes: object = {}) =>
      isAllowed(setDoc(doc(getClient(actor), path), { ...DOCUMENTS[path], ...changes })),
  };
}

export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
