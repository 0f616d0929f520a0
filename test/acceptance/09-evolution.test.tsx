import { screen, waitFor } from '@testing-library/react-native';

import { readUserCollection, seedAccount } from '../support/emulators';
import { logSimpleEntry, press, readPetSpeech } from '../support/interactions';
import { renderApp } from '../support/render-app';

it('evolves a pet at 95 XP on the next entry and adds its card to the picture book', async () => {
  const user = await seedAccount({ pet: { xp: 95 } });
  await renderApp({ user });

  await logSimpleEntry('12.50', 'Groceries');
  await readPetSpeech();
  expect(screen.queryByText('Meet Bud!')).not.toBeOnTheScreen();

  await press('Done');
  expect(await screen.findByText('Meet Bud!')).toBeOnTheScreen();
  expect(screen.getByText('Stage 1')).toBeOnTheScreen();

  await press('See the card');
  expect(await screen.findByText('2 of 22 discovered')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bud, Stage 1' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readUserCollection(user.uid, 'pets')).toMatchObject([
      { stage: 1, formId: 'b1', xp: 125, revealedStage: 1 },
    ]),
  );
});
