import { useEvolutionReveal } from '@/hooks/pet/use-evolution-reveal';
import { useReminders } from '@/hooks/pet/use-reminders';

/** Runs the evolution reveal and the daily reminder. Mount it once, in the tabs' route. */
export function PetEffects(): null {
  useEvolutionReveal();
  useReminders();
  return null;
}
