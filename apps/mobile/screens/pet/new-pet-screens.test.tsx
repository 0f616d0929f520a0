import { fusePetsContract } from '@tallypaw/domain/pet/pet-contracts';
import { act, screen } from '@testing-library/react-native';

import { CallableError } from '@/lib/services/functions';
import { PET_PALETTES } from '@/theme/pet-colors';

import { fill, press } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/render-screen';
import { CreatePetScreen } from './CreatePetScreen';
import { FusionScreen } from './FusionScreen';
import { HatchPetScreen } from './HatchPetScreen';
import { RevealScreen } from './RevealScreen';

const PREMIUM_SEED = {
  profile: { isPremium: true, premiumUntil: Date.now() + 86_400_000 },
  pet: { formId: 'c1', stage: 1, revealedStage: 1, xp: 100 },
};
const PREVIEW = { partner: { name: 'Olive', formId: 'a1' }, formId: 'fusion-ca' };

async function renderNewPetScreen(element, seed = PREMIUM_SEED) {
  const result = await renderScreen(element, { seed, routes: { Reveal: RevealScreen } });
  return { ...result, call: result.services.functions.call };
}

async function previewCode(shareCode: string) {
  await fill('Friend’s code', shareCode);
  await press('Preview');
}

describe('FusionScreen', () => {
  it('previews, names and reveals the fusion', async () => {
    const { call } = await renderNewPetScreen(<FusionScreen />);
    call.mockResolvedValueOnce(PREVIEW);
    call.mockResolvedValueOnce({ name: 'Yuzu', formId: 'fusion-ca', palette: null });
    await previewCode('wxyz-6789');
    await screen.findByText('Together they make Comet');
    await fill('Name', 'Yuzu');
    await press('Fuse');
    expect(await screen.findByText('Meet Yuzu!')).toBeOnTheScreen();
  });

  it('refuses a malformed code without calling the server', async () => {
    const { call } = await renderNewPetScreen(<FusionScreen />);
    await previewCode('ABC');
    expect(await screen.findByText('A share code has 8 letters and digits.')).toBeOnTheScreen();
    expect(call).not.toHaveBeenCalled();
  });

  it.each([
    ['unknown-code', /^No pet has that code/],
    ['own-code', /one of your own pets/],
    ['partner-too-young', /friend’s pet is still a hatchling/],
    ['server-error', /^Something went wrong/],
  ])('explains the failure %s', async (reason, expectedMessage) => {
    const { call } = await renderNewPetScreen(<FusionScreen />);
    call.mockRejectedValueOnce(new CallableError(fusePetsContract, reason));
    await previewCode('WXYZ6789');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('tells the owner of a hatchling how much XP is missing', async () => {
    await renderNewPetScreen(<FusionScreen />, { ...PREMIUM_SEED, pet: { xp: 40 } });
    expect(screen.getByText(/Fusion opens at stage 1, in 60 XP/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { session } = await renderNewPetScreen(<FusionScreen />);
    act(() => session.setOnline(false));
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

describe('CreatePetScreen', () => {
  it('sends the chosen name, form and colours', async () => {
    const { call } = await renderNewPetScreen(<CreatePetScreen />);
    call.mockImplementationOnce(async (_contract, request) => request);
    await fill('Name', 'Yuzu');
    await press('Bud');
    await press('Coat: Pink');
    await press('Accent: Mint');
    await press('Create pet');
    await screen.findByText('Meet Yuzu!');
    expect(call.mock.calls[0][1]).toMatchObject({
      formId: 'b1',
      palette: { main: PET_PALETTES.pink.main, accent: PET_PALETTES.mint.dark },
    });
  });

  it('shows a free user the Premium prompt', async () => {
    await renderNewPetScreen(<CreatePetScreen />, {});
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });
});

describe('HatchPetScreen', () => {
  it('asks for a name', async () => {
    await renderNewPetScreen(<HatchPetScreen />);
    await press('Hatch');
    expect(await screen.findByText('Give your pet a name.')).toBeOnTheScreen();
  });

  it('retries a failed call with the same petId', async () => {
    const { call } = await renderNewPetScreen(<HatchPetScreen />);
    await fill('Name', 'Yuzu');
    await press('Hatch');
    await screen.findByText(/needs a connection/);
    call.mockResolvedValueOnce({ name: 'Yuzu', formId: 'hatchling', palette: null });
    await press('Hatch');
    await screen.findByText('Meet Yuzu!');
    expect(call.mock.calls[1][1]).toEqual(call.mock.calls[0][1]);
  });
});
