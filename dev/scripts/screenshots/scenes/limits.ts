import { formatIsoDate, getMonthOf, shiftMonth } from '@tallypaw/domain/calendar/dates';
import type { Category } from '@tallypaw/domain/documents/category';

import {
  buildBudget,
  buildEntry,
  buildRecurringRule,
} from '../../../../test/support/build-documents';
import type { AccountSeed } from '../../seed/seed-account';
import type { Scene } from '../scene';

const today = formatIsoDate(new Date());
const month = getMonthOf(today);

const category: Category = {
  id: 'summer-house',
  name: 'Repairs and gardening at the summer home',
  icon: 'garden',
  color: '#14AFB5',
  isEssential: false,
  sortOrder: 12,
  isArchived: false,
};

const payment = {
  amountMinor: 9_999_999_999,
  categoryId: category.id,
  note: 'Final installment for the roof, the gutters and the chimney, paid to Okafor & Sons',
};

const LIMITS_SEED: AccountSeed = {
  pet: { name: 'Wolfgang Amadeus III' },
  categories: [category],
  entries: [
    buildEntry({ ...payment, id: 'roof', date: today }),
    buildEntry({ ...payment, date: today, currency: 'EUR', rateCurrency: 'USD', isRefund: true }),
    buildEntry({ ...payment, date: today, note: '' }),
    buildEntry({ ...payment, date: `${shiftMonth(month, -1)}-01` }),
  ],
  budgets: [
    buildBudget({
      month,
      overallLimitMinor: payment.amountMinor,
      categoryLimits: { [category.id]: payment.amountMinor },
    }),
  ],
  recurringRules: [buildRecurringRule({ ...payment, startMonth: shiftMonth(month, 1) })],
};

function createScene(screenName: string, prepare: Scene['prepare']): Scene {
  return { name: `${screenName}-limits`, login: 'fresh', seed: LIMITS_SEED, prepare };
}

function pressControls(...names: string[]): Scene['prepare'] {
  return async (app) => {
    for (const name of names) await app.press(name);
  };
}

/** The longest names and the largest amounts that the app accepts. */
export const scenes: Scene[] = [
  createScene('home', (app) => app.scrollToText('Recent')),
  createScene('entries', pressControls('Entries')),
  createScene('calendar', pressControls('Entries', 'Show calendar')),
  createScene('entry-detail', (app) => app.navigate('EntryDetail', { entryId: 'roof' })),
  createScene('recurring', (app) => app.navigate('Recurring')),
  createScene('reports-year', pressControls('Reports', 'Year')),
  createScene('reports-compare', pressControls('Reports', 'Compare')),
  createScene('budget-editor', pressControls('Budget', 'Edit limits')),
  createScene('chat', pressControls('Log', 'Chat')),
  createScene('settings', pressControls('Settings')),
];
