import { VOICES } from '@tallypaw/domain/pet/voices/voices';
import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useLogEntries } from '@/hooks/pet/use-log-entries';

import { press, readPetSpeech } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { HomePetScene } from './HomePetScene';
import { ReplyScene } from './ReplyScene';

const DRAFT = { amountMinor: 1250, categoryId: 'groceries', mode: 'simple' } as const;
const FIRST_TEMPLATE_LINE = '$12.50 on Groceries. Thank you for telling me, dear.';

function ReplyHarness({ drafts = [DRAFT] }) {
  const { logEntries } = useLogEntries();
  const [entryId, setEntryId] = useState(null);
  return (
    <>
      <Button
        label="Save"
        onPress={async () => setEntryId((await logEntries(drafts))[0].entry.id)}
      />
      {entryId && <ReplyScene entryId={entryId} />}
    </>
  );
}

function renderAt(time: string, element, profile = {}) {
  const services = createTestServices();
  services.clock.setTime(time);
  return renderScreen(element, { services, seed: { profile } });
}

describe('ReplyScene', () => {
  async function saveEntry({ profile = {}, drafts = [DRAFT], isOnline = true } = {}) {
    const result = await renderAt('2026-03-21T12:00', <ReplyHarness drafts={drafts} />, profile);
    const { promise, resolve: answerCall } = createDeferred();
    result.services.functions.call.mockReturnValue(promise);
    result.session.setOnline(isOnline);
    await press('Save');
    await screen.findByText(/XP$/);
    return { ...result, answerCall };
  }

  function createDeferred() {
    let resolve;
    const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
    return { promise, resolve };
  }

  it('shows the typing dots until the AI line arrives', async () => {
    const { answerCall } = await saveEntry();
    expect(screen.getByLabelText('Your pet is typing')).toBeOnTheScreen();
    answerCall({ text: 'Fresh bread, I hope!' });
    expect(await readPetSpeech()).toBe('Fresh bread, I hope!');
  });

  it.each([
    ['offline', { isOnline: false }],
    ['with the AI service off', { profile: { isAiEnabled: false } }],
  ])('shows a template at once, without a call, %s', async (_condition, options) => {
    const { services } = await saveEntry(options);
    expect(screen.getByText(FIRST_TEMPLATE_LINE)).toBeOnTheScreen();
    expect(services.functions.call).not.toHaveBeenCalled();
  });

  it('stores a reply that arrives after the screen has closed', async () => {
    const { session, answerCall } = await saveEntry();
    screen.unmount();
    answerCall({ text: 'Fresh bread, I hope!' });
    await waitFor(() =>
      expect(session.getState().profile.latestReply?.text).toBe('Fresh bread, I hope!'),
    );
  });

  it('answers several entries with one line and their total XP', async () => {
    await saveEntry({ drafts: [DRAFT, DRAFT], isOnline: false });
    expect(await readPetSpeech()).toMatch(/^All 2 entries/);
    expect(screen.getByText('+40 XP')).toBeOnTheScreen();
  });

  it('celebrates a milestone under a neutral reply', async () => {
    await saveEntry({ profile: { loggedDays: ['2026-03-19', '2026-03-20'] }, isOnline: false });
    expect(screen.getByText('3-day streak!')).toBeOnTheScreen();
  });

  it('does not celebrate again on the day’s second entry', async () => {
    const loggedDays = ['2026-03-19', '2026-03-20', '2026-03-21'];
    await saveEntry({ profile: { loggedDays }, isOnline: false });
    expect(screen.queryByText('3-day streak!')).not.toBeOnTheScreen();
  });
});

describe('HomePetScene', () => {
  function renderHome(loggedDays: string[], time = '2026-03-21T12:00') {
    return renderAt(time, <HomePetScene />, { loggedDays });
  }

  it('asks a new user for the first log, even at night', async () => {
    await renderHome([], '2026-03-21T23:30');
    expect(await readPetSpeech()).toBe(VOICES.kind.firstLogRequest);
  });

  it('extends the streak and grants food on a no-spend day', async () => {
    await renderHome(['2026-03-20']);
    await press('No spending today');
    expect(await screen.findByLabelText('Streak: 2 days')).toBeOnTheScreen();
    expect(screen.getByText('1 food')).toBeOnTheScreen();
  });

  it('does not offer a no-spend day once the day is logged', async () => {
    await renderHome(['2026-03-21']);
    expect(screen.queryByText('No spending today')).not.toBeOnTheScreen();
  });

  it('shows the week’s logged days behind a lapsed streak of zero', async () => {
    await renderHome(['2026-03-17']);
    await press('Streak: 0 days');
    expect(await screen.findByLabelText('March 17, 2026, logged')).toBeOnTheScreen();
  });

  it('wakes the sleeping pet with a tap', async () => {
    await renderHome(['2026-03-21'], '2026-03-21T23:30');
    await press('Wake Miso');
    expect(await screen.findByRole('button', { name: 'Pet Miso' })).toBeOnTheScreen();
  });
});
