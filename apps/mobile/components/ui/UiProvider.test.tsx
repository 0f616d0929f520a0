import { screen, waitFor } from '@testing-library/react-native';

import { useAppearancePreference } from '@/hooks/ui/use-appearance-preference';
import { useToast } from '@/hooks/ui/use-toast';
import { darkColors } from '@/theme/tokens';

import { press } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/render-screen';
import { AppText } from './AppText';
import { Button } from './Button';
import { Screen } from './Screen';

function ToastTrigger({ onUndo }) {
  const { showToast } = useToast();
  return (
    <Screen>
      <Button label="Delete" onPress={() => showToast({ message: 'Deleted', onUndo })} />
    </Screen>
  );
}

function AppearanceSwitch() {
  const { setPreference } = useAppearancePreference();
  return (
    <>
      <AppText>Sample</AppText>
      <Button label="Dark" onPress={() => setPreference('dark')} />
    </>
  );
}

describe('the toast', () => {
  it('runs onUndo and closes', async () => {
    const onUndo = jest.fn();
    await renderScreen(<ToastTrigger onUndo={onUndo} />);
    await press('Delete');
    await press('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('reports a rejected onUndo', async () => {
    await renderScreen(<ToastTrigger onUndo={() => Promise.reject(new Error('write failed'))} />);
    await press('Delete');
    await press('Undo');

    expect(await screen.findByText('That couldn’t be undone.')).toBeOnTheScreen();
  });
});

describe('the appearance preference', () => {
  it('applies to native views', async () => {
    const { services } = await renderScreen(<AppearanceSwitch />);
    await press('Dark');

    await waitFor(() => expect(services.appearance.appliedPreferences.at(-1)).toBe('dark'));
  });

  it('survives a restart', async () => {
    const { services } = await renderScreen(<AppearanceSwitch />, { seed: null });
    await press('Dark');
    screen.unmount();
    await renderScreen(<AppearanceSwitch />, { seed: null, services });

    await waitFor(() => expect(screen.getByText('Sample')).toHaveStyle({ color: darkColors.text }));
  });
});
