/** Returns the fields of `edits` that are defined and differ from those of `original`. */
export function getChangedFields<Edits extends object>(
  original: NoInfer<Edits>,
  edits: Edits,
): Partial<Edits> {
  const changedFields = Object.entries(edits).filter(
    ([field, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(original[field as keyof Edits]),
  );
  return Object.fromEntries(changedFields) as Partial<Edits>;
}

/**
 * Like `getChangedFields`, but a change to one field of a group carries the whole group. Merged one
 * by one, two phones' edits could combine into a value that neither user entered.
 */
export function getGroupedChanges<Edits extends object>(
  original: NoInfer<Edits>,
  edits: Edits,
  fieldGroups: readonly (readonly (keyof Edits)[])[],
): Partial<Edits> {
  const changes = getChangedFields(original, edits);
  const carriedFields = fieldGroups
    .filter((fields) => fields.some((field) => field in changes))
    .flat()
    .map((field) => [field, original[field]]);
  return { ...Object.fromEntries(carriedFields), ...changes };
}

/** Returns `document` with the defined fields of `changes`. */
export function mergeChanges<Document extends object>(
  document: Document,
  changes: NoInfer<Partial<Document>>,
): Document {
  return { ...document, ...getChangedFields(document, changes) };
}
