import type { z } from 'zod';

import { budgetSchema, type Budget } from './budget';
import { categorySchema, type Category } from './category';
import { entrySchema, type Entry } from './entry';
import { importBatchSchema, type ImportBatch } from './import-batch';
import { petSchema, type Pet } from './pet';
import { recurringRuleSchema, type RecurringRule } from './recurring-rule';
import { replySchema, type Reply } from './reply';
import { isTombstone, tombstoneSchema, type Tombstone } from './tombstone';

/** The collections under `users/{uid}`, with the type of their live documents. */
export interface DocumentTypes {
  pets: Pet;
  categories: Category;
  budgets: Budget;
  recurringRules: RecurringRule;
  importBatches: ImportBatch;
  entries: Entry;
  replies: Reply;
}
export type CollectionName = keyof DocumentTypes;

export const DOCUMENT_SCHEMAS: { [Name in CollectionName]: z.ZodType<DocumentTypes[Name]> } = {
  pets: petSchema,
  categories: categorySchema,
  budgets: budgetSchema,
  recurringRules: recurringRuleSchema,
  importBatches: importBatchSchema,
  entries: entrySchema,
  replies: replySchema,
};

export const COLLECTION_NAMES = Object.keys(DOCUMENT_SCHEMAS) as CollectionName[];

export interface DocumentKey {
  collection: CollectionName;
  id: string;
}

/** A whole document, or its tombstone, with the collection that it belongs to. */
export type DocumentWrite = {
  [Name in CollectionName]: { collection: Name; document: DocumentTypes[Name] | Tombstone };
}[CollectionName];

/** Validates the Firestore `data` of a document in `collection`. Throws when it is malformed. */
export function parseDocument(collection: CollectionName, data: object): DocumentWrite {
  const schema = isTombstone(data) ? tombstoneSchema : DOCUMENT_SCHEMAS[collection];
  return { collection, document: schema.parse(data) } as DocumentWrite;
}

export function getDocumentPath({ collection, id }: DocumentKey): string {
  return `${collection}/${id}`;
}
