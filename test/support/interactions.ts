import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const PRESSABLE_ROLE = /^(button|tab|radio|checkbox|link|menuitem)$/;

/** Storage and sync update the screen asynchronously, so React must not warn about that. */
export function allowUpdatesOutsideAct() {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Waits for an enabled control with this accessible name and presses the topmost one. */
export async function press(name: string | RegExp) {
  const controls = await waitFor(() =>
    screen.getAllByRole(PRESSABLE_ROLE, { name, disabled: false }),
  );
  fireEvent.press(controls.at(-1)!);
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
}

/** Opens Log from Home and saves `amount`, such as "12.50", in Simple mode. */
export async function logSimpleEntry(amount: string, categoryName: string) {
  await press('Log');
  for (const key of amount) await press(key === '.' ? 'Decimal point' : key);
  await press(categoryName);
  await screen.findByText('Saved');
}

/** Waits for the pet's line on the topmost screen and returns it. */
export async function readPetSpeech(): Promise<string> {
  return (await screen.findAllByTestId('pet-speech')).at(-1)!.props.children;
}
