import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../support/build-documents';
import { readUserCollection, seedAccount } from '../support/emulators';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

const STATEMENT = [
  'Date,Description,Amount',
  '21/03/2026,CORNER MARKET 0412,-12.50',
  '20/03/2026,City Transit,-2.90',
  '31/02/2026,Bakery,-4.20',
  '19/03/2026,Noodle House,-23.80',
].join('\r\n');

describe('CSV import', () => {
  it('leaves the duplicate unchecked, lists the malformed row and imports the others', async () => {
    const existingEntry = buildEntry({
      date: '2026-03-21',
      amountMinor: 1250,
      note: 'Corner market',
    });
    const user = await seedAccount({ entries: [existingEntry] });
    const app = await renderApp({ user });
    app.services.documentPicker.setNextDocument('march-card.csv', STATEMENT);

    app.navigate('Import');
    await press(/^Choose a CSV file/);
    await screen.findByText(/^Spending: 3/);
    await press('Continue');

    expect(
      await screen.findByRole('checkbox', { name: /CORNER MARKET.*Already logged/ }),
    ).not.toBeChecked();
    expect(screen.getByText('Line 4')).toBeOnTheScreen();
    expect(screen.getByText('“31/02/2026” is not a date')).toBeOnTheScreen();

    await press('Import 2 entries');

    await screen.findByText('2 entries imported');
    await waitFor(async () =>
      expect(await readUserCollection(user.uid, 'entries')).toHaveLength(3),
    );
    expect(await readUserCollection(user.uid, 'entries')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          date: '2026-03-20',
          amountMinor: 290,
          categoryId: 'transport',
          isPrivate: true,
        }),
        expect.objectContaining({
          date: '2026-03-19',
          amountMinor: 2380,
          categoryId: 'dining',
          isPrivate: true,
        }),
      ]),
    );
    expect(await readUserCollection(user.uid, 'importBatches')).toMatchObject([
      { source: 'csv', rowCount: 2 },
    ]);
  });
});
