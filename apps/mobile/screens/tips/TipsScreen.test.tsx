import { shiftDate } from '@tallypaw/domain/calendar/dates';
import { generateTipsContract } from '@tallypaw/domain/tips/tips-contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { CallableError } from '@/lib/services/functions';

import { buildEntry } from '../../../../test/support/build-documents';
import { press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { TipsScreen } from './TipsScreen';

const TODAY = '2026-03-21';
const ENTRIES = Array.from({ length: 10 }, (_, index) =>
  buildEntry({ date: shiftDate(TODAY, -index) }),
);
const REPORT = {
  date: TODAY,
  currency: 'USD',
  remainingRefreshCount: 2,
  tips: [
    {
      kind: 'smallPurchases',
      categoryId: 'dining',
      title: 'Small purchases add up',
      evidence: '8 small purchases came to $36.',
      advice: 'Skip one in four.',
      monthlySavingMinor: 900,
    },
  ],
};

async function renderTips(entries = ENTRIES) {
  const services = createTestServices();
  services.clock.setTime(`${TODAY}T12:00`);
  services.functions.call.mockResolvedValue(REPORT);
  return renderScreen(<TipsScreen />, { seed: { entries }, services });
}

function failNextCall(services, reason) {
  services.functions.call.mockRejectedValueOnce(new CallableError(generateTipsContract, reason));
}

function listRequestIds(services) {
  return services.functions.call.mock.calls.map(([, request]) => request.requestId);
}

describe('TipsScreen', () => {
  it('says so when there is too little data', async () => {
    await renderTips([]);

    expect(await screen.findByText('Not enough to go on yet')).toBeOnTheScreen();
  });

  it("shows a tip's evidence, advice and saving", async () => {
    await renderTips();

    await press('Find tips');

    expect(await screen.findByText('8 small purchases came to $36.')).toBeOnTheScreen();
    expect(screen.getByText('Skip one in four.')).toBeOnTheScreen();
    expect(screen.getByText('Save about $9 a month')).toBeOnTheScreen();
  });

  it('keeps the last tips readable offline after a restart', async () => {
    const { services, session } = await renderTips();
    await press('Find tips');
    await waitFor(() => expect(session.deviceValues.store.getState().tips).toBeDefined());
    screen.unmount();
    services.connectivity.setOnline(false);

    await renderScreen(<TipsScreen />, { services });

    expect(await screen.findByText('Small purchases add up')).toBeOnTheScreen();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('shows the Premium prompt above the last tips when the quota is used up', async () => {
    const { services } = await renderTips();
    await press('Find tips');
    await screen.findByText('Small purchases add up');
    failNextCall(services, 'premium-required');

    await press('Refresh');

    expect(await screen.findByText('Get more tips')).toBeOnTheScreen();
    expect(await screen.findByText('Small purchases add up')).toBeOnTheScreen();
  });

  it('repeats the request id only after a failure', async () => {
    const { services } = await renderTips();
    failNextCall(services, 'timeout');

    await press('Find tips');
    await screen.findByText('That didn’t work');
    await press('Find tips');
    await press('Refresh');

    await waitFor(() => expect(listRequestIds(services)).toHaveLength(3));
    const [failedId, retriedId, nextId] = listRequestIds(services);
    expect([retriedId === failedId, nextId === failedId]).toEqual([true, false]);
  });
});
