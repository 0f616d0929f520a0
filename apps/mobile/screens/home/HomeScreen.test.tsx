import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/build-documents';
import { renderScreen } from '../../../../test/support/render-screen';
import { HomeScreen } from './HomeScreen';

describe('HomeScreen', () => {
  it('explains the first entry to a user without entries', async () => {
    await renderScreen(<HomeScreen />);

    expect(await screen.findByText('Your first entry')).toBeOnTheScreen();
  });

  it('lists the five newest entries, however old they are', async () => {
    const entries = [1, 2, 3, 4, 5, 6].map((day) =>
      buildEntry({ date: `2020-05-0${day}`, note: `Purchase ${day}` }),
    );
    await renderScreen(<HomeScreen />, { seed: { entries } });

    const rows = await screen.findAllByText(/^Purchase/);
    expect(rows.map((row) => row.props.children)).toEqual(
      [6, 5, 4, 3, 2].map((day) => `Purchase ${day}`),
    );
  });
});
