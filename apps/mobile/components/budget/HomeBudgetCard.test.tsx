import { screen } from '@testing-library/react-native';

import { buildBudget, buildEntry } from '../../../../test/support/build-documents';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { HomeBudgetCard } from './HomeBudgetCard';

async function renderCard(budgets) {
  const services = createTestServices();
  services.clock.setTime('2026-03-22T12:00');
  const entries = [buildEntry({ amountMinor: 40_000 }), buildEntry({ categoryId: 'fun' })];
  await renderScreen(<HomeBudgetCard />, { seed: { entries, budgets }, services });
  return screen.findByRole('button');
}

describe('HomeBudgetCard', () => {
  it("shows the month's spend without a budget", async () => {
    expect(await renderCard([])).toHaveTextContent(/Spent in March\$410\.00/);
  });

  it('shows what is left and the amount a day', async () => {
    const card = await renderCard([buildBudget({ overallLimitMinor: 100_000 })]);

    expect(card).toHaveTextContent(/Left in March\$590\.00.*\$59 a day/);
  });

  it('counts only the limited categories without an overall limit', async () => {
    const card = await renderCard([buildBudget({ categoryLimits: { groceries: 50_000 } })]);

    expect(card).toHaveTextContent(/\$400\.00 of \$500/);
  });
});
