import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';

import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { LockGate } from './LockGate';
import { LockSwitch } from './LockSwitch';

const AMOUNT = '$12.50';

function renderLocked(content = <Text>{AMOUNT}</Text>, services = createTestServices()) {
  const seed = { profile: { isLockEnabled: true } };
  return renderScreen(<LockGate>{content}</LockGate>, { seed, services });
}

describe('LockGate', () => {
  it('renders no data before the first unlock', async () => {
    const services = createTestServices();
    services.deviceSecurity.result = 'failed';
    await renderLocked(undefined, services);
    expect(await screen.findByText('Tallypaw is locked')).toBeOnTheScreen();
    expect(screen.queryByText(AMOUNT, { includeHiddenElements: true })).toBeNull();
  });

  it('covers the amounts in the app switcher during the grace period', async () => {
    const { services } = await renderLocked();
    await screen.findByText(AMOUNT);
    act(() => services.appLifecycle.setState('inactive'));
    expect(screen.queryByText(AMOUNT)).toBeNull();
    expect(services.deviceSecurity.isSwitcherHidden).toBe(true);
  });

  it('takes an open sheet off the screen while locked', async () => {
    const { services } = await renderLocked(
      <Sheet isVisible title={AMOUNT} onClose={() => {}}>
        {null}
      </Sheet>,
    );
    await screen.findByText(AMOUNT);
    services.deviceSecurity.result = 'failed';
    act(() => {
      services.appLifecycle.setState('background');
      services.clock.advance(60_000);
      services.appLifecycle.setState('active');
    });
    expect(screen.queryByText(AMOUNT, { includeHiddenElements: true })).toBeNull();
  });
});

describe('LockSwitch', () => {
  it('explains why it stays off without biometrics', async () => {
    const onChange = jest.fn();
    const { services } = await renderScreen(<LockSwitch isEnabled={false} onChange={onChange} />);
    services.deviceSecurity.biometricsStatus = 'notEnrolled';
    fireEvent(screen.getByLabelText('App lock'), 'valueChange', true);
    expect(await screen.findByText(/Set up face or fingerprint unlock/)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });
});
