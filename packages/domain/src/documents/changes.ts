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

/** Returns `document` with the defined fields of `changes`. */
export function mergeChanges<Document extends object>(
  document: Document,
  changes: NoInfer<Partial<Document>>,
): Document {
  return { ...document, ...getChangedFields(document, changes) };
}
