import { inferMapping } from './infer-mapping';
import { recallMapping, rememberLayout } from './remembered-layouts';
import { readStatementTable } from './statement-table';

const HEADER = 'Date,Description,Amount';

function readTable(...lines) {
  return readStatementTable(Buffer.from(lines.join('\n')));
}

async function createLayouts() {
  const table = await readTable(HEADER, '01/02/2026,Lunch,3.00');
  const mapping = await inferMapping(table, 'USD');
  return rememberLayout([], table, { ...mapping, dateOrder: 'DMY', currency: 'CAD' });
}

describe('recallMapping', () => {
  it('returns the earlier choices for the same columns', async () => {
    const mapping = await recallMapping(
      await createLayouts(),
      await readTable(HEADER, '03/04/2026,Taxi,9.00'),
    );
    expect(mapping).toMatchObject({ dateOrder: 'DMY', currency: 'CAD' });
  });

  it('prefers a date order that the new file settles', async () => {
    const mapping = await recallMapping(
      await createLayouts(),
      await readTable(HEADER, '03/24/2026,Taxi,9.00'),
    );
    expect(mapping.dateOrder).toBe('MDY');
  });

  it('returns null for other columns', async () => {
    expect(
      await recallMapping(
        await createLayouts(),
        await readTable('Date,Payee,Amount', '03/04/2026,Taxi,9.00'),
      ),
    ).toBeNull();
  });
});
