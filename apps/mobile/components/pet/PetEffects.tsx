import { useEvolutionReveal } from '@/hooks/pet/use-evolution-reveal';
import { useReminders } from '@/hooks/pet/use-reminders';
import { useRevealedFormRecorder } from '@/hooks/pet/use-visible-form';

/** Runs the evolution reveal and the daily reminder. Mount it once, in the tabs' route. */
export function PetEffects(): null {
  useEvolutionReveal();
  useRevealedFormRecorder();
  useReminders();
  return null;
}
