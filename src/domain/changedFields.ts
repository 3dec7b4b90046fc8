/** Compares JSON values, such as the fields of a record or of a form. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the entries of `fields` for which `initialFields` has another value. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: Partial<Fields>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in initialFields) {
    if (!isSameValue(fields[name], initialFields[name])) changedFields[name] = fields[name];
  }
  return changedFields;
}
