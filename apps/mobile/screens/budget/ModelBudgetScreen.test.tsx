import { act, screen, waitFor } from '@testing-library/react-native';

import { renderBudget } from '../../../../test/support/budget-screen';
import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';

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
