import { z } from 'zod';

import type { DocumentKey } from '../documents/collections';
import { saveBudget } from './budget-mutations';
import { createCategory, reorderCategories, updateCategory } from './category-mutations';
import { addEntries, deleteEntries, restoreEntry, updateEntry } from './entry-mutations';
import type { DocumentReader, MutationHandler, MutationResult } from './handler';
import { createImportBatch, deleteImportBatch } from './import-mutations';
import { feedPet, logNoSpendDay, saveReply, updatePet } from './pet-mutations';
import { setRate, updateSettings } from './profile-mutations';
import {
  createRecurringRule,
  deleteRecurringRule,
  generateRecurringEntries,
  updateRecurringRule,
} from './recurring-mutations';

/** The keys are stored in outboxes on phones, so renaming one needs a migration. */
const HANDLERS = {
  addEntries,
  updateEntry,
  deleteEntries,
  restoreEntry,
  saveReply,
  logNoSpendDay,
  feedPet,
  updatePet,
  updateSettings,
  setRate,
  createCategory,
  updateCategory,
  reorderCategories,
  saveBudget,
  createRecurringRule,
  updateRecurringRule,
  deleteRecurringRule,
  generateRecurringEntries,
  createImportBatch,
  deleteImportBatch,
};

type MutationType = keyof typeof HANDLERS;

/** One user action: its `type` beside the fields of that handler's schema. */
export type Mutation = {
  [Type in MutationType]: { type: Type } & z.infer<(typeof HANDLERS)[Type]['schema']>;
}[MutationType];

const mutationTypeSchema = z.object({ type: z.enum(Object.keys(HANDLERS) as MutationType[]) });

function getHandler(type: MutationType): MutationHandler<object> {
  return HANDLERS[type];
}

/** Validates `value` and masks card numbers in its text. Throws when it is malformed. */
export function parseMutation(value: unknown): Mutation {
  const { type } = mutationTypeSchema.parse(value);
  return { type, ...getHandler(type).schema.parse(value) } as Mutation;
}

export function getReadKeys(mutation: Mutation): DocumentKey[] {
  return getHandler(mutation.type).getReadKeys(mutation);
}

export function applyMutation(mutation: Mutation, reader: DocumentReader): MutationResult {
  return getHandler(mutation.type).apply(mutation, reader);
}
