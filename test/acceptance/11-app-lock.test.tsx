import { act, screen } from '@testing-library/react-native';

import { seedAccount } from '../support/emulators';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('app lock', () => {
  it('prompts before any data shows after 2 minutes away, and keeps a half-typed entry', async () => {
    const user = await seedAccount({ profile: { isLockEnabled: true } });
    const { appLifecycle, clock, deviceSecurity } = (await renderApp({ user })).services;
    await press('Log');
    for (const key of '47') await press(key);
    const earlierPromptCount = deviceSecurity.promptCount;
    let answerPrompt = () => {};
    deviceSecurity.result = new Promise((resolve) => (answerPrompt = () => resolve('verified')));

    act(() => appLifecycle.setState('background'));
    clock.advance(120_000);
    act(() => appLifecycle.setState('active'));

    expect(deviceSecurity.promptCount).toBe(earlierPromptCount + 1);
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
    expect(screen.queryByText(/47/)).toBeNull();

    answerPrompt();

    expect(await screen.findByText(/47/)).toBeOnTheScreen();
  });
});
