import {
  canHatchPet,
  getFusionFormId,
  getFusionParentLineages,
  listCustomBaseForms,
} from './companions';

const GROWN_PET = { formId: 'c4', stage: 4, isCustom: false };
const YOUNG_PET = { formId: 'a2', stage: 2, isCustom: false };

describe('canHatchPet', () => {
  it('refuses before the first pet reaches stage 4', () => {
    expect(canHatchPet([YOUNG_PET])).toBe(false);
  });

  it('allows one once the pet reaches stage 4', () => {
    expect(canHatchPet([GROWN_PET])).toBe(true);
  });

  it('refuses a second egg for the same grown pet', () => {
    expect(canHatchPet([GROWN_PET, YOUNG_PET])).toBe(false);
  });

  it('does not count a fusion as a grown pet', () => {
    expect(canHatchPet([YOUNG_PET, { ...GROWN_PET, formId: 'fusion-ab' }])).toBe(false);
  });

  it('does not spend the egg on a custom pet', () => {
    expect(canHatchPet([GROWN_PET, { ...YOUNG_PET, isCustom: true }])).toBe(true);
  });
});

describe('listCustomBaseForms', () => {
  it('lists the stage-1 forms and the collected standard forms', () => {
    expect(listCustomBaseForms({ c3: 1, 'fusion-ab': 1 })).toEqual(['a1', 'b1', 'c1', 'c3']);
  });
});

describe('getFusionFormId', () => {
  it('puts the own lineage first', () => {
    expect(getFusionFormId('c1', 'a4')).toBe('fusion-ca');
  });

  it('takes the first lineage of a parent that is a fusion', () => {
    expect(getFusionFormId('fusion-bc', 'a1')).toBe('fusion-ba');
  });

  it('returns null for a hatchling', () => {
    expect(getFusionFormId('c1', 'hatchling')).toBeNull();
  });
});

describe('getFusionParentLineages', () => {
  it('returns the own lineage first', () => {
    expect(getFusionParentLineages('fusion-ca')).toEqual(['c', 'a']);
  });
});
