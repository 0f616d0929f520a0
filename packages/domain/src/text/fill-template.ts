/** Replaces each `{name}` in one pass, so braces inside a value stay text. */
export function fillTemplate(template: string, values: Record<string, string | undefined>): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`values has no ${name} for template "${template}"`);
    return value;
  });
}
