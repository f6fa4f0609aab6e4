import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';

type Validator = (value: unknown) => boolean;

/** The schemas that make up most of a record. */
type KnownSchema =
  | v.ArraySchema<v.GenericSchema, undefined>
  | v.CustomSchema<unknown, undefined>
  | v.NullableSchema<v.GenericSchema, undefined>
  | v.ObjectSchema<Record<string, v.GenericSchema>, undefined>
  | v.SchemaWithPipe<[v.AnySchema, ...v.GenericValidation<unknown>[]]>;

/**
 * Returns the equivalent of `value => v.is(schema, value)`. Valibot builds a copy
 * of each value that it checks, which at start-up costs almost as much as parsing it.
 */
export const getValidator = weakMapMemoize(createValidator);

function createValidator(genericSchema: v.GenericSchema): Validator {
  const schema = genericSchema as KnownSchema;
  if ('pipe' in schema) {
    const [baseSchema, ...actions] = schema.pipe;
    const isBaseValid = createValidator(baseSchema);
    const actionsSchema = v.pipe(v.unknown(), ...actions);
    return value => isBaseValid(value) && v.is(actionsSchema, value);
  }
  switch (schema.type) {
    case 'array': {
      const isItemValid = createValidator(schema.item);
      return value => Array.isArray(value) && value.every(isItemValid);
    }
    case 'custom':
      return schema.check;
    case 'nullable': {
      const isWrappedValid = createValidator(schema.wrapped);
      return value => value === null || isWrappedValid(value);
    }
    case 'object':
      return createObjectValidator(schema.entries);
    default:
      return value => v.is(genericSchema, value);
  }
}

function createObjectValidator(
  entries: Record<string, v.GenericSchema>,
): Validator {
  const fields = Object.entries(entries).map(([key, schema]) => ({
    key,
    isValid: createValidator(schema),
  }));
  return value =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(({ key, isValid }) =>
      isValid((value as Record<string, unknown>)[key]),
    );
}
