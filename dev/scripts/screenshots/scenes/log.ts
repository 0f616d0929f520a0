import { formatIsoDate, getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { Budget } from '@tallypaw/domain/documents/budget';
import { type Category, DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import { generatePetReplyContract } from '@tallypaw/domain/pet/pet-contracts';

import { buildEntry } from '../../../../test/support/build-documents';
import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const KEY_NAMES: Record<string, string> = {
  '.': 'Decimal point',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Times',
  '/': 'Divided by',
};

const today = formatIsoDate(new Date());
const currentMonth = getMonthOf(today);

const diningBudget: Budget = {
  id: currentMonth,
  month: currentMonth,
  householdId: null,
  currency: 'USD',
  overallLimitMinor: null,
  categoryLimits: { dining: 10_000 },
  categoryLabels: [],
  source: 'manual',
};

const customCategories: Category[] = Array.from({ length: 28 }, (_, index) => ({
  id: `custom-${index}`,
  name: index === 0 ? 'Weekend trips with the children' : `Project ${index}`,
  icon: ['coffee', 'gift', 'car', 'music', 'paw'][index % 5] ?? 'tag',
  color: DEFAULT_CATEGORIES[index % DEFAULT_CATEGORIES.length]?.color ?? '#8A8A93',
  isEssential: false,
  sortOrder: DEFAULT_CATEGORIES.length + index,
  isArchived: false,
}));

async function openLog(app: AppDriver, mode: string, keys = ''): Promise<void> {
  await app.press('Log');
  await app.press(mode);
  for (const key of keys) await app.press(KEY_NAMES[key] ?? key);
}

async function saveEntry(app: AppDriver, keys: string, categoryName: string): Promise<void> {
  await openLog(app, 'Simple', keys);
  await app.press(categoryName);
  await app.waitForText('Log another');
}

async function saveOffline(app: AppDriver, keys: string, categoryName: string): Promise<void> {
  await app.waitForText('Today');
  await app.setOffline();
  await saveEntry(app, keys, categoryName);
}

export const scenes: Scene[] = [
  { name: 'home-history' },
  { name: 'home-recent', prepare: (app) => app.scrollToText('Recent') },
  {
    name: 'home-two-entries',
    seed: {
      recurringRules: [],
      entries: [
        buildEntry({
          date: `${currentMonth}-01`,
          note: 'Rent',
          categoryId: 'housing',
          amountMinor: 95_000,
          isPrivate: false,
        }),
        buildEntry({
          date: today,
          note: 'Flat white',
          categoryId: 'dining',
          amountMinor: 480,
          isPrivate: false,
        }),
      ],
    },
  },
  { name: 'home-empty', login: 'fresh' },
  {
    name: 'home-offline',
    login: 'fresh',
    isWriting: true,
    prepare: async (app) => {
      await saveOffline(app, '12.5', 'Groceries');
      await app.press('Done');
    },
  },
  { name: 'log-empty', login: 'fresh', prepare: (app) => openLog(app, 'Simple') },
  { name: 'log-simple', login: 'fresh', prepare: (app) => openLog(app, 'Simple', '12.50') },
  {
    name: 'log-too-large',
    login: 'fresh',
    prepare: (app) => openLog(app, 'Simple', '9876543210.99'),
  },
  {
    name: 'log-many-categories',
    login: 'fresh',
    seed: { categories: customCategories, profile: { lastUsedRates: { EUR_USD: '1.08' } } },
    prepare: (app) => openLog(app, 'Simple', '48'),
  },
  {
    name: 'log-currency',
    login: 'fresh',
    seed: { profile: { lastUsedRates: { JPY_USD: '0.00625' } } },
    prepare: async (app) => {
      await openLog(app, 'Simple', '1500');
      await app.press('Currency: USD');
      await app.press('Currency USD');
      await app.press(/^JPY/);
      await app.waitForText('Counts as');
    },
  },
  {
    name: 'log-household',
    login: 'household',
    prepare: (app) => openLog(app, 'Calculator', '18*2'),
  },
  {
    name: 'log-detailed-household',
    login: 'household',
    prepare: (app) => openLog(app, 'Detailed'),
  },
  {
    name: 'log-undone',
    login: 'fresh',
    isWriting: true,
    prepare: async (app) => {
      await saveEntry(app, '12.5', 'Groceries');
      await app.press('Undo');
      await app.waitForText('Entry deleted');
    },
  },
  {
    name: 'log-discard',
    login: 'fresh',
    prepare: async (app) => {
      await openLog(app, 'Simple', '5');
      await app.press('Close');
    },
  },
  {
    name: 'log-calculator',
    login: 'fresh',
    prepare: (app) => openLog(app, 'Calculator', '84.6/3+4.5'),
  },
  {
    name: 'log-calculator-error',
    login: 'fresh',
    prepare: (app) => openLog(app, 'Calculator', '1/0'),
  },
  {
    name: 'log-detailed',
    login: 'fresh',
    prepare: async (app) => {
      await openLog(app, 'Detailed');
      await app.fill('Amount', '23.80');
      await app.fill('Note', 'Corner supermarket');
      await app.press('Add an item');
      await app.fill('Item 1 name', 'Bandages');
      await app.fill('Item 1 amount', '21.40');
    },
  },
  {
    name: 'log-detailed-errors',
    login: 'fresh',
    prepare: async (app) => {
      await openLog(app, 'Detailed');
      await app.press('Currency USD');
      await app.press(/^EUR/);
      await app.press('Save');
    },
  },
  {
    name: 'log-category-picker',
    login: 'fresh',
    prepare: async (app) => {
      await openLog(app, 'Detailed');
      await app.press('Category Choose');
    },
  },
  { name: 'saved-reply', isWriting: true, prepare: (app) => saveOffline(app, '12.5', 'Groceries') },
  {
    name: 'saved-waiting',
    isWriting: true,
    prepare: async (app) => {
      await app.stallCalls(generatePetReplyContract);
      await saveEntry(app, '12.5', 'Groceries');
    },
  },
  {
    name: 'saved-concern',
    login: 'fresh',
    seed: { budgets: [diningBudget], pet: { formId: 'c2', stage: 2, xp: 500 } },
    prepare: (app) => saveOffline(app, '105', 'Dining'),
  },
  {
    name: 'edit-entry',
    login: 'fresh',
    isWriting: true,
    prepare: async (app) => {
      await saveEntry(app, '12.5', 'Groceries');
      await app.press('Edit');
    },
  },
];
