import { screen, waitFor } from '@testing-library/react-native';

import { PetEffects } from '@/components/pet/PetEffects';

import { buildEntry } from '../../../../test/support/build-documents';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { CompanionsScreen } from './CompanionsScreen';
import { PersonalityScreen } from './PersonalityScreen';
import { PetScreen } from './PetScreen';
import { PictureBookScreen } from './PictureBookScreen';
import { RevealScreen } from './RevealScreen';

const ROUTES = {
  Companions: CompanionsScreen,
  Personality: PersonalityScreen,
  PictureBook: PictureBookScreen,
  Reveal: RevealScreen,
};

function renderPetTab(seed = {}) {
  const services = createTestServices();
  services.clock.setTime('2026-03-21T12:00');
  const tab = (
    <>
      <PetScreen />
      <PetEffects />
    </>
  );
  return renderScreen(tab, { seed, services, routes: ROUTES });
}

describe('feeding', () => {
  it('exchanges one food for 5 XP', async () => {
    await renderPetTab({ profile: { food: 2 } });
    await press('Feed · 2 left');
    expect(await screen.findByText('5 / 100 XP')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Feed · 1 left' })).toBeEnabled();
  });

  it('is disabled without food', async () => {
    await renderPetTab();
    expect(screen.getByRole('button', { name: 'No food left' })).toBeDisabled();
  });

  it('reports a storage failure', async () => {
    const { services } = await renderPetTab({ profile: { food: 1 } });
    services.storage.remainingWriteCount = 0;
    await press('Feed · 1 left');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('evolution', () => {
  const seed = { pet: { xp: 95 }, profile: { food: 1 } };

  it('is revealed after feeding, without a server', async () => {
    await renderPetTab(seed);
    await press('Feed · 1 left');
    expect(await screen.findByText('Meet Spark!')).toBeOnTheScreen();
  });

  it('is recorded as shown, so that it never repeats', async () => {
    const { session } = await renderPetTab(seed);
    await press('Feed · 1 left');
    await press('Later');
    await waitFor(() => expect(session.getState().activePet.revealedStage).toBe(1));
  });
});

describe('the next form', () => {
  it('predicts the rabbit when most spending is essential', async () => {
    await renderPetTab({ entries: [buildEntry({ categoryId: 'groceries' })] });
    expect(await screen.findByText('Leaning toward the rabbit')).toBeOnTheScreen();
    expect(screen.getByText(/Essentials were 100%/)).toBeOnTheScreen();
  });

  it('predicts the owl once the personality is Logical', async () => {
    await renderPetTab();
    await press('Personality');
    await press('Logical');
    await press('Back');
    expect(await screen.findByText('Leaning toward the owl')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('shows the new name', async () => {
    await renderPetTab();
    await press('Rename pet');
    await fill('Name', ' Yuzu ');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Yuzu' })).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await renderPetTab();
    await press('Rename pet');
    await fill('Name', '  ');
    await press('Save');
    expect(await screen.findByText('Give your pet a name.')).toBeOnTheScreen();
  });
});

describe('the share code', () => {
  it('is copied', async () => {
    const { services } = await renderPetTab();
    await press('Copy code');
    expect(services.textSharing.copiedTexts).toEqual(['ABCD-2345']);
  });

  it('is shared in a message', async () => {
    const { services } = await renderPetTab();
    await press('Share code');
    expect(services.textSharing.sharedTexts).toEqual([expect.stringContaining('ABCD-2345')]);
  });
});

describe('the picture book', () => {
  it('shows the unlock date of a collected card', async () => {
    await renderPetTab({ profile: { collectedForms: { c1: new Date(2026, 1, 3).getTime() } } });
    await press('Picture book');
    await press('Spark, Stage 1');
    expect(await screen.findByText('Discovered on February 3, 2026')).toBeOnTheScreen();
  });

  it('shows a hint for a locked card', async () => {
    await renderPetTab();
    await press('Picture book');
    await press('Undiscovered, Fusion');
    expect(await screen.findByText(/^Fuse the fox family/)).toBeOnTheScreen();
  });
});

describe('companions', () => {
  it('switches the active pet', async () => {
    const otherPet = {
      id: 'other',
      name: 'Yuzu',
      personality: 'kind',
      formId: 'a1',
      stage: 1,
      revealedStage: 1,
      xp: 100,
      shareCode: 'WXYZ6789',
      isCustom: false,
      palette: null,
      createdAt: 1,
    };
    await renderPetTab({ pets: [otherPet] });
    await press('Companions');
    await press('Yuzu');
    await press('Back');
    expect(await screen.findByRole('heading', { name: 'Yuzu' })).toBeOnTheScreen();
  });
});
