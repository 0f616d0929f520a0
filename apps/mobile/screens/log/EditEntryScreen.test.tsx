import { act, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { renderLogRoutes } from '../../../../test/support/log-screen';

async function openEditor(overrides = {}) {
  const entry = buildEntry({ date: '2020-05-04', ...overrides });
  const rendered = await renderLogRoutes({ seed: { entries: [entry] } });
  await rendered.session.loadEntries();
  act(() => rendered.navigation.navigate('EditEntry', { entryId: entry.id }));
  return { ...rendered, entry };
}

async function saveChanges() {
  await press('Save');
  await screen.findByText('Entry updated');
}

describe('EditEntryScreen', () => {
  it('queues only the changed field', async () => {
    const { session } = await openEditor({ note: 'Market' });
    await fill('Note', 'Bakery');
    await saveChanges();

    expect(session.getState().outbox[0].mutation.changes).toEqual({
      note: 'Bakery',
      categoryLabels: [],
    });
  });

  it('keeps the rate and its target after the default currency has changed', async () => {
    const rate = { currency: 'JPY', rateCurrency: 'EUR', rateToDefault: '0.00613496932515' };
    const { session } = await openEditor(rate);
    await fill('Note', 'Ramen');
    await saveChanges();

    expect(await session.loadEntries()).toMatchObject([rate]);
  });

  it('asks before closing a changed form', async () => {
    const { services } = await openEditor();
    await fill('Note', 'Changed');
    await press('Close');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
  });

  it('closes an unchanged form without a question', async () => {
    const { navigation } = await openEditor();
    await press('Close');

    expect(navigation.getCurrentRoute().name).toBe('Tested');
  });

  it('reports a failed storage write and keeps the typed text', async () => {
    const { services } = await openEditor();
    await fill('Note', 'Changed');
    services.storage.remainingWriteCount = 0;
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Changed');
  });

  it('deletes the entry', async () => {
    const { session } = await openEditor();
    await press('Delete entry');
    await screen.findByText('Undo');

    expect(await session.loadEntries()).toEqual([]);
  });

  it('explains that an unknown entry has been deleted', async () => {
    const { navigation } = await renderLogRoutes();
    act(() => navigation.navigate('EditEntry', { entryId: 'unknown' }));

    expect(await screen.findByText('This entry has been deleted.')).toBeOnTheScreen();
  });
});
