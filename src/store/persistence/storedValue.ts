import * as v from 'valibot';

/** Raise this, and migrate in `parseStoredValue`, when a stored schema changes. */
const FORMAT_VERSION = 1;

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Returns the stored data, or null if `text` is absent, of another version or
 * invalid. `schema` only validates: its defaults and transformations do not apply.
 */
export function parseStoredValue<T>(
  schema: v.GenericSchema<T>,
  text: string | null | undefined,
): T | null {
  try {
    const stored = JSON.parse(text ?? 'null');
    return stored?.version === FORMAT_VERSION && v.is(schema, stored.data)
      ? stored.data
      : null;
  } catch {
    return null;
  }
}
