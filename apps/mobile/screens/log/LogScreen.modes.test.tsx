import { screen } from '@testing-library/react-native';

import { fill, press } from '../../../../test/support/interactions';
import { openLogScreen, pressKeys, saveInCategory } from '../../../../test/support/log-screen';

/** Types `text` in a field of `modeName`, and then an amount in Simple mode. */
async function typeInTwoModes(modeName, fieldLabel, text) {
  const rendered = await openLogScreen(modeName);
  await fill(fieldLabel, text);
  await press('Simple');
  await pressKeys('5');
  return rendered;
}

describe('input in another mode', () => {
  it.each([
    ['Chat', 'Message'],
    ['Detailed', 'Note'],
  ])('asks before a keypad save drops the text in %s', async (modeName, fieldLabel) => {
    const { services } = await typeInTwoModes(modeName, fieldLabel, 'lunch');
    await press('Groceries');

    expect(services.dialogs.requests).toMatchObject([
      { message: expect.stringContaining(modeName) },
    ]);
  });

  it('keeps the chat message when the user declines the save', async () => {
    await typeInTwoModes('Chat', 'Message', 'lunch');
    await press('Groceries');
    await press('Chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('lunch');
  });

  it('saves when the user confirms', async () => {
    const { services, session } = await typeInTwoModes('Chat', 'Message', 'lunch');
    services.dialogs.answerNextWith('Save anyway');
    await saveInCategory('Groceries');

    expect(await session.loadEntries()).toMatchObject([{ amountMinor: 500 }]);
  });

  it('does not ask about an amount that the keypad replaces', async () => {
    const { services } = await typeInTwoModes('Detailed', 'Amount', '4');
    await saveInCategory('Groceries');

    expect(services.dialogs.requests).toEqual([]);
  });

  it('asks once before closing drops a chat message and an amount', async () => {
    const { services } = await typeInTwoModes('Chat', 'Message', 'lunch');
    await press('Close');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
  });
});
