import { formatIsoDate, shiftDate } from '@tallypaw/domain/calendar/dates';
import { screen } from '@testing-library/react-native';

import { seedDocuments } from '../../dev/scripts/seed/seed-account';
import { buildEntry } from '../support/build-documents';
import { fill, press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { seedHousehold } from '../support/seed-household';

async function openHouseholdEntries(date: string) {
  const { owner, member, householdId } = await seedHousehold();
  const entry = buildEntry({ note: 'Paint', date, isPrivate: false, householdId });
  await seedDocuments(owner, { entries: [entry] });
  await renderApp({ user: member });
  for (const name of ['Entries', 'Household']) await press(name);
}

describe("another member's entry", () => {
  it('opens read-only', async () => {
    await openHouseholdEntries(formatIsoDate(new Date()));
    await press('Paint');
    await screen.findByText('Only Olivia can change this entry.');
    expect(screen.queryByRole('button', { name: /^(Edit|Delete entry)$/ })).toBeNull();
  });

  it('is found by a search although it predates the household', async () => {
    await openHouseholdEntries(shiftDate(formatIsoDate(new Date()), -200));
    await fill('Search notes, items, amounts', 'paint');
    await screen.findByText('Total of these results');
    expect(await screen.findByText('Groceries · Olivia')).toBeOnTheScreen();
  });
});
