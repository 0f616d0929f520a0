import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import {
  ACTORS,
  DOCUMENTS,
  HOUSEHOLD_ID,
  isAllowed,
  setUpRules,
  stampDocument,
  type Actor,
} from './rules-fixture';

const { getClient, canWrite } = setUpRules();

const NOBODY: Actor[] = [];
const OWNER: Actor[] = ['owner'];
const HOUSEHOLD: Actor[] = ['owner', 'member'];

async function filterActors(isActorAllowed: (actor: Actor) => Promise<boolean>) {
  const results = await Promise.all(ACTORS.map(isActorAllowed));
  return ACTORS.filter((_, index) => results[index]);
}

function listAllowedActors(sendRequest: (firestore: Firestore) => Promise<unknown>) {
  return filterActors((actor) => isAllowed(sendRequest(getClient(actor))));
}

describe.each<[path: string, get: Actor[], list: Actor[], update: Actor[]]>([
  ['users/owner', OWNER, NOBODY, OWNER],
  ['users/owner/pets/pet', OWNER, OWNER, OWNER],
  ['users/owner/categories/groceries', OWNER, OWNER, OWNER],
  ['users/owner/entries/private', OWNER, OWNER, OWNER],
  ['users/owner/entries/unshared', OWNER, OWNER, OWNER],
  ['users/owner/entries/shared', HOUSEHOLD, OWNER, OWNER],
  ['users/former/entries/history', ['owner', 'member', 'former'], ['former'], ['former']],
  ['users/owner/replies/shared', OWNER, OWNER, OWNER],
  ['users/owner/budgets/2026-03', OWNER, OWNER, OWNER],
  ['users/owner/budgets/home_2026-03', HOUSEHOLD, OWNER, OWNER],
  ['users/owner/recurringRules/shared', OWNER, OWNER, OWNER],
  ['users/owner/importBatches/batch', OWNER, OWNER, OWNER],
  ['users/owner/appliedMutations/mutation', OWNER, NOBODY, NOBODY],
  ['users/owner/quotas/tips', NOBODY, NOBODY, NOBODY],
  ['households/home', HOUSEHOLD, NOBODY, NOBODY],
  ['households/home/members/owner', HOUSEHOLD, HOUSEHOLD, OWNER],
  ['households/home/members/former', HOUSEHOLD, HOUSEHOLD, ['former']],
  ['shareCodes/ABCD2345', NOBODY, NOBODY, NOBODY],
  ['signInCodes/hash', NOBODY, NOBODY, NOBODY],
  ['rateLimits/key', NOBODY, NOBODY, NOBODY],
  ['purchases/purchase', NOBODY, NOBODY, NOBODY],
  ['feedback/message', NOBODY, NOBODY, NOBODY],
])('%s', (path, expectedGetters, expectedListers, expectedUpdaters) => {
  it(`allows get to [${expectedGetters}]`, async () => {
    const actors = await listAllowedActors((firestore) => getDocFromServer(doc(firestore, path)));
    expect(actors).toEqual(expectedGetters);
  });

  it(`allows a list of its collection to [${expectedListers}]`, async () => {
    const actors = await listAllowedActors((firestore) =>
      getDocsFromServer(collection(firestore, doc(firestore, path).parent.path)),
    );
    expect(actors).toEqual(expectedListers);
  });

  it(`allows update to [${expectedUpdaters}]`, async () => {
    expect(await filterActors((actor) => canWrite(actor, path))).toEqual(expectedUpdaters);
  });

  it('allows delete to nobody', async () => {
    expect(await listAllowedActors((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

describe('create', () => {
  it.each<[string, Actor[]]>([
    ['users/owner/pets/pet', NOBODY],
    ['users/owner/categories/groceries', OWNER],
    ['users/owner/entries/shared', OWNER],
    ['users/owner/replies/shared', OWNER],
    ['users/owner/recurringRules/shared', OWNER],
    ['users/owner/importBatches/batch', OWNER],
    ['users/owner/quotas/tips', NOBODY],
  ])('beside %s is allowed to %j', async (path, expectedActors) => {
    const actors = await filterActors((actor) => {
      const newPath = `${path}-${actor}`;
      return canWrite(actor, newPath, stampDocument(newPath, DOCUMENTS[path]));
    });
    expect(actors).toEqual(expectedActors);
  });

  it('of a mutation record is allowed to its owner', async () => {
    const record = { ownerId: 'owner', appliedAt: serverTimestamp() };
    const actors = await filterActors((actor) =>
      canWrite(actor, `users/owner/appliedMutations/${actor}`, record),
    );
    expect(actors).toEqual(OWNER);
  });

  it.each(['households/new', 'households/home/members/stranger', 'users/new', 'feedback/new'])(
    'of %s is allowed to nobody',
    async (path) => {
      expect(await filterActors((actor) => canWrite(actor, path, { role: 'owner' }))).toEqual([]);
    },
  );
});

describe('a collection-group query', () => {
  const inHousehold = where('householdId', '==', HOUSEHOLD_ID);
  const notPrivate = where('isPrivate', '==', false);

  it.each<[string, string, QueryConstraint[], Actor[]]>([
    ['the household’s shared rows', 'entries', [inHousehold, notPrivate], HOUSEHOLD],
    ['the household’s rows, private ones included', 'entries', [inHousehold], NOBODY],
    ['every row that is not private', 'entries', [notPrivate], NOBODY],
    ['rows of no household', 'entries', [where('householdId', '==', null), notPrivate], NOBODY],
    ['the household’s rows', 'budgets', [inHousehold], HOUSEHOLD],
    ['rows of no household', 'budgets', [where('householdId', '==', null)], NOBODY],
    ['the household’s rows', 'recurringRules', [inHousehold, notPrivate], NOBODY],
    ['every row', 'replies', [], NOBODY],
    ['every row', 'categories', [], NOBODY],
    ['every row', 'members', [], NOBODY],
  ])('for %s in %s', async (_, collectionId, constraints, expectedActors) => {
    const actors = await listAllowedActors((firestore) =>
      getDocsFromServer(query(collectionGroup(firestore, collectionId), ...constraints)),
    );
    expect(actors).toEqual(expectedActors);
  });
});
