import { screen } from '@testing-library/react-native';

import { readUserCollection, seedAccount } from '../support/emulators';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

it('shows a free user the Premium prompt instead of Fusion', async () => {
  const user = await seedAccount({ pet: { formId: 'c2' } });
  await renderApp({ user });

  await press('Pet');
  await press('Fusion');

  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Friend’s code')).not.toBeOnTheScreen();
  expect(await readUserCollection(user.uid, 'pets')).toHaveLength(1);
});
