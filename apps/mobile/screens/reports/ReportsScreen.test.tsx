import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { ReportsScreen } from './ReportsScreen';

const ENTRIES = [
  { date: '2026-03-05', amountMinor: 6900 },
  { date: '2026-03-06', amountMinor: 2300, categoryId: 'dining' },
  { date: '2026-02-05', amountMinor: 10_000 },
  { date: '2026-02-25', amountMinor: 5000 },
  { date: '2025-03-05', amountMinor: 4600 },
  { date: '2024-12-05', amountMinor: 777 },
].map(buildEntry);

function renderReports(seed = {}) {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T12:00');
  const routes = { FilteredEntries: () => null };
  return renderScreen(<ReportsScreen />, { seed: { entries: ENTRIES, ...seed }, services, routes });
}

describe('ReportsScreen', () => {
  it('compares the month with the same days of the month before', async () => {
    await renderReports();

    expect(await screen.findByText('8% less than February 1–21')).toBeOnTheScreen();
  });

  it('marks a category without earlier spending as new', async () => {
    await renderReports();

    expect(await screen.findByRole('button', { name: 'Dining' })).toHaveTextContent(/New$/);
  });

  it('shows the touched category in the centre of the donut', async () => {
    await renderReports();

    const donut = await screen.findByRole('img', { name: /^Spending by category/ });
    fireEvent(donut, 'responderRelease', { nativeEvent: { locationX: 40, locationY: 40 } });

    expect(donut).toHaveTextContent('Dining$23.0025%');
  });

  it("opens a category's entries for the month", async () => {
    const { navigation } = await renderReports();

    await press(/^Dining/);

    expect(navigation.getCurrentRoute().params).toEqual({
      categoryId: 'dining',
      range: { start: '2026-03-01', end: '2026-03-31' },
      scope: 'mine',
    });
  });

  it('breaks down the touched month of the year', async () => {
    await renderReports();

    await press('Year');
    await press('February 2026: $150.00');

    expect(await screen.findByRole('button', { name: 'Groceries' })).toHaveTextContent(/\$150\.00/);
  });

  it('compares this month with the year before for a free user', async () => {
    await renderReports();

    await press('Compare');
    await press('Year before');

    expect(await screen.findByText('100% more than March 1–21, 2025')).toBeOnTheScreen();
  });

  it('shows a free user the Premium prompt instead of older months', async () => {
    await renderReports();

    await press('Year');
    await press('Earlier 12 months');

    expect(await screen.findByText('See your full history')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/December 2024/)).toBeNull();
  });

  it('shows older months to a Premium user', async () => {
    await renderReports({ profile: { isPremium: true, premiumUntil: Date.parse('2027-01-01') } });

    await press('Year');
    await press('Earlier 12 months');

    expect(await screen.findByLabelText('December 2024: $7.77')).toBeOnTheScreen();
  });

  it('asks for a missing rate and leaves that entry out of the total', async () => {
    await renderReports({ entries: [...ENTRIES, buildEntry({ currency: 'INR' })] });

    expect(await screen.findByText(/INR/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /\$92\.00 in all/ })).toBeOnTheScreen();
  });

  it('invites the first entry in an empty month', async () => {
    await renderReports({ entries: [] });

    expect(await screen.findByText('Nothing is logged for March yet.')).toBeOnTheScreen();
  });
});
