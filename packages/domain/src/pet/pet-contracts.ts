import { z } from 'zod';

import { defineContract } from '../callable/contract';
import { documentIdSchema } from '../documents/document-id';
import { entrySchema } from '../documents/entry';
import { personalitySchema, petNameSchema, petPaletteSchema, petSchema } from '../documents/pet';
import { replySchema } from '../documents/reply';
import { formIdSchema, FUSION_FORM_IDS, STANDARD_FORM_IDS } from './forms';
import { replySubjectSchema } from './reply-wording';
import { shareCodeSchema } from './share-code';

/** How long the typing dots may show before the template replaces them. */
export const REPLY_TIMEOUT_MS = 4000;

export const generatePetReplyContract = defineContract({
  name: 'generatePetReply',
  request: z.object({
    personality: personalitySchema,
    subject: replySubjectSchema,
    /** The template line, which the AI service rewords. */
    draft: replySchema.shape.text,
    note: entrySchema.shape.note,
  }),
  /** `text` is null when the AI service is off, fails or gives an unacceptable line. */
  response: z.object({ text: replySchema.shape.text.nullable() }),
});

/** The phone chooses `petId`, so a retry returns the same pet instead of creating another. */
const newPetRequestSchema = z.object({
  petId: documentIdSchema,
  name: petNameSchema,
  personality: personalitySchema,
});
export type NewPetRequest = z.infer<typeof newPetRequestSchema>;

const newPetResponseSchema = petSchema.pick({ name: true, formId: true, palette: true });
export type NewPetResponse = z.infer<typeof newPetResponseSchema>;

export const createStandardPetContract = defineContract({
  name: 'createStandardPet',
  request: newPetRequestSchema,
  response: newPetResponseSchema,
  reasons: ['too-many-pets', 'no-egg'],
});

export const createCustomPetContract = defineContract({
  name: 'createCustomPet',
  request: newPetRequestSchema.extend({
    formId: z.enum(STANDARD_FORM_IDS),
    palette: petPaletteSchema,
  }),
  response: newPetResponseSchema,
  reasons: ['too-many-pets', 'form-locked'],
});

export const previewFusionContract = defineContract({
  name: 'previewFusion',
  request: z.object({ shareCode: shareCodeSchema }),
  response: z.object({
    partner: z.object({ name: petNameSchema, formId: formIdSchema }),
    formId: z.enum(FUSION_FORM_IDS),
  }),
  reasons: ['unknown-code', 'own-code', 'own-pet-too-young', 'partner-too-young'],
});

export const fusePetsContract = defineContract({
  name: 'fusePets',
  request: newPetRequestSchema.extend({ shareCode: shareCodeSchema }),
  response: newPetResponseSchema,
  reasons: [...previewFusionContract.reasons, 'too-many-pets'],
});
