import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import { screen, waitFor } from '@testing-library/react-native';

import { saveBudget } from '@/stores/budget-actions';

import { readUserCollection } from '../support/emulators';
import { fill, press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { seedHousehold } from '../support/seed-household';
import { TestPhone } from '../support/test-phone';

/** Olivia shares 40.00 and a limit, and keeps 99.00 private. Marco shares 12.50. */
async function seedSharedMonth() {
  const household = await seedHousehold();
  const ownerPhone = await TestPhone.open(household.owner);
  await ownerPhone.log({ amountMinor: 4000, note: 'Weekly shop', isPrivate: false });
  await ownerPhone.log({ amountMinor: 9900, note: 'Surprise gift', isPrivate: true });
  await ownerPhone.sync();
  await saveBudget(ownerPhone.session, 'household', {
    month: getMonthOf(ownerPhone.state.today),
    overallLimitMinor: null,
    categoryLimits: { groceries: 30_000 },
    source: 'manual',
  });
  await ownerPhone.sync();
  const memberPhone = await TestPhone.open(household.member);
  await memberPhone.log({ isPrivate: false });
  await memberPhone.sync();
  return household;
}

describe('the household scope', () => {
  it('totals the shared entries of each member in Reports', async () => {
    await renderApp({ user: (await seedSharedMonth()).member });

    await press('Reports');
    await press('Household');

    expect(await screen.findByRole('img', { name: /\$52\.50 in all/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Olivia, 1 entry, $40.00')).toBeOnTheScreen();
  });

  it('shows a member the limits without a way to edit them', async () => {
    await renderApp({ user: (await seedSharedMonth()).member });

    await press('Budget');
    await press('Household');

    expect(await screen.findByText('$52.50 of $300.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit limits' })).toBeNull();
  });

  it("saves the owner's limits for the household", async () => {
    const { owner, householdId } = await seedHousehold();
    await renderApp({ user: owner });

    await press('Budget');
    await press('Household');
    await screen.findByText('No limits yet');
    await press('Edit limits');
    await fill('Overall limit', '900');
    await press('Save');

    await waitFor(async () =>
      expect(await readUserCollection(owner.uid, 'budgets')).toMatchObject([
        { householdId, overallLimitMinor: 90_000 },
      ]),
    );
  });

  it.each([
    ['PDF', 'member'],
    ['CSV', 'owner'],
  ])('exports the shared entries with their payers as %s for the %s', async (format, role) => {
    const app = await renderApp({ user: (await seedSharedMonth())[role] });
    const { sharedFiles } = app.services.fileExporter;

    app.navigate('Export', { scope: 'household' });
    await screen.findByText('2 entries');
    await press(new RegExp(`^${format}`));
    await press(`Export ${format}`);

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(sharedFiles[0].content).toMatch(/Weekly shop.*Olivia.*Marco/s);
    expect(sharedFiles[0].content).not.toMatch(/Surprise gift|99\.00/);
  });
});
