import { buildPet, buildProfile } from '../../../../dev/scripts/seed/build-account';
import { buildEntry } from '../../../../test/support/build-documents';
import { setTimeZoneForTest } from '../../../../test/support/time-zone';
import { formatIsoDate, shiftDate } from '../calendar/dates';
import type { Pet } from '../documents/pet';
import type { Profile } from '../documents/profile';
import { getStreakDays } from '../pet/progress';
import type { DocumentReader } from './handler';
import { applyMutation } from './mutation';

function createAccount(profileFields: Partial<Profile> = {}, petFields: Partial<Pet> = {}) {
  const account = { profile: buildProfile(profileFields), pet: buildPet(petFields), apply };

  function apply(type: 'addEntries' | 'feedPet' | 'logNoSpendDay', day = '2026-03-21') {
    const reward = { petId: 'pet', day, timestamp: 5, essentialsShare: 0 };
    const reader = { profile: account.profile, getDocument: () => account.pet } as DocumentReader;
    const result = applyMutation({ type, reward, entries: [buildEntry()] }, reader);
    account.profile = { ...account.profile, ...result.profileChanges };
    const petWrite = result.writes.find(({ collection }) => collection === 'pets');
    account.pet = (petWrite?.document as Pet | undefined) ?? account.pet;
    return account;
  }
  return account;
}

function listDaysUntil(lastDay: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(lastDay, index + 1 - dayCount));
}

describe('logging an entry', () => {
  it('grants 30 XP and one food on a new day', () => {
    expect(createAccount().apply('addEntries')).toMatchObject({
      pet: { xp: 30 },
      profile: { food: 1 },
    });
  });

  it('grants 10 XP and no food on a logged day', () => {
    expect(createAccount({ loggedDays: ['2026-03-21'] }).apply('addEntries')).toMatchObject({
      pet: { xp: 10 },
      profile: { food: 0 },
    });
  });

  it('counts the 25-hour day at the end of daylight saving once', () => {
    setTimeZoneForTest('America/New_York');
    const account = createAccount({ loggedDays: listDaysUntil('2026-10-31', 5) });
    for (const time of ['2026-11-01T00:10:00-04:00', '2026-11-01T23:50:00-05:00']) {
      account.apply('addEntries', formatIsoDate(new Date(time)));
    }
    expect(getStreakDays(account.profile.loggedDays, '2026-11-01')).toBe(6);
    expect(account).toMatchObject({ pet: { xp: 40 }, profile: { food: 1 } });
  });

  it('keeps the streak without a second bonus after flying west', () => {
    setTimeZoneForTest('America/Los_Angeles');
    const loggedDays = listDaysUntil('2026-05-08', 10);
    const today = formatIsoDate(new Date('2026-05-08T01:30:00-04:00'));
    const account = createAccount({ loggedDays }).apply('addEntries', today);
    expect(getStreakDays(account.profile.loggedDays, today)).toBe(10);
    expect(account).toMatchObject({ pet: { xp: 10 }, profile: { loggedDays } });
  });

  it('closes a gap in the streak when an earlier day syncs late', () => {
    const account = createAccount({ loggedDays: ['2026-03-20', '2026-03-22'] }).apply('addEntries');
    expect(getStreakDays(account.profile.loggedDays, '2026-03-22')).toBe(3);
  });

  it('restarts the streak after a missed day', () => {
    const account = createAccount({ loggedDays: ['2026-03-18', '2026-03-19'] }).apply('addEntries');
    expect(getStreakDays(account.profile.loggedDays, '2026-03-21')).toBe(1);
  });
});

describe('a day without spending', () => {
  it('logs the day with its bonus and food', () => {
    expect(createAccount().apply('logNoSpendDay')).toMatchObject({
      pet: { xp: 20 },
      profile: { food: 1, loggedDays: ['2026-03-21'] },
    });
  });
});

describe('feeding', () => {
  it('turns one food into 5 XP', () => {
    expect(createAccount({ food: 2 }).apply('feedPet')).toMatchObject({
      pet: { xp: 5 },
      profile: { food: 1 },
    });
  });

  it('does nothing without food', () => {
    expect(createAccount().apply('feedPet').pet.xp).toBe(0);
  });
});

describe.each([
  [100, 0, 'c1'],
  [400, 1, 'c2'],
  [1000, 2, 'c3'],
  [2500, 3, 'c4'],
] as const)('the threshold of %i XP', (threshold, stage, formId) => {
  it(`evolves the pet and collects ${formId}`, () => {
    expect(createAccount({ food: 1 }, { xp: threshold - 5, stage }).apply('feedPet')).toMatchObject(
      {
        pet: { stage: stage + 1, formId },
        profile: { collectedForms: { [formId]: 5 } },
      },
    );
  });

  it('is not crossed one XP earlier', () => {
    const account = createAccount({ food: 1 }, { xp: threshold - 6, stage }).apply('feedPet');
    expect(account.pet.stage).toBe(stage);
  });
});

it('keeps a fused pet’s form as it gains XP', () => {
  const account = createAccount({}, { formId: 'fusion-ab', stage: 4, xp: 2500 });
  expect(account.apply('addEntries').pet.formId).toBe('fusion-ab');
});
