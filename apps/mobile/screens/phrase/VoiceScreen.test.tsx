import { screen, waitFor } from '@testing-library/react-native';

import { CallableError } from '@/lib/services/functions';
import { SavedScreen } from '@/screens/log/SavedScreen';

import { fill, press } from '../../../../test/support/interactions';
import { createPhraseServices } from '../../../../test/support/phrase-services';
import { renderScreen } from '../../../../test/support/render-screen';
import { VoiceScreen } from './VoiceScreen';

const renderVoice = (services, seed = {}) =>
  renderScreen(<VoiceScreen />, { services, seed, routes: { Saved: SavedScreen } });

async function recordPhrase(transcript) {
  const rendered = await renderVoice(createPhraseServices(transcript));
  await press('Stop recording');
  return rendered;
}

describe('VoiceScreen', () => {
  it('saves nothing before the user confirms', async () => {
    const { session } = await recordPhrase('twelve fifty for lunch');
    await screen.findByDisplayValue('12.50');
    expect(await session.loadEntries()).toEqual([]);
  });

  it('saves a corrected amount', async () => {
    const { session } = await recordPhrase('fifty dollars for lunch');
    await fill('Amount', '15');
    await press('Save');
    await screen.findByText('Log another');
    expect(await session.loadEntries()).toMatchObject([{ amountMinor: 1500, mode: 'voice' }]);
  });

  it('asks for an amount that was not said', async () => {
    await recordPhrase('I bought groceries');
    expect(await screen.findByText(/didn’t catch the amount/)).toBeOnTheScreen();
  });

  it('steps through several purchases, of which one can be skipped', async () => {
    const { session } = await recordPhrase('taxi 18 and lunch 12');
    await press('Save and go to next');
    await screen.findByDisplayValue('Lunch');
    await press('Skip this one');
    await screen.findByText('Log another');
    expect(await session.loadEntries()).toMatchObject([{ note: 'Taxi' }]);
  });

  it('repeats a transcript that holds no purchase', async () => {
    await recordPhrase('good morning');
    expect(await screen.findByText(/I heard “good morning”/)).toBeOnTheScreen();
  });

  it('explains silence and offers entry by hand', async () => {
    const services = createPhraseServices();
    services.recorder.level = -80;
    await renderVoice(services);
    await press('Stop recording');
    await screen.findByText('I didn’t hear anything');
    expect(screen.getByRole('button', { name: 'Enter by hand' })).toBeOnTheScreen();
  });

  it('links to Settings when the microphone is denied', async () => {
    const services = createPhraseServices();
    services.recorder.isPermissionGranted = false;
    const openSettings = jest.spyOn(services.systemSettings, 'open');
    await renderVoice(services);
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('does not record while the AI service is off', async () => {
    const { services } = await renderVoice(createPhraseServices(), {
      profile: { isAiEnabled: false },
    });
    await screen.findByText('Voice needs the AI service');
    expect(services.recorder.isRecording).toBe(false);
  });

  it('needs a connection', async () => {
    const services = createPhraseServices();
    services.connectivity.setOnline(false);
    await renderVoice(services);
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('resends the same recording after a failure', async () => {
    const services = createPhraseServices('lunch 12');
    services.functions.call.mockImplementationOnce((contract) =>
      Promise.reject(new CallableError(contract, 'timeout')),
    );
    await renderVoice(services);
    await press('Stop recording');
    await press('Try again');
    expect(await screen.findByDisplayValue('12.00')).toBeOnTheScreen();
  });

  it('discards the recording when the app goes to the background', async () => {
    const { services } = await renderVoice(createPhraseServices('lunch 12'));
    await screen.findByRole('button', { name: 'Stop recording' });
    services.appLifecycle.setState('background');
    await screen.findByText('Tap to speak');
    expect(services.functions.call).not.toHaveBeenCalled();
  });

  it('releases the microphone when the screen closes', async () => {
    const { services } = await renderVoice(createPhraseServices());
    await screen.findByRole('button', { name: 'Stop recording' });
    screen.unmount();
    await waitFor(() => expect(services.recorder.isRecording).toBe(false));
  });
});
