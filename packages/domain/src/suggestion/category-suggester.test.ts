import { DEFAULT_CATEGORIES } from '../documents/category';
import { createCategorySuggester } from './category-suggester';

const categories = DEFAULT_CATEGORIES;
const pets = { id: 'pets-id', name: 'Pets & Vet', isArchived: false };

describe('keywords and brands', () => {
  const suggestCategory = createCategorySuggester({ categories });

  it.each([
    ['SQ *BLUE BOTTLE COFFEE Oakland CA', 'dining'],
    ['WAL-MART #2516', 'groceries'],
    ['AMZN Mktp US*2K4LM0', 'shopping'],
    ['TFL TRAVEL CH TFL.GOV.UK/CP', 'transport'],
    ['APPLE.COM/BILL 866-712-7753', 'subscriptions'],
    ['DOORDASH*THAI PALACE', 'dining'],
    ["McDonald's F1234", 'dining'],
  ])('reads the bank description %s', (text, expected) => {
    expect(suggestCategory(text)).toBe(expected);
  });

  it.each([
    ['ORG BANANAS 2LB', 'groceries'],
    ['Paper towels 6pk', 'groceries'],
    ['Ibuprofen 200mg', 'health'],
    ['AA batteries', 'shopping'],
    ['Caffè latte', 'dining'],
  ])('reads the receipt item %s', (text, expected) => {
    expect(suggestCategory(text)).toBe(expected);
  });

  it('matches a brand of the generated vocabulary', () => {
    expect(suggestCategory('PIGGLY WIGGLY 0042')).toBe('groceries');
  });

  it('prefers the longer term', () => {
    expect(suggestCategory('UBER EATS')).toBe('dining');
  });

  it('prefers a product to its merchant', () => {
    expect(suggestCategory('gas at Costco')).toBe('transport');
  });

  it('prefers the merchant to the food bought there', () => {
    expect(suggestCategory('pizza from Tesco')).toBe('groceries');
  });

  it('prefers food to a location that is no shop or restaurant', () => {
    expect(suggestCategory('coffee at the gym')).toBe('dining');
  });

  it('prefers a dish to a merchant’s name that modifies it', () => {
    expect(suggestCategory('gas station coffee')).toBe('dining');
  });

  it('takes the last word of a compound noun', () => {
    expect(suggestCategory('chicken sandwich')).toBe('dining');
  });

  it('returns null for an unknown merchant', () => {
    expect(suggestCategory('Okafor & Sons')).toBeNull();
  });
});

describe('category names', () => {
  it.each(['pet food bowl', 'vet'])('prefers a custom category to the keywords in %s', (text) => {
    const suggestCategory = createCategorySuggester({ categories: [...categories, pets] });
    expect(suggestCategory(text)).toBe('pets-id');
  });

  it('never suggests an archived category', () => {
    const suggestCategory = createCategorySuggester({
      categories: [{ id: 'dining', name: 'Dining', isArchived: true }],
      history: [{ text: 'lunch', categoryId: 'dining' }],
    });
    expect(suggestCategory('lunch')).toBeNull();
  });
});

describe('history', () => {
  const createSuggester = (...pairs) =>
    createCategorySuggester({
      categories,
      history: pairs.map(([text, categoryId]) => ({ text, categoryId })),
    });

  it('matches an unknown merchant from the history', () => {
    const suggestCategory = createSuggester(['Okafor & Sons', 'housing']);
    expect(suggestCategory('stuff from okafor and sons')).toBe('housing');
  });

  it('prefers a correction to the built-in brand', () => {
    expect(createSuggester(['Shell', 'groceries'])('SHELL 5744')).toBe('groceries');
  });

  it('prefers the history to the default key', () => {
    expect(createSuggester(['Water', 'groceries'])('water', 'utilities')).toBe('groceries');
  });

  it('prefers the newest correction', () => {
    expect(createSuggester(['Kiosk', 'fun'], ['Kiosk', 'dining'])('kiosk')).toBe('fun');
  });

  it('ignores the processor prefix, branch number and town', () => {
    const suggestCategory = createSuggester(['SQ *MOKA LOKA 0012 AUSTIN', 'fun']);
    expect(suggestCategory('MOKA LOKA 0457 DALLAS')).toBe('fun');
  });

  it('does not apply a correction to a longer built-in term', () => {
    expect(createSuggester(['Uber', 'travel'])('Uber Eats')).toBe('dining');
  });

  it('does not apply an accepted suggestion to other products', () => {
    expect(createSuggester(['Costco', 'groceries'])('gas at Costco')).toBe('transport');
  });
});
