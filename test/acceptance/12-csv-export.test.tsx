import { waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { buildEntry } from '../support/build-documents';
import { seedAccount } from '../support/emulators';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('CSV export', () => {
  it("opens the share sheet with a file whose rows are March's entries", async () => {
    const user = await seedAccount({
      entries: [
        buildEntry({ date: '2026-02-28', note: 'February' }),
        buildEntry({ date: '2026-03-01', note: 'Market, downtown', amountMinor: 1250 }),
        buildEntry({
          date: '2026-03-15',
          categoryId: 'shopping',
          amountMinor: 499,
          isRefund: true,
        }),
        buildEntry({ date: '2026-03-31', categoryId: 'dining', note: 'καφές', amountMinor: 420 }),
        buildEntry({ date: '2026-04-01', note: 'April' }),
      ],
    });
    const app = await renderApp({ user, time: '2026-04-10T12:00' });
    const { sharedFiles } = app.services.fileExporter;

    await press('Reports');
    await press('Previous month');
    await press('Export');
    await press('Export CSV');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(sharedFiles[0].fileName).toBe('tallypaw_2026-03-01_2026-03-31.csv');
    expect(
      parse(sharedFiles[0].content, { header: true, skipEmptyLines: true }).data,
    ).toMatchObject([
      {
        Date: '2026-03-01',
        Description: 'Market, downtown',
        Category: 'Groceries',
        Amount: '12.50',
      },
      { Date: '2026-03-15', Description: '', Category: 'Shopping', Amount: '-4.99' },
      { Date: '2026-03-31', Description: 'καφές', Category: 'Dining', Amount: '4.20' },
    ]);
  });
});
