import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import type { DocumentWrite } from '@tallypaw/domain/documents/collections';

import type { Remote } from '@/lib/services/remote';

import { buildPet, buildProfile } from './build-account';
import type { AccountSeed } from './seed-account';

const PAGE_SIZE = 500;

/** Serves the documents of `seed` from memory. It accepts no push, so changes stay in the outbox. */
export function createSeededRemote(seed: AccountSeed): Remote {
  const pet = buildPet(seed.pet);
  const profile = buildProfile({ activePetId: pet.id, ...seed.profile });
  const documents = {
    ...seed,
    pets: [pet, ...(seed.pets ?? [])],
    categories: [...DEFAULT_CATEGORIES, ...(seed.categories ?? [])],
  };

  return {
    getAccount: () => ({
      fetchProfile: async () => ({ profile, revision: 1 }),
      async fetchChanges(collection, _, handlePage) {
        const rows = documents[collection] ?? [];
        for (let offset = 0; offset < rows.length; offset += PAGE_SIZE) {
          const page = rows.slice(offset, offset + PAGE_SIZE);
          await handlePage(page.map((document) => ({ collection, document }) as DocumentWrite));
        }
      },
      pushMutation: () => Promise.reject(new Error('a seeded remote accepts no mutations')),
    }),
    getHousehold: () => {
      throw new Error('a seeded remote has no household');
    },
  };
}
