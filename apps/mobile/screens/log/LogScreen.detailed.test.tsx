import { shiftDate } from '@tallypaw/domain/calendar/dates';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import {
  openLogScreen,
  renderLogRoutes,
  waitForSavedView,
} from '../../../../test/support/log-screen';

async function openValidForm() {
  const rendered = await openLogScreen('Detailed');
  await fill('Amount', '20');
  await press('Category');
  await press('Groceries');
  return rendered;
}

async function saveForm(session) {
  await press('Save');
  await waitForSavedView();
  return (await session.loadEntries())[0];
}

describe('Detailed mode', () => {
  it('saves the payment method', async () => {
    const { session } = await openValidForm();
    await press(/^Paid with/);
    await press('Cash');

    expect(await saveForm(session)).toMatchObject({ paymentMethod: 'cash', mode: 'detailed' });
  });

  it.each([
    ['Refund', 'isRefund'],
    ['Private', 'isPrivate'],
  ])('saves the %s switch', async (label, field) => {
    const { session } = await openValidForm();
    fireEvent(screen.getByLabelText(label), 'valueChange', true);

    expect(await saveForm(session)).toMatchObject({ [field]: true });
  });

  it('saves an item with its own category', async () => {
    const { session } = await openValidForm();
    await press('Add an item');
    await fill('Item 1 name', 'Bandages');
    await fill('Item 1 amount', '3.40');
    await press('Item 1 category: Groceries');
    await press('Health');

    expect((await saveForm(session)).items).toEqual([
      { label: 'Bandages', amountMinor: 340, categoryId: 'health' },
    ]);
  });

  it('keeps the other items when one is removed', async () => {
    const { session } = await openValidForm();
    await press('Add an item');
    await fill('Item 1 amount', '1');
    await press('Add an item');
    await fill('Item 2 amount', '2');
    await press('Remove item 1');

    expect((await saveForm(session)).items).toMatchObject([{ amountMinor: 200 }]);
  });

  it('masks a card number in the note', async () => {
    const { session } = await openValidForm();
    await fill('Note', 'card 4111 1111 1111 1111');

    expect((await saveForm(session)).note).not.toContain('4111 1111');
  });

  it('suggests the category from the note', async () => {
    await openLogScreen('Detailed');
    await fill('Note', 'taxi');

    expect(await screen.findByRole('button', { name: 'Transport' })).toBeOnTheScreen();
  });

  it('keeps a chosen category when the note suggests another', async () => {
    const { session } = await openValidForm();
    await fill('Note', 'taxi');

    expect((await saveForm(session)).categoryId).toBe('groceries');
  });

  it('refuses a date more than one day ahead', async () => {
    const { session } = await openValidForm();
    await press(/^Date/);
    await fill('Date picker', shiftDate(session.getState().today, 2));
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/later than tomorrow/);
  });

  it('refuses a rate of zero and keeps the typed amount', async () => {
    await openValidForm();
    await press('Currency');
    await press(/^EUR/);
    await fill('Rate in USD for 1 EUR', '0');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a rate above zero.');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  });

  it('keeps the form across a change of mode', async () => {
    await openValidForm();
    await press('Simple');
    await press('Detailed');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('20');
  });

  it('copies an entry to today for Log again', async () => {
    const entry = buildEntry({ date: '2020-05-04', note: 'Gym', amountMinor: 4200 });
    const { session, navigation } = await renderLogRoutes({ seed: { entries: [entry] } });
    await session.loadEntries();
    act(() => navigation.navigate('Log', { copyEntryId: entry.id }));

    expect(await saveForm(session)).toMatchObject({
      note: 'Gym',
      amountMinor: 4200,
      date: session.getState().today,
    });
  });
});
