import { useState } from 'react';

import { useCategorySuggester } from '@/hooks/suggestion/use-category-suggester';

import type { EntryForm } from './use-entry-form';

interface NoteSuggestion {
  suggestedCategoryId: string | null;
  /** Sets the category from `note`, unless the user has chosen one. */
  suggestFromNote: (note: string) => void;
}

export function useNoteSuggestion(form: EntryForm): NoteSuggestion {
  const suggestCategory = useCategorySuggester();
  const [suggestedCategoryId, setSuggestedCategoryId] = useState<string | null>(null);

  function suggestFromNote(note: string): void {
    const currentCategoryId = form.getValues('categoryId');
    if (currentCategoryId !== null && currentCategoryId !== suggestedCategoryId) return;

    const categoryId = suggestCategory(note);
    setSuggestedCategoryId(categoryId);
    form.setValue('categoryId', categoryId, { shouldDirty: true });
    if (categoryId !== null) form.clearErrors('categoryId');
  }

  return { suggestedCategoryId, suggestFromNote };
}
