import { screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { IsLockedContext } from '@/hooks/lock/use-is-locked';

import { renderScreen } from '../../../../test/support/render-screen';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

function renderSheet({ isLocked }) {
  return renderScreen(
    <IsLockedContext value={isLocked}>
      <Sheet isVisible title="Details" onClose={() => {}}>
        <AppText>$12.50</AppText>
      </Sheet>
    </IsLockedContext>,
    { seed: null },
  );
}

describe('Sheet', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows its content while the app is unlocked', async () => {
    await renderSheet({ isLocked: false });

    expect(screen.getByText('$12.50')).toBeOnTheScreen();
  });

  it('hides its content while the app is locked', async () => {
    await renderSheet({ isLocked: true });

    expect(screen.queryByText('$12.50', { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ['android', false],
    ['ios', true],
  ])('on %s, sets Modal visible to %s while locked', async (os, expectedVisible) => {
    jest.replaceProperty(Platform, 'OS', os);
    await renderSheet({ isLocked: true });

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(expectedVisible);
  });
});
