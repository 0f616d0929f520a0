import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { feedPet } from '@/stores/reward-actions';

import { renderScreen } from '../../../../test/support/render-screen';
import { useRevealedFormRecorder, useVisibleForm } from './use-visible-form';

function VisibleForm() {
  useRevealedFormRecorder();
  const { formId, isEvolving } = useVisibleForm();
  return <Text>{isEvolving ? `${formId}, evolving` : formId}</Text>;
}

async function evolvePet() {
  const seed = { pet: { xp: 95 }, profile: { food: 1 } };
  const { session } = await renderScreen(<VisibleForm />, { seed });
  await feedPet(session);
  return session;
}

describe('useVisibleForm', () => {
  it('returns the previous form until the evolution is revealed', async () => {
    await evolvePet();
    expect(await screen.findByText('hatchling, evolving')).toBeOnTheScreen();
  });

  it('returns the new form after the reveal', async () => {
    const session = await evolvePet();
    await session.dispatch({ type: 'updatePet', petId: 'pet', changes: { revealedStage: 1 } });
    expect(await screen.findByText('c1')).toBeOnTheScreen();
  });
});
