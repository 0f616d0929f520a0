import type { CategoryKey } from '@tallypaw/domain/documents/category';
import type { EntryItem } from '@tallypaw/domain/documents/entry';

/** A kind of purchase. All merchants are invented and all amounts are in US cents. */
export interface Habit {
  categoryId: CategoryKey;
  timesPerMonth: number;
  amountRange: [number, number];
  notes: string[];
}

// prettier-ignore
export const HABITS: Habit[] = [
  { categoryId: 'groceries', timesPerMonth: 5, amountRange: [3800, 8600], notes: ['Green Grocer', 'Harvest Foods'] },
  { categoryId: 'groceries', timesPerMonth: 6, amountRange: [600, 2200], notes: ['Corner market', 'Bakery', 'Farmers market'] },
  { categoryId: 'dining', timesPerMonth: 9, amountRange: [375, 650], notes: ['Coffee', 'Blue Door Cafe'] },
  { categoryId: 'dining', timesPerMonth: 6, amountRange: [1300, 4400], notes: ['Noodle House', 'Taco stand', 'Pizza night', 'Lunch with Alex'] },
  { categoryId: 'transport', timesPerMonth: 9, amountRange: [290, 290], notes: ['City Transit'] },
  { categoryId: 'transport', timesPerMonth: 2, amountRange: [1400, 4800], notes: ['Taxi home', 'Fuel'] },
  { categoryId: 'shopping', timesPerMonth: 3, amountRange: [1200, 6900], notes: ['Book Barn', 'Hardware store', 'Running socks', 'Birthday gift'] },
  { categoryId: 'fun', timesPerMonth: 3, amountRange: [1200, 4200], notes: ['Cinema 8', 'Climbing gym', 'Concert', 'Board game night'] },
  { categoryId: 'health', timesPerMonth: 1.2, amountRange: [700, 3800], notes: ['Pharmacy', 'Vitamins'] },
  { categoryId: 'education', timesPerMonth: 0.3, amountRange: [1900, 4900], notes: ['Spanish class'] },
  { categoryId: 'other', timesPerMonth: 0.6, amountRange: [500, 2800], notes: ['Haircut', 'Post office'] },
];

// prettier-ignore
export const MONTHLY_PAYMENTS = [
  { id: 'rent', note: 'Rent', categoryId: 'housing', amountMinor: 95_000, dayOfMonth: 1 },
  { id: 'streaming', note: 'Streaming', categoryId: 'subscriptions', amountMinor: 1549, dayOfMonth: 6 },
  { id: 'internet', note: 'Internet', categoryId: 'utilities', amountMinor: 4500, dayOfMonth: 12 },
  { id: 'power', note: 'Northside Power', categoryId: 'utilities', amountMinor: 7415, dayOfMonth: 18 },
  { id: 'music', note: 'Music', categoryId: 'subscriptions', amountMinor: 1099, dayOfMonth: 31 },
];

/** A week in Lisbon and a weekend in Kyoto, in each currency's minor units. */
// prettier-ignore
export const FOREIGN_PURCHASES = [
  { daysAgo: 41, note: 'Guesthouse in Lisbon', categoryId: 'travel', amountMinor: 28_400, currency: 'EUR', rateToDefault: '1.09' },
  { daysAgo: 40, note: 'Tram tickets', categoryId: 'transport', amountMinor: 1360, currency: 'EUR', rateToDefault: '1.09' },
  { daysAgo: 39, note: 'Dinner by the river', categoryId: 'dining', amountMinor: 4650, currency: 'EUR', rateToDefault: '1.09' },
  { daysAgo: 4, note: 'Postcards and prints', categoryId: 'shopping', amountMinor: 1800, currency: 'EUR', rateToDefault: '1.09' },
  { daysAgo: 212, note: 'Inn in Kyoto', categoryId: 'travel', amountMinor: 52_000, currency: 'JPY', rateToDefault: '0.0067' },
  { daysAgo: 211, note: 'Ramen', categoryId: 'dining', amountMinor: 1500, currency: 'JPY', rateToDefault: '0.0067' },
];

export const RECEIPT_ITEMS: EntryItem[] = [
  { label: 'Sourdough loaf', amountMinor: 520, categoryId: 'groceries' },
  { label: 'Oat milk', amountMinor: 310, categoryId: 'groceries' },
  { label: 'Bandages', amountMinor: 340, categoryId: 'health' },
];

export const CATEGORY_LIMITS = {
  groceries: 45_000,
  dining: 24_000,
  transport: 12_000,
  housing: 95_000,
  utilities: 14_000,
  shopping: 15_000,
  fun: 10_000,
  subscriptions: 3000,
};
