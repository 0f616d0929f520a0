import { recordPurchaseContract } from '@tallypaw/domain/premium/premium-contracts';
import { screen } from '@testing-library/react-native';

import { CallableError } from '@/lib/services/functions';

import { press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { PremiumScreen } from './PremiumScreen';

const SUBSCRIBE = 'Subscribe for $2.99 a month';

describe('PremiumScreen', () => {
  it.each([
    ['cancelled', /You haven’t been charged/],
    ['pending', /waiting for approval/],
    ['refused', /The store declined/],
  ] as const)('explains a %s purchase', async (outcome, message) => {
    const { services } = await renderScreen(<PremiumScreen />);
    services.billing.nextOutcome = outcome;
    await press(SUBSCRIBE);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('leaves a purchase unfinished when the server cannot confirm it', async () => {
    const { services } = await renderScreen(<PremiumScreen />);
    await press(SUBSCRIBE);
    expect(await screen.findByText(/couldn’t confirm your purchase/)).toBeOnTheScreen();
    expect(services.billing.purchases).toMatchObject([{ isUnfinished: true }]);
  });

  it('explains a restored purchase that belongs to another account', async () => {
    const { services } = await renderScreen(<PremiumScreen />);
    services.billing.addPurchase();
    const refusal = new CallableError(recordPurchaseContract, 'other-account');
    services.functions.call.mockRejectedValue(refusal);
    await press('Restore purchase');
    expect(await screen.findByText(/another Tallypaw account/)).toBeOnTheScreen();
  });

  it('says when Premium ended', async () => {
    const premiumUntil = new Date(2026, 2, 21, 12).getTime();
    await renderScreen(<PremiumScreen />, { seed: { profile: { premiumUntil } } });
    expect(await screen.findByText('Your Premium ended on March 21, 2026.')).toBeOnTheScreen();
  });

  it('offers a retry when the store is unreachable', async () => {
    const services = createTestServices();
    services.billing.isUnreachable = true;
    await renderScreen(<PremiumScreen />, { services });
    await screen.findByText('The store can’t be reached right now.');
    services.billing.isUnreachable = false;
    await press('Try again');
    expect(await screen.findByText(SUBSCRIBE)).toBeOnTheScreen();
  });
});
