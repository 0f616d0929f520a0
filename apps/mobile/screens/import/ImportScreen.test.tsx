import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { ImportScreen } from './ImportScreen';

const HEADER = 'Date,Description,Amount';
const LINES = [
  HEADER,
  '2026-03-14,City Transit 12,-2.90',
  '2026-03-15,Noodle House,-23.80',
  '2026-03-16,CITY TRANSIT 40,-3.10',
];
const AMBIGUOUS_LINES = [HEADER, '01/02/2026,Bakery,-4.20'];

async function renderImport(entries = []) {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T12:00:00');
  const view = await renderScreen(<ImportScreen />, { services, seed: { entries } });

  async function pickFile(lines) {
    services.documentPicker.setNextDocument('march.csv', lines.join('\n'));
    await press(/^Choose a CSV file/);
  }

  async function openPreview(lines = LINES) {
    await pickFile(lines);
    await continueToPreview();
  }

  async function photographPage(rows, periodEnd = null) {
    services.camera.getPhoto = async () => ({ base64: 'AAAA' });
    services.functions.call.mockResolvedValueOnce({ status: 'read', rows, periodEnd });
    await press('Take photo');
    await screen.findByText('Statement pages');
  }

  async function undoImport() {
    services.dialogs.answerNextWith('Undo import');
    await press('Undo import');
    await screen.findByText('Bring in a statement');
  }

  return { ...view, undoImport, pickFile, openPreview, photographPage };
}

async function continueToPreview() {
  await screen.findByText(/^Spending:/);
  await press('Continue');
  await screen.findByText('Import preview');
}

async function importSelection() {
  await press(/^Import \d+ entr/);
  await screen.findByText(/entr(y|ies) imported/);
}

describe('choosing a file', () => {
  it('names the cause when the file is a PDF', async () => {
    const { pickFile } = await renderImport();
    await pickFile(['%PDF-1.7']);
    expect(await screen.findByText(/It’s a PDF/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it, and deletes its cached copy', async () => {
    const { services } = await renderImport();
    const document = { name: 'all.csv', byteCount: 6e6, readBytes: jest.fn(), discard: jest.fn() };
    services.documentPicker.pickDocument = async () => document;
    await press(/^Choose a CSV file/);
    await screen.findByText(/larger than 5 MB/);
    expect([document.readBytes.mock.calls.length, document.discard.mock.calls.length]).toEqual([
      0, 1,
    ]);
  });
});

describe('mapping', () => {
  it('does not continue before an ambiguous date order is answered', async () => {
    const { pickFile } = await renderImport();
    await pickFile(AMBIGUOUS_LINES);
    await press('Continue');
    expect(await screen.findByText(/^Answer the question/)).toBeOnTheScreen();
  });

  it('remembers the answer for the next file with the same layout', async () => {
    const { pickFile, undoImport } = await renderImport();
    await pickFile(AMBIGUOUS_LINES);
    await press(/^February 1, 2026/);
    await continueToPreview();
    await importSelection();
    await undoImport();

    await pickFile([HEADER, '02/03/2026,Taxi,-9.00']);

    expect(await screen.findByText('March 2, 2026')).toBeOnTheScreen();
  });

  it('updates the sample rows when another column is chosen', async () => {
    const { pickFile } = await renderImport();
    await pickFile([`${HEADER},Fee`, '2026-03-14,Taxi,-9.00,0.35']);
    await press('Amount');
    await press(/^Fee/);
    expect(await screen.findByText('$0.35')).toBeOnTheScreen();
  });

  it('asks for the rate of a foreign currency and saves it with the entries', async () => {
    const { pickFile, session } = await renderImport();
    await pickFile([HEADER, '2026-03-14,Bakery,-€4.20']);
    await screen.findByText(/^Spending:/);
    await press('Continue');
    await screen.findByText(/^Enter the exchange rate/);

    await fill(/EUR.*USD|USD.*EUR/, '1.1');
    await continueToPreview();
    await importSelection();

    expect(await session.loadEntries()).toMatchObject([{ currency: 'EUR', rateToDefault: '1.1' }]);
  });
});

describe('preview', () => {
  it('shows the quick entry that a row possibly duplicates', async () => {
    const { openPreview } = await renderImport([
      buildEntry({ date: '2026-03-13', amountMinor: 2380, categoryId: 'dining' }),
    ]);
    await openPreview();
    expect(
      await screen.findByRole('checkbox', {
        name: /Possible duplicate, You logged “Dining” on Mar 13/,
      }),
    ).not.toBeChecked();
  });

  it('leaves duplicates and money in out of "Select all"', async () => {
    const { openPreview } = await renderImport([
      buildEntry({ date: '2026-03-13', amountMinor: 2380 }),
    ]);
    await openPreview([...LINES, '2026-03-17,Salary,900.00']);
    await press('Select none');
    await press('Select all');
    expect(await screen.findByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen();
  });

  it.each([
    ['a whole merchant', true, ['fun', 'dining', 'fun']],
    ['one row', false, ['transport', 'dining', 'fun']],
  ])('changes the category of %s', async (_, isWholeMerchant, expectedCategoryIds) => {
    const { openPreview, session } = await renderImport();
    await openPreview();
    await press('Change category of City Transit 12');
    fireEvent(await screen.findByRole('switch'), 'valueChange', isWholeMerchant);
    await press('Fun');
    await importSelection();
    expect((await session.loadEntries()).map(({ categoryId }) => categoryId)).toEqual(
      expectedCategoryIds,
    );
  });
});

describe('saving', () => {
  it('saves once on a double tap', async () => {
    const { openPreview, session } = await renderImport();
    await openPreview();
    const button = screen.getByRole('button', { name: 'Import 3 entries' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('3 entries imported');
    expect(session.getState().importBatches).toHaveLength(1);
  });

  it('saves each row once when storage fails midway and the user tries again', async () => {
    const { openPreview, services, session } = await renderImport();
    await openPreview([
      HEADER,
      ...Array.from({ length: 250 }, (_, index) => `2026-03-14,Shop,-${index + 1}.00`),
    ]);
    services.storage.remainingWriteCount = 2;
    await press('Import 250 entries');
    await screen.findByText(/^The import stopped/);

    services.storage.remainingWriteCount = Infinity;
    await press('Import 50 entries');
    await screen.findByText('50 entries imported');

    expect(await session.loadEntries()).toHaveLength(250);
  });

  it('undoes the whole batch and nothing else', async () => {
    const manualEntry = buildEntry({ date: '2026-03-01' });
    const { openPreview, undoImport, session } = await renderImport([manualEntry]);
    await openPreview();
    await importSelection();
    await undoImport();
    expect(await session.loadEntries()).toEqual([manualEntry]);
  });
});

describe('photos', () => {
  const DECEMBER_ROWS = [{ dateText: 'Dec 28', description: 'Bakery', amountText: '4.20' }];
  const JANUARY_ROWS = [{ dateText: 'Jan 3', description: 'Taxi', amountText: '9.00' }];

  it('dates every page from the period that one of them prints, across New Year', async () => {
    const { photographPage, session } = await renderImport();
    await press(/^Photograph a statement/);
    await photographPage(DECEMBER_ROWS, '2025-01-05');
    await press('Add a page');
    await photographPage(JANUARY_ROWS);
    await press('Continue');
    await continueToPreview();
    await importSelection();
    expect((await session.loadEntries()).map(({ date }) => date)).toEqual([
      '2025-01-03',
      '2024-12-28',
    ]);
  });

  it('does not add the same page twice', async () => {
    const { photographPage } = await renderImport();
    await press(/^Photograph a statement/);
    await photographPage(DECEMBER_ROWS);
    await press('Add a page');
    await photographPage(DECEMBER_ROWS);
    expect(screen.getAllByText(/^Page \d/)).toHaveLength(1);
  });
});
