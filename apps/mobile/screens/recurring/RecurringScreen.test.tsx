import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildRecurringRule } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { RecurringEditorScreen } from './RecurringEditorScreen';
import { RecurringScreen } from './RecurringScreen';

const RENT = buildRecurringRule({
  note: 'Rent',
  startMonth: '2026-03',
  lastGeneratedMonth: '2026-03',
});
const MARCH_RENT = buildEntry({ amountMinor: 5000, date: '2026-03-01', recurringId: RENT.id });

async function renderRecurring() {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T12:00');
  return renderScreen(<RecurringScreen />, {
    services,
    seed: { recurringRules: [RENT], entries: [MARCH_RENT] },
    routes: { RecurringEditor: RecurringEditorScreen },
  });
}

describe('RecurringScreen', () => {
  it('shows when the next payment is due', async () => {
    await renderRecurring();
    expect(await screen.findByText(/^Apr 1 · in 11 days/)).toBeOnTheScreen();
  });

  it('says how many payments a backdated rule will log', async () => {
    await renderRecurring();
    for (const name of ['Add a recurring payment', 'First month', 'January 2026'])
      await press(name);
    expect(await screen.findByText(/^Saving logs 3 payments/)).toBeOnTheScreen();
  });

  it('keeps the typed amount when the last month precedes the first', async () => {
    await renderRecurring();
    await press('Add a recurring payment');
    await fill('Amount', '12.99');
    for (const name of ['Last month', 'January 2026', 'Save']) await press(name);
    await screen.findByText('The last month can’t be before the first month.');
    expect(screen.getByDisplayValue('12.99')).toBeOnTheScreen();
  });

  it('leaves past entries unchanged when the amount changes', async () => {
    const { session } = await renderRecurring();
    await press('Rent');
    await fill('Amount', '60');
    await press('Save');
    await screen.findAllByText('$60.00');
    expect(await session.loadEntries()).toMatchObject([{ amountMinor: 5000 }]);
  });

  it.each([
    ['Keep past entries', 1],
    ['Remove past entries', 0],
  ])('after deleting with "%s" leaves %d entries', async (answer, entryCount) => {
    const { services, session } = await renderRecurring();
    services.dialogs.answerNextWith(answer);
    for (const name of ['Rent', 'Delete recurring payment']) await press(name);
    await waitFor(() => expect(session.getState().recurringRules).toEqual([]));
    expect(await session.loadEntries()).toHaveLength(entryCount);
  });
});
