import { formatIsoDate, getMonthOf } from '@tallypaw/domain/calendar/dates';
import { screen, waitFor, within } from '@testing-library/react-native';

import { lightColors } from '@/theme/tokens';

import { buildBudget, buildEntry } from '../support/build-documents';
import { readUserCollection, seedAccount } from '../support/emulators';
import { logSimpleEntry, press, readPetSpeech } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('concern reply', () => {
  it('answers 10 in Dining at 95 of 100 with concern, and Budget shows −5 in red', async () => {
    const today = formatIsoDate(new Date());
    const user = await seedAccount({
      budgets: [buildBudget({ month: getMonthOf(today), categoryLimits: { dining: 10_000 } })],
      entries: [buildEntry({ date: today, categoryId: 'dining', amountMinor: 9500 })],
    });
    await renderApp({ user });

    await logSimpleEntry('10', 'Dining');

    expect(await readPetSpeech()).toContain('$5');
    await waitFor(async () =>
      expect(await readUserCollection(user.uid, 'replies')).toMatchObject([{ tone: 'concern' }]),
    );

    await press('Done');
    await press('Budget');

    const row = await screen.findByRole('button', { name: 'Dining limit used' });
    expect(within(row).getByText('−$5.00')).toHaveStyle({ color: lightColors.negative });
  });
});
