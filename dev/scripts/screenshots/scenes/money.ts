import { buildBudgetContract } from '@tallypaw/domain/budget/budget-contracts';
import { formatIsoDate, getMonthOf, shiftDate, shiftMonth } from '@tallypaw/domain/calendar/dates';
import { DEFAULT_CATEGORIES, type Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { generateTipsContract } from '@tallypaw/domain/tips/tips-contracts';

import { buildBudget, buildEntry } from '../../../../test/support/build-documents';
import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const today = formatIsoDate(new Date());
const month = getMonthOf(today);

function createEntry(categoryId: string, amountMinor: number, fields: Partial<Entry> = {}): Entry {
  return buildEntry({ date: today, categoryId, amountMinor, ...fields });
}

const CUSTOM_CATEGORIES: Category[] = [...DEFAULT_CATEGORIES, ...DEFAULT_CATEGORIES]
  .slice(3, 21)
  .map((category, index) => ({
    ...category,
    id: `custom-${index}`,
    name: `${category.name} for the summer house`,
    sortOrder: DEFAULT_CATEGORIES.length + index,
  }));

const THIRTY_CATEGORIES = {
  categories: CUSTOM_CATEGORIES,
  entries: [...DEFAULT_CATEGORIES, ...CUSTOM_CATEGORIES].map(({ id }, index) =>
    createEntry(id, Math.round(90_000 / (index + 1) ** 1.5)),
  ),
};

const NET_REFUND = {
  entries: [
    createEntry('groceries', 8200),
    createEntry('dining', 3100),
    createEntry('shopping', 4900, { isRefund: true }),
    createEntry('travel', 4200, { isRefund: true, date: `${shiftMonth(month, -1)}-05` }),
    createEntry('fun', 9900, { date: `${shiftMonth(month, -2)}-05` }),
  ],
};

const LARGEST_AMOUNTS = {
  categories: CUSTOM_CATEGORIES,
  entries: [createEntry('custom-5', 9_999_999_999), createEntry('dining', 10_500)],
  budgets: [buildBudget({ month, categoryLimits: { 'custom-5': 5000, dining: 10_000 } })],
};

async function pressInOrder(app: AppDriver, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await app.press(name);
}

function createPressScene(
  name: string,
  controlNames: (string | RegExp)[],
  options: Omit<Scene, 'name'> = {},
): Scene {
  return {
    name,
    ...options,
    async prepare(app, user) {
      await pressInOrder(app, ...controlNames);
      await options.prepare?.(app, user);
    },
  };
}

async function submitIncome(app: AppDriver, incomeText: string): Promise<void> {
  await app.fill('Monthly income', incomeText);
  await app.press('Build my budget');
}

async function findTips(app: AppDriver): Promise<void> {
  await app.press('Find tips');
  await app.waitForText(/ways? to save$/);
}

function waitForMembers(app: AppDriver): Promise<void> {
  return app.waitForText('Who paid');
}

const MODEL_STEPS = ['Budget', 'Model budget', /^Age/, '25 to 34', /^Household/, 'Just me'];

export const scenes: Scene[] = [
  createPressScene('reports-month', ['Reports']),
  createPressScene('reports-month-touched', ['Reports'], {
    prepare: (app) =>
      app.page.getByRole('img', { name: /^Spending by/ }).click({ position: { x: 185, y: 100 } }),
  }),
  createPressScene('reports-year', ['Reports', 'Year']),
  createPressScene('reports-compare', ['Reports', 'Compare']),
  createPressScene('reports-compare-year', ['Reports', 'Compare', 'Year before']),
  createPressScene('reports-premium', ['Reports', 'Year', 'Earlier 12 months']),
  createPressScene('reports-empty', ['Reports'], { login: 'fresh' }),
  createPressScene('reports-year-empty', ['Reports', 'Year'], { login: 'fresh' }),
  createPressScene('reports-one-category', ['Reports'], {
    login: 'fresh',
    seed: { entries: [createEntry('groceries', 1250)] },
  }),
  createPressScene('reports-thirty-categories', ['Reports'], {
    login: 'fresh',
    seed: THIRTY_CATEGORIES,
  }),
  createPressScene('reports-net-refund', ['Reports'], { login: 'fresh', seed: NET_REFUND }),
  createPressScene('reports-year-net-refund', ['Reports', 'Year'], {
    login: 'fresh',
    seed: NET_REFUND,
  }),
  createPressScene('reports-largest-amounts', ['Reports'], {
    login: 'fresh',
    seed: LARGEST_AMOUNTS,
  }),
  createPressScene('reports-missing-rate', ['Reports'], {
    seed: { profile: { defaultCurrency: 'EUR' } },
  }),
  createPressScene('reports-household', ['Reports', 'Household'], {
    login: 'household',
    prepare: waitForMembers,
  }),

  createPressScene('budget-household', ['Budget', 'Household'], {
    login: 'household',
    prepare: waitForMembers,
  }),
  createPressScene('budget-month', ['Budget']),
  createPressScene('budget-past-month', ['Budget', 'Previous month']),
  createPressScene('budget-empty', ['Budget'], { login: 'fresh' }),
  createPressScene('budget-largest-amounts', ['Budget'], { login: 'fresh', seed: LARGEST_AMOUNTS }),
  createPressScene('budget-editor', ['Budget', 'Edit limits']),
  createPressScene('budget-build-form', ['Budget', 'AI build'], {
    prepare: (app) => app.fill('Monthly income', '2600'),
  }),
  createPressScene('budget-build-invalid', ['Budget', 'AI build'], {
    prepare: (app) => submitIncome(app, '500'),
  }),
  createPressScene('budget-build-offline', ['Budget', 'AI build'], {
    prepare: (app) => app.setOffline(),
  }),
  createPressScene('budget-build-error', ['Budget', 'AI build'], {
    async prepare(app) {
      await app.failCalls(buildBudgetContract);
      await submitIncome(app, '2600');
      await app.waitForText('That didn’t work');
    },
  }),
  createPressScene('budget-build-preview', ['Budget', 'AI build'], {
    async prepare(app) {
      await submitIncome(app, '2200');
      await app.waitForText('Your budget');
    },
  }),
  createPressScene('budget-model-form', ['Budget', 'Model budget']),
  createPressScene('budget-model-preview', [...MODEL_STEPS, 'Show the model'], {
    isWriting: true,
    prepare: (app) => app.waitForText('Use this budget'),
  }),
  createPressScene('budget-model-no-history', MODEL_STEPS, {
    login: 'fresh',
    isWriting: true,
    async prepare(app) {
      await app.fill('Monthly spending', '2000');
      await app.press('Show the model');
      await app.waitForText('Use this budget');
    },
  }),

  createPressScene('tips-first-visit', ['Reports', 'Savings tips']),
  createPressScene('tips-too-little-data', ['Reports', 'Savings tips'], { login: 'fresh' }),
  createPressScene('tips-list', ['Reports', 'Savings tips'], {
    seed: { budgets: [buildBudget({ month, categoryLimits: { dining: 4000 } })] },
    prepare: findTips,
  }),
  createPressScene('tips-offline', ['Reports', 'Savings tips'], {
    isWriting: true,
    async prepare(app) {
      await findTips(app);
      await app.setOffline();
    },
  }),
  createPressScene('tips-premium', ['Reports', 'Savings tips'], {
    isWriting: true,
    async prepare(app) {
      await findTips(app);
      await app.failCalls(generateTipsContract, 'premium-required');
      await app.press('Refresh');
      await app.waitForText('Get more tips');
    },
  }),

  createPressScene('export-form', ['Reports', 'Export']),
  createPressScene('export-empty', ['Reports', 'Export'], { login: 'fresh' }),
  {
    name: 'export-reversed',
    prepare: (app) =>
      app.navigate('Export', { range: { start: today, end: shiftDate(today, -3) } }),
  },
];
