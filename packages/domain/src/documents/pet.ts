import { z } from 'zod';

import { timestampSchema } from '../calendar/dates';
import { formIdSchema, stageSchema } from '../pet/forms';
import { createUserTextSchema } from '../text/mask-card-numbers';
import { hexColorSchema } from './category';
import { documentIdSchema } from './document-id';

export const MAX_PET_NAME_LENGTH = 20;

export const PERSONALITIES = ['kind', 'strict', 'intuitive', 'logical', 'cheerful'] as const;
export const personalitySchema = z.enum(PERSONALITIES);
export type Personality = z.infer<typeof personalitySchema>;

export const petNameSchema = createUserTextSchema(MAX_PET_NAME_LENGTH).min(1);

export const petPaletteSchema = z.object({
  main: hexColorSchema,
  dark: hexColorSchema,
  light: hexColorSchema,
  accent: hexColorSchema,
});
export type PetPalette = z.infer<typeof petPaletteSchema>;

export const petSchema = z.object({
  id: documentIdSchema,
  name: petNameSchema,
  personality: personalitySchema,
  formId: formIdSchema,
  stage: stageSchema,
  /** The highest stage whose evolution the user has been shown. */
  revealedStage: stageSchema,
  xp: z.int().nonnegative(),
  shareCode: z.string().length(8),
  isCustom: z.boolean(),
  /** The colours of a custom pet. Null selects the form's own. */
  palette: petPaletteSchema.nullable(),
  createdAt: timestampSchema,
});
export type Pet = z.infer<typeof petSchema>;
