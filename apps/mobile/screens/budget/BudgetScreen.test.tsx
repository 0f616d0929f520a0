import { screen, waitFor } from '@testing-library/react-native';

import { JANUARY_BUDGET, renderBudget } from '../../../../test/support/budget-screen';
import { buildEntry, buildRecurringRule } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';

describe('BudgetScreen', () => {
  it('applies the limits of the latest earlier month', async () => {
    await renderBudget({ budgets: [JANUARY_BUDGET], entries: [buildEntry()] });

    expect(await screen.findByRole('button', { name: 'Groceries' })).toHaveTextContent(/\$390\.00/);
  });

  it('states the daily allowance after the bills to come', async () => {
    const rule = buildRecurringRule({ dayOfMonth: 28, lastGeneratedMonth: '2026-02' });
    await renderBudget({ budgets: [JANUARY_BUDGET], recurringRules: [rule] });

    expect(
      await screen.findByText(/After \$50 of bills to come, that leaves \$95 a day/),
    ).toBeOnTheScreen();
  });
});

describe('the limits editor', () => {
  it('saves this month and leaves the earlier one unchanged', async () => {
    const { session } = await renderBudget({ budgets: [JANUARY_BUDGET] });

    await press('Edit limits');
    await fill('Groceries', '450');
    await press('Save');

    expect(await screen.findByText('$0.00 of $450.00')).toBeOnTheScreen();
    expect(session.getState().budgets).toMatchObject([
      { month: '2026-01', categoryLimits: { groceries: 40_000 } },
      { month: '2026-03', overallLimitMinor: 100_000, categoryLimits: { groceries: 45_000 } },
    ]);
  });

  it('removes a limit whose field is emptied', async () => {
    const { session } = await renderBudget({
      budgets: [{ ...JANUARY_BUDGET, id: '2026-03', month: '2026-03' }],
    });

    await press('Edit limits');
    await fill('Groceries', '');
    await press('Save');

    await waitFor(() => expect(session.getState().budgets[0].categoryLimits).toEqual({}));
  });

  it('asks before typed limits are discarded', async () => {
    const { services } = await renderBudget();

    await press('Edit limits');
    await fill('Dining', '700');
    await press('Close');

    await waitFor(() =>
      expect(services.dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]),
    );
  });

  it('warns when the category limits exceed the overall limit', async () => {
    await renderBudget({ budgets: [JANUARY_BUDGET] });

    await press('Edit limits');
    await fill('Dining', '700');

    expect(
      await screen.findByText(/add up to \$100 more than the overall limit/),
    ).toBeOnTheScreen();
  });

  it('shows no form while the limits have no rate, since saving would drop them', async () => {
    await renderBudget({ budgets: [{ ...JANUARY_BUDGET, currency: 'EUR' }] });

    await press('Edit limits');

    await screen.findByRole('heading', { name: 'Limits' });
    expect(screen.queryByLabelText('Overall limit')).toBeNull();
  });
});
