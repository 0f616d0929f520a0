import { formatIsoDate, getMonthOf, getMonthRange } from '@tallypaw/domain/calendar/dates';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const today = formatIsoDate(new Date());

async function openEntries(app: AppDriver, ...pressedNames: (string | RegExp)[]): Promise<void> {
  for (const name of ['Entries', ...pressedNames]) await app.press(name);
}

async function searchEntries(app: AppDriver, query: string, expectedText: string): Promise<void> {
  await openEntries(app);
  await app.page.getByRole('searchbox').fill(query);
  await app.waitForText(expectedText);
}

export const scenes: Scene[] = [
  {
    name: 'entries-list',
    prepare: async (app) => {
      await openEntries(app);
      await app.waitForText('Yesterday');
    },
  },
  { name: 'entries-empty', login: 'fresh', prepare: (app) => openEntries(app) },
  { name: 'entries-menu', prepare: (app) => openEntries(app, 'More') },
  {
    name: 'entries-calendar',
    prepare: (app) => openEntries(app, 'Show calendar', 'Previous month'),
  },
  { name: 'entries-search', prepare: (app) => searchEntries(app, 'cafe', 'Total of these') },
  { name: 'entries-no-results', prepare: (app) => searchEntries(app, 'zebra', 'Nothing found') },
  {
    name: 'entries-filters',
    prepare: (app) => openEntries(app, 'Filters', 'Last month', 'Dining'),
  },
  {
    name: 'entries-filtered',
    prepare: (app) => openEntries(app, 'Filters', 'Last month', 'Dining', 'Fun', 'Show entries'),
  },
  {
    name: 'entries-household',
    login: 'household',
    prepare: async (app) => {
      await openEntries(app, 'Household');
      await app.waitForText('Who paid');
    },
  },
  {
    name: 'entries-missing-rate',
    seed: { profile: { defaultCurrency: 'GBP' } },
    prepare: (app) => openEntries(app),
  },
  {
    name: 'entries-of-category',
    prepare: (app) =>
      app.navigate('FilteredEntries', {
        categoryId: 'groceries',
        range: getMonthRange(getMonthOf(today)),
        scope: 'mine',
      }),
  },
  {
    name: 'entry-detail-reply',
    prepare: (app) => app.navigate('EntryDetail', { entryId: 'coffee' }),
  },
  {
    name: 'entry-detail-items',
    prepare: async (app) => {
      await searchEntries(app, 'bandages', 'Total of these');
      await app.press(/^Corner market/);
    },
  },
  {
    name: 'entry-detail-partner',
    login: 'household',
    prepare: (app) => openEntries(app, 'Household', /· Alex/),
  },
  {
    name: 'entry-detail-deleted',
    isWriting: true,
    prepare: async (app) => {
      await openEntries(app);
      await app.navigate('EntryDetail', { entryId: 'coffee' });
      await app.press('Delete entry');
      await app.waitForText('Entry deleted');
    },
  },
  { name: 'recurring-list', prepare: (app) => app.navigate('Recurring') },
  { name: 'recurring-empty', login: 'fresh', prepare: (app) => app.navigate('Recurring') },
  {
    name: 'recurring-editor-saved',
    login: 'household',
    prepare: (app) => app.navigate('RecurringEditor', { ruleId: 'rent' }),
  },
  {
    name: 'recurring-editor-errors',
    prepare: async (app) => {
      await app.navigate('RecurringEditor', {});
      for (const name of [/^Last month/, 'Previous year', /^March/, 'Save']) await app.press(name);
    },
  },
  {
    name: 'recurring-editor-day',
    prepare: async (app) => {
      await app.navigate('RecurringEditor', {});
      await app.press(/^Day of the month/);
    },
  },
];
