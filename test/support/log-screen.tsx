import { screen } from '@testing-library/react-native';

import { LogButton } from '@/components/log/LogButton';
import { Screen } from '@/components/ui/Screen';
import { EditEntryScreen } from '@/screens/log/EditEntryScreen';
import { LogScreen } from '@/screens/log/LogScreen';

import { press } from './interactions';
import { renderScreen } from './render-screen';

type ScreenOptions = Parameters<typeof renderScreen>[1];

const KEY_NAMES: Record<string, string> = {
  '.': 'Decimal point',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divided by',
};

/** Renders a screen with the Log button, from which the Log and EditEntry routes open. */
export function renderLogRoutes(options: ScreenOptions = {}) {
  const firstScreen = (
    <Screen>
      <LogButton />
    </Screen>
  );
  const routes = { Log: LogScreen, EditEntry: EditEntryScreen };
  return renderScreen(firstScreen, { ...options, routes });
}

export async function openLogScreen(modeName: string, options?: ScreenOptions) {
  const rendered = await renderLogRoutes(options);
  await press('Log');
  await press(modeName);
  return rendered;
}

/** Presses the keypad's keys for `expression`, such as `12.5×3`. */
export async function pressKeys(expression: string) {
  for (const key of expression) await press(KEY_NAMES[key] ?? key);
}

export async function waitForSavedView() {
  await screen.findByText('Log another');
}

export async function saveInCategory(categoryName: string) {
  await press(categoryName);
  await waitForSavedView();
}
