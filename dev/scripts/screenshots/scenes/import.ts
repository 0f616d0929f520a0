import { formatIsoDate, shiftDate } from '@tallypaw/domain/calendar/dates';
import { readStatementPhotoContract } from '@tallypaw/domain/recognition/recognition-contracts';
import sharp from 'sharp';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const TODAY = formatIsoDate(new Date());
const HEADER = 'Transaction Date,Description,Amount';

const PURCHASES = [
  ['Corner market', '-12.50'],
  ['City Transit', '-2.90'],
  ['Noodle House', '-23.80'],
  ['Northside Electric', '-74.15'],
  ['CITY TRANSIT 0412', '-2.90'],
  ['Book Barn', '-18.99'],
  ['AMZN Mktp US*2K4 Amzn.com/bill WA 4111 1111 1111 1111', '-1241.06'],
  ['Cinema 8', '-32.00'],
  ['Refund Book Barn', '18.99'],
] as const;

const STATEMENT_LINES = [
  HEADER,
  ...PURCHASES.map(([name, amount], index) => `${shiftDate(TODAY, -index)},${name},${amount}`),
  '31/02/2027,Bakery,-4.20',
];

const LARGE_STATEMENT_LINES = [
  HEADER,
  ...Array.from(
    { length: 2000 },
    (_, index) => `${shiftDate(TODAY, -(index % 300))},Shop ${index},-${index + 1}.25`,
  ),
];

async function chooseFile(
  app: AppDriver,
  control: string | RegExp,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(control);
  const mimeType = name.endsWith('.jpg') ? 'image/jpeg' : 'text/csv';
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

async function openFile(
  app: AppDriver,
  lines: string[],
  name = 'card-statement.csv',
): Promise<void> {
  await app.navigate('Import');
  await chooseFile(app, /^Choose a CSV file/, name, Buffer.from(lines.join('\n')));
}

async function openPreview(app: AppDriver, lines = STATEMENT_LINES): Promise<void> {
  await openFile(app, lines);
  await app.waitForText(/^Spending:/);
  await app.press('Continue');
  await app.waitForText('Import preview');
}

async function importFile(app: AppDriver, lines = STATEMENT_LINES): Promise<void> {
  await openPreview(app, lines);
  await app.press(/^Import [\d,]+ entr/);
  await app.waitForText(/entr(y|ies) imported/);
}

/** Lets `writeCount` more writes through and leaves later ones pending. */
async function stallStorage(app: AppDriver, writeCount: number): Promise<void> {
  await app.page.evaluate((allowedCount) => {
    const { storage } = window.preview.services;
    const multiSet = storage.multiSet.bind(storage);
    let remainingCount = allowedCount;
    storage.multiSet = (pairs) => (remainingCount-- > 0 ? multiSet(pairs) : new Promise(() => {}));
  }, writeCount);
}

async function addPage(
  app: AppDriver,
  control: string | RegExp,
  dayOfMonth: number,
): Promise<void> {
  const rows = PURCHASES.map(([description, amountText], index) => ({
    dateText: `Dec ${dayOfMonth + index}`,
    description: description.slice(0, 20),
    amountText,
  }));
  await app.answerCalls(readStatementPhotoContract, { status: 'read', rows, periodEnd: null });
  const photo = sharp({ create: { width: 60, height: 80, channels: 3, background: 'white' } });
  await app.press(control);
  await chooseFile(app, 'Take photo', 'page.jpg', await photo.jpeg().toBuffer());
  await app.waitForText('Statement pages');
}

async function openPages(app: AppDriver): Promise<void> {
  await app.navigate('Import');
  await addPage(app, /^Photograph a statement/, 2);
  await addPage(app, 'Add a page', 14);
}

const importScenes: Scene[] = [
  { name: 'import-empty', prepare: (app) => app.navigate('Import') },
  {
    name: 'import-refused',
    prepare: async (app) => {
      await openFile(app, ['%PDF-1.7'], 'statement.pdf');
      await app.waitForText('It’s a PDF');
    },
  },
  {
    name: 'import-history',
    prepare: async (app) => {
      await importFile(app);
      await app.press('Done');
      await app.navigate('Import');
    },
  },
  {
    name: 'import-mapping',
    prepare: async (app) => {
      await openFile(app, STATEMENT_LINES);
      await app.waitForText(/^Spending:/);
    },
  },
  {
    name: 'import-mapping-question',
    prepare: async (app) => {
      await openFile(app, ['Date,Payee,Paid out,Paid in', '01/02/2026,Bakery,£4.20,']);
      await app.waitForText(/^Which date/);
    },
  },
  {
    name: 'import-mapping-missing-rate',
    prepare: async (app) => {
      await openFile(app, ['Datum;Empfänger;Betrag (CHF)', '14.12.2026;Bäckerei Müller;-4,20']);
      await app.waitForText(/^Spending:/);
      await app.press('Continue');
    },
  },
  { name: 'import-preview', prepare: (app) => openPreview(app) },
  { name: 'import-preview-household', login: 'household', prepare: (app) => openPreview(app) },
  {
    name: 'import-preview-duplicates',
    prepare: async (app) => {
      await importFile(app, STATEMENT_LINES.slice(0, 3));
      await app.press('Done');
      await app.press('Log');
      for (const key of ['2', '3', 'Decimal point', '8', 'Dining', 'Done']) await app.press(key);
      await openPreview(app);
    },
  },
  {
    name: 'import-preview-category',
    prepare: async (app) => {
      await openPreview(app);
      await app.press('Change category of City Transit');
    },
  },
  {
    name: 'import-progress',
    prepare: async (app) => {
      await openPreview(app, LARGE_STATEMENT_LINES);
      await app.setOffline();
      await stallStorage(app, 5);
      await app.press(/^Import [\d,]+ entr/);
      await app.waitForText('Importing…');
    },
  },
  {
    name: 'import-done-offline',
    prepare: async (app) => {
      await openPreview(app, LARGE_STATEMENT_LINES);
      await app.setOffline();
      await app.press(/^Import [\d,]+ entr/);
      await app.waitForText(/entries imported/);
    },
  },
  {
    name: 'import-preview-money-in',
    prepare: (app) =>
      openPreview(app, [HEADER, ...STATEMENT_LINES.slice(-3), 'Closing balance,,310.00']),
  },
  { name: 'import-done', prepare: (app) => importFile(app) },
  { name: 'import-pages', prepare: openPages },
  {
    name: 'import-pages-mapping',
    prepare: async (app) => {
      await openPages(app);
      await app.press('Continue');
      await app.waitForText(/^Spending:/);
    },
  },
];

// Continuing past the mapping step stores the layout, so every scene has an account of its own.
export const scenes = importScenes.map((scene): Scene => ({
  login: 'fresh',
  isWriting: true,
  ...scene,
}));
