import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { ExportScreen } from './ExportScreen';

async function renderExport(entryFields) {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T12:00');
  const seed = { entries: entryFields.map(buildEntry) };
  await renderScreen(<ExportScreen route={{ params: undefined }} />, { seed, services });
  return services.fileExporter;
}

describe('ExportScreen', () => {
  it('says that a range is empty', async () => {
    await renderExport([{ date: '2026-02-10' }]);

    expect(await screen.findByText(/no entries in this period/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  it('says that a range is reversed', async () => {
    await renderExport([{}]);

    await press(/^To/);
    await fill('To picker', '2026-01-15');

    expect(await screen.findByText('The end date is before the start date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  it('exports years that are older than the free reports', async () => {
    const { sharedFiles } = await renderExport([{ date: '2019-05-01' }, {}]);

    await press('Everything');
    await screen.findByText('2 entries');
    await press('Export CSV');

    await waitFor(() => expect(sharedFiles[0].content).toContain('2019-05-01'));
  });

  it('exports a PDF with the period in its heading', async () => {
    const { sharedFiles } = await renderExport([{}]);

    await press(/^PDF/);
    await press('Export PDF');

    await waitFor(() => expect(sharedFiles[0].content).toContain('March 1, 2026 – March 31, 2026'));
  });

  it('refuses a PDF while its total would omit a currency', async () => {
    await renderExport([{}, { currency: 'INR' }]);

    await press(/^PDF/);

    expect(await screen.findByText(/INR/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('reports a failed export', async () => {
    (await renderExport([{}])).failNextShare();

    await press('Export CSV');

    expect(await screen.findByText(/couldn’t be created/)).toBeOnTheScreen();
  });
});
