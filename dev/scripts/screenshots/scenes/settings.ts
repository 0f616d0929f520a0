import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const FIVE_DAYS_MS = 5 * 24 * 3_600_000;
/** Time for the sortable list to lift, move or drop a row. */
const DRAG_SETTLE_MS = 500;

async function openSettings(app: AppDriver, ...pressedNames: (string | RegExp)[]): Promise<void> {
  for (const name of ['Settings', ...pressedNames]) await app.press(name);
}

async function logGroceries(app: AppDriver): Promise<void> {
  for (const name of ['Log', '8', 'Groceries', 'Done']) await app.press(name);
}

export const scenes: Scene[] = [
  { name: 'settings-overview', prepare: (app) => openSettings(app) },
  { name: 'settings-appearance', prepare: (app) => openSettings(app, /^Appearance/) },
  { name: 'categories-list', prepare: (app) => app.navigate('Categories') },
  {
    name: 'categories-reordered',
    login: 'fresh',
    isWriting: true,
    prepare: async (app) => {
      const { page } = app;
      await app.navigate('Categories');
      await page.getByTestId('drag-handle-housing').hover();
      await page.mouse.down();
      await page.waitForTimeout(DRAG_SETTLE_MS);
      const target = await page.getByTestId('drag-handle-groceries').boundingBox();
      await page.mouse.move(target?.x ?? 0, target?.y ?? 0, { steps: 20 });
      await page.waitForTimeout(DRAG_SETTLE_MS);
      await page.mouse.up();
      await page.waitForTimeout(DRAG_SETTLE_MS);
      // Opening the screen again shows the stored order rather than the dragged one.
      await app.press('Back');
      await app.navigate('Categories');
    },
  },
  {
    name: 'categories-archived',
    login: 'fresh',
    isWriting: true,
    prepare: async (app) => {
      await openSettings(app, /^Categories/, /^Travel/, 'Archive category');
      await app.scrollToText('Restore');
    },
  },
  {
    name: 'category-editor-saved',
    prepare: (app) => app.navigate('CategoryEditor', { categoryId: 'groceries' }),
  },
  {
    name: 'category-editor-error',
    prepare: async (app) => {
      await app.navigate('CategoryEditor', {});
      await app.fill('Name', 'dining');
      await app.press('Save');
    },
  },
  {
    name: 'currencies-rates',
    login: 'fresh',
    seed: {
      profile: {
        lastUsedRates: { EUR_USD: '1.08', JPY_USD: '0.00666666666667' },
        conversionRates: { GBP_USD: '1.27' },
      },
    },
    prepare: (app) => app.navigate('Currencies'),
  },
  {
    name: 'currencies-choose',
    prepare: (app) => app.navigate('ChooseCurrency', { purpose: 'default' }),
  },
  {
    name: 'currencies-change-default',
    prepare: async (app) => {
      await app.navigate('ChooseCurrency', { purpose: 'default' });
      await app.press(/^GBP/);
      await app.fill(/GBP/, '0.79');
    },
  },
  { name: 'sync-up-to-date', prepare: (app) => app.navigate('SyncIssues') },
  {
    name: 'sync-indicator',
    isWriting: true,
    prepare: async (app) => {
      await app.setOffline();
      await logGroceries(app);
      await app.press('Entries');
    },
  },
  {
    name: 'sync-refused',
    login: 'fresh',
    isWriting: true,
    prepare: async (app) => {
      // The server refuses an entry from a phone whose clock is days ahead.
      await app.page.evaluate((offsetMs) => {
        window.preview.services.clock.now = () => new Date(Date.now() + offsetMs);
      }, FIVE_DAYS_MS);
      await logGroceries(app);
      await app.press('Sync needs your attention');
      await app.waitForText('Not accepted');
    },
  },
];
