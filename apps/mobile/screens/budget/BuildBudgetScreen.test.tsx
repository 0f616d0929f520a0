import { buildBudgetContract } from '@tallypaw/domain/budget/budget-contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { JANUARY_BUDGET, renderBudget } from '../../../../test/support/budget-screen';
import { buildRecurringRule } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';

const PROPOSAL = {
  basis: 'habits',
  distributableMinor: 60_000,
  limits: [
    {
      categoryId: 'housing',
      limitMinor: 90_000,
      fixedMinor: 90_000,
      baselineMinor: 0,
      reason: 'fixedOnly',
    },
    {
      categoryId: 'dining',
      limitMinor: 60_000,
      fixedMinor: 0,
      baselineMinor: 70_000,
      reason: 'trimmed',
    },
  ],
};

describe('AI build', () => {
  const RENT = buildRecurringRule({ amountMinor: 90_000, lastGeneratedMonth: '2026-03' });

  async function submitIncome(incomeText) {
    await press('AI build');
    await fill('Monthly income', incomeText);
    await press('Build my budget');
  }

  it('sends the recurring payments as fixed costs', async () => {
    const { services } = await renderBudget({ recurringRules: [RENT] }, PROPOSAL);

    await submitIncome('1500');

    await screen.findByText('Your budget');
    expect(services.functions.call).toHaveBeenCalledWith(
      buildBudgetContract,
      expect.objectContaining({ incomeMinor: 150_000, fixedCosts: { housing: 90_000 } }),
    );
  });

  it('sends a fixed cost that the user adds', async () => {
    const { services } = await renderBudget({}, PROPOSAL);

    await press('AI build');
    await press('Add a fixed cost');
    await press('Health');
    await fill('Monthly income', '1500');
    await fill('Health', '80');
    await press('Build my budget');

    await screen.findByText('Your budget');
    expect(services.functions.call.mock.calls[0][1].fixedCosts).toEqual({ health: 8000 });
  });

  it('shows the error and calls nothing when fixed costs reach the income', async () => {
    const { services } = await renderBudget({ recurringRules: [RENT] });

    await submitIncome('900');

    expect(await screen.findByText(/nothing left to budget/)).toBeOnTheScreen();
    expect(services.functions.call).not.toHaveBeenCalled();
  });

  it('explains the limits and changes nothing in the preview', async () => {
    const { session } = await renderBudget({}, PROPOSAL);

    await submitIncome('1500');

    expect(
      await screen.findByText('Trimmed from your usual $700 to fit your income.'),
    ).toBeOnTheScreen();
    expect(session.getState().budgets).toEqual([]);
  });

  it('keeps the typed income on the way back from the preview', async () => {
    await renderBudget({}, PROPOSAL);

    await submitIncome('1500');
    await screen.findByText('Your budget');
    await press('Back');

    expect(await screen.findByLabelText('Monthly income')).toHaveDisplayValue('1500');
  });

  it('applies the preview as the user edited it', async () => {
    const { session } = await renderBudget({}, PROPOSAL);

    await submitIncome('1500');
    await fill('Dining', '500');
    await press('Use this budget');

    await waitFor(() =>
      expect(session.getState().budgets).toMatchObject([
        {
          source: 'ai',
          overallLimitMinor: 150_000,
          categoryLimits: { housing: 90_000, dining: 50_000 },
        },
      ]),
    );
  });

  it('keeps existing limits when the user declines to replace them', async () => {
    const { session, services } = await renderBudget({ budgets: [JANUARY_BUDGET] }, PROPOSAL);

    await submitIncome('1500');
    await press('Use this budget');

    await waitFor(() =>
      expect(services.dialogs.requests).toMatchObject([{ title: 'Replace your limits?' }]),
    );
    expect(session.getState().budgets).toEqual([JANUARY_BUDGET]);
  });
});
