import { buildPet } from '../../../../dev/scripts/seed/build-account';
import { buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { DEFAULT_CATEGORIES } from '../documents/category';
import { chooseForm, getEssentialsShare } from './evolution';

describe('chooseForm', () => {
  it.each([
    ['logical', 0.79, 'a1'],
    ['logical', 0.8, 'b1'],
    ['kind', 0.6, 'b1'],
    ['kind', 0.59, 'c1'],
  ] as const)(
    'gives a %s pet with essentials share %d the form %s',
    (personality, share, formId) => {
      expect(chooseForm(buildPet({ personality }), 1, share, {}).formId).toBe(formId);
    },
  );

  it('prefers an uncollected form of the stage', () => {
    expect(chooseForm(buildPet(), 1, 0, { c1: 1, a1: 1 })).toEqual({
      formId: 'b1',
      reason: 'uncollected',
    });
  });

  it('returns to the preferred lineage when the whole stage is collected', () => {
    expect(chooseForm(buildPet(), 1, 0, { a1: 1, b1: 1, c1: 1 }).formId).toBe('c1');
  });

  it('keeps a custom pet in its lineage', () => {
    expect(chooseForm(buildPet({ isCustom: true, formId: 'a1' }), 2, 1, { a2: 1 }).formId).toBe(
      'a2',
    );
  });
});

describe('getEssentialsShare', () => {
  it('leaves out recurring entries', () => {
    const entries = [
      buildEntry({ amountMinor: 1000, categoryId: 'groceries' }),
      buildEntry({ amountMinor: 3000, categoryId: 'fun' }),
      buildEntry({ amountMinor: 90_000, categoryId: 'housing', recurringId: 'rent' }),
    ];
    expect(getEssentialsShare(entries, DEFAULT_CATEGORIES, USD_TARGET)).toBe(0.25);
  });

  it('is zero without spending', () => {
    expect(getEssentialsShare([], DEFAULT_CATEGORIES, USD_TARGET)).toBe(0);
  });
});
