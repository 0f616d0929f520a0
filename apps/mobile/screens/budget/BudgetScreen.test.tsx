import { buildBudgetContract } from '@tallypaw/domain/budget/budget-contracts';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildBudget,
  buildEntry,
  buildRecurringRule,
} from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { BudgetScreen } from './BudgetScreen';
import { BuildBudgetScreen } from './BuildBudgetScreen';
import { EditBudgetScreen } from './EditBudgetScreen';
import { ModelBudgetScreen } from './ModelBudgetScreen';

const ROUTES = {
  EditBudget: EditBudgetScreen,
  BuildBudget: BuildBudgetScreen,
  ModelBudget: ModelBudgetScreen,
};
const JANUARY_BUDGET = buildBudget({
  month: '2026-01',
  overallLimitMinor: 100_000,
  categoryLimits: { groceries: 40_000 },
});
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

function renderBudget(seed = {}, response = undefined) {
  const services = createTestServices();
  services.clock.setTime('2026-03-22T12:00');
  if (response) services.functions.call.mockResolvedValue(response);
  return renderScreen(<BudgetScreen />, { seed, services, routes: ROUTES });
}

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

describe('Model budget', () => {
  const MODEL = { lines: [{ categoryId: 'dining', modelMinor: 12_000, ownMinor: 20_000 }] };

  async function showModel() {
    await press('Model budget');
    await press(/^Age/);
    await press('25 to 34');
    await press(/^Household/);
    await press('Just me');
    await fill('Monthly spending', '120');
    await press('Show the model');
  }

  it("shows the model beside the user's own spending, with its source", async () => {
    await renderBudget({}, MODEL);

    await showModel();

    expect(await screen.findByText('$80 above')).toBeOnTheScreen();
    expect(screen.getByText(/estimate from US survey data/)).toBeOnTheScreen();
  });

  it('applies the model as limits', async () => {
    const { session } = await renderBudget({}, MODEL);

    await showModel();
    await press('Use this budget');

    await waitFor(() =>
      expect(session.getState().budgets).toMatchObject([
        { source: 'model', categoryLimits: { dining: 12_000 } },
      ]),
    );
  });

  it('fills in the spending level from the history', async () => {
    const dates = ['02-23', '02-26', '03-02', '03-09', '03-16'];
    await renderBudget({ entries: dates.map((date) => buildEntry({ date: `2026-${date}` })) });

    await press('Model budget');

    await waitFor(() =>
      expect(screen.getByLabelText('Monthly spending')).toHaveDisplayValue('50.00'),
    );
  });

  it('asks for the age band and the household type', async () => {
    await renderBudget();

    await press('Model budget');
    await press('Show the model');

    expect(await screen.findAllByText('Choose one to continue.')).toHaveLength(2);
  });
});

it.each(['AI build', 'Model budget'])('%s needs connection while offline', async (name) => {
  const { session } = await renderBudget();
  act(() => session.setOnline(false));

  await press(name);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
