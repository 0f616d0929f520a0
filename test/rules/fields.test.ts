import { formatIsoDate, getMonthOf, shiftDate } from '@tallypaw/domain/calendar/dates';
import { createTombstone } from '@tallypaw/domain/documents/tombstone';
import { doc, setDoc } from 'firebase/firestore';

import { buildBudget, buildEntry } from '../support/build-documents';
import { HOUSEHOLD_ID, isAllowed, setUpRules, stampDocument } from './rules-fixture';

const { getClient, canWrite } = setUpRules();

const ENTRY = 'users/owner/entries/private';
const ITEM = { label: 'Milk', amountMinor: 1, categoryId: 'groceries' };
const MEMBER_PET = { name: 'Miso', formId: 'hatchling', palette: null };

function getDateFields(daysAhead: number) {
  const date = shiftDate(formatIsoDate(new Date()), daysAhead);
  return { date, months: [getMonthOf(date)] };
}

// prettier-ignore
const CASES: [path: string, allowed: object[], denied: object[]][] = [
  [
    ENTRY,
    [
      { amountMinor: 1 }, { amountMinor: 10_000_000_000 }, getDateFields(1),
      { items: Array(100).fill(ITEM) }, { isPrivate: false, householdId: HOUSEHOLD_ID },
      { rateToDefault: '0.0067' }, { paymentMethod: 'card' }, { note: '😀'.repeat(100) },
    ],
    [
      { amountMinor: 0 }, { amountMinor: -5 }, { amountMinor: 12.5 },
      { amountMinor: 10_000_000_001 }, getDateFields(3), { date: '2026-02-30', months: ['2026-02'] },
      { date: '21/03/2026' }, { months: ['2026-04'] }, { categoryId: '' }, { currency: 'usd' },
      { rateCurrency: 1 }, { rateToDefault: '0.0' }, { rateToDefault: 1 }, { isRefund: 'no' },
      { note: 'x'.repeat(201) }, { paymentMethod: '4111' }, { items: Array(101).fill(ITEM) },
      { receiptKey: '' }, { categoryLabels: null }, { mode: 'other' }, { recurringId: 'a/b' },
      { importBatchId: 7 }, { createdAt: -1 }, { isPrivate: null }, { cardNumber: '4111' },
      { ownerId: 'member' }, { id: 'other' }, { revision: '2' }, { isDeleted: true },
      { householdId: HOUSEHOLD_ID }, { isPrivate: false, householdId: 'elsewhere' },
    ],
  ],
  [
    'users/owner',
    [
      { defaultCurrency: 'EUR' }, { reminderTime: '20:30' }, { food: 3 }, { ageBand: '65plus' },
      { collectedForms: { hatchling: 1, c1: 2 } },
    ],
    [
      { isPremium: true }, { premiumUntil: 9e12 }, { householdId: 'elsewhere' }, { householdId: null },
      { ownerId: 'member' }, { collectedForms: { hatchling: 1, 'fusion-ab': 2 } }, { role: 'admin' },
      { defaultCurrency: 'euro' }, { reminderTime: '24:00' }, { food: -1 }, { ageBand: '99' },
      { householdType: 'x' }, { isAiEnabled: 1 }, { isLockEnabled: 1 }, { isSharedByDefault: 1 }, { activePetId: '' },
      { loggedDays: 'x' }, { latestReply: {} }, { lastUsedRates: [] }, { conversionRates: [] },
      { revision: null },
    ],
  ],
  [
    'users/owner/pets/pet',
    [{ name: 'Mochi', personality: 'strict' }, { xp: 100, stage: 1, formId: 'c1' }],
    [
      { formId: 'fusion-ab' }, { isCustom: true }, { palette: {} }, { shareCode: 'ZZZZ2345' },
      { name: '' }, { personality: 'rude' }, { stage: 5 }, { revealedStage: -1 }, { xp: -1 },
    ],
  ],
  ['users/owner/pets/fused', [{ xp: 3000 }], [{ formId: 'c4' }, { formId: 'fusion-cc' }]],
  [
    'users/owner/categories/groceries',
    [{ name: 'Food', isArchived: true }],
    [
      { name: '' }, { icon: '' }, { color: 'red' }, { isEssential: 1 }, { sortOrder: -1 },
      { isArchived: null }, { householdId: HOUSEHOLD_ID },
    ],
  ],
  [
    'users/owner/replies/shared',
    [{ tone: 'praise' }],
    [{ text: '' }, { tone: 'angry' }, { createdAt: null }, { months: [] }, { isPrivate: false }],
  ],
  [
    'users/owner/budgets/2026-03',
    [{ overallLimitMinor: 100, categoryLimits: { dining: 50 } }],
    [
      { overallLimitMinor: 0 }, { month: '2026-04' }, { currency: '' }, { categoryLimits: [] },
      { categoryLabels: {} }, { source: 'x' }, { householdId: HOUSEHOLD_ID }, { note: '' },
    ],
  ],
  [
    'users/owner/recurringRules/shared',
    [{ dayOfMonth: 31, endMonth: '2026-01', lastGeneratedMonth: '2026-01' }],
    [
      { dayOfMonth: 32 }, { startMonth: '2026-13' }, { endMonth: '2025-12' }, { amountMinor: 0 },
      { lastGeneratedMonth: '' }, { householdId: 'elsewhere' }, { date: '2026-01-01' },
    ],
  ],
  [
    'users/owner/importBatches/batch',
    [{ rowCount: 2000, source: 'photo' }],
    [
      { rowCount: 2001 }, { source: 'pdf' }, { fileName: null }, { firstDate: '' },
      { lastDate: '' }, { createdAt: null }, { rows: [] },
    ],
  ],
  ['users/owner/appliedMutations/new', [], [{ ownerId: 'owner', appliedAt: 1 }]],
  [
    'households/home/members/owner',
    [{ sharedRevision: 2 }, { pet: MEMBER_PET }],
    [
      { role: 'member' }, { joinedAt: 0 }, { displayName: 'x' }, { sharedRevision: '2' },
      { pet: { ...MEMBER_PET, formId: 'fusion-ab' } }, { pet: { ...MEMBER_PET, name: '' } },
    ],
  ],
];

describe.each(CASES)('the owner’s write of %s', (path, allowedChanges, deniedChanges) => {
  for (const [verb, isExpected, changeList] of [
    ['allows', true, allowedChanges],
    ['denies', false, deniedChanges],
  ] as const) {
    for (const changes of changeList) {
      it(`${verb} ${JSON.stringify(changes).slice(0, 70)}`, async () => {
        expect(await canWrite('owner', path, changes)).toBe(isExpected);
      });
    }
  }
});

describe('a tombstone', () => {
  it.each([
    [ENTRY, true],
    ['users/owner/replies/shared', true],
    ['users/owner/recurringRules/shared', true],
    ['users/owner/importBatches/batch', true],
    ['users/owner/pets/pet', false],
    ['users/owner/categories/groceries', false],
  ])('over %s is allowed: %s', async (path, isExpected) => {
    const write = setDoc(doc(getClient('owner'), path), stampDocument(path, createTombstone('')));
    expect(await isAllowed(write)).toBe(isExpected);
  });
});

describe('a forged write', () => {
  it.each(['former', 'stranger'] as const)(
    'by %s cannot share with the household',
    async (actor) => {
      const path = `users/${actor}/entries/forged`;
      const entry = buildEntry({ isPrivate: false, householdId: HOUSEHOLD_ID });
      expect(await canWrite(actor, path, stampDocument(path, entry))).toBe(false);
    },
  );

  it('by a member cannot set the household’s limits', async () => {
    const path = 'users/member/budgets/home_2026-03';
    const budget = buildBudget({ householdId: HOUSEHOLD_ID });
    expect(await canWrite('member', path, stampDocument(path, budget))).toBe(false);
  });

  it.each(['member', 'former'] as const)('by %s cannot take the owner’s role', async (actor) => {
    expect(await canWrite(actor, `households/home/members/${actor}`, { role: 'owner' })).toBe(
      false,
    );
  });
});
