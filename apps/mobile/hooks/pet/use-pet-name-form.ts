import { zodResolver } from '@hookform/resolvers/zod';
import { petSchema } from '@tallypaw/domain/documents/pet';
import { useForm, type UseFormReturn } from 'react-hook-form';

export interface PetNameValues {
  name: string;
}

const resolver = zodResolver(petSchema.pick({ name: true }));

export function usePetNameForm(initialName: string): UseFormReturn<PetNameValues> {
  return useForm({ resolver, defaultValues: { name: initialName } });
}
