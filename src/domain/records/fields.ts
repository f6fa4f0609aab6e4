/**
 * Field schemas that several records and requests share. Start-up validates every
 * record, so the most frequent fields use one predicate in place of a pipe.
 */
import * as v from 'valibot';
import { isCurrencyCode } from '../currency';
import { isValidDate } from '../dates';
import { MAX_AMOUNT } from '../limits';

export function createIntegerSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<number> {
  return v.custom<number>(
    value =>
      typeof value === 'number' &&
      Number.isInteger(value) &&
      value >= minimum &&
      value <= maximum,
    `Expected an integer from ${minimum} to ${maximum}`,
  );
}

function createStringSchema(
  isValid: (text: string) => boolean,
  message: string,
): v.GenericSchema<string> {
  return v.custom<string>(
    value => typeof value === 'string' && isValid(value),
    message,
  );
}

export function createTextSchema(
  minLength: number,
  maxLength: number,
): v.GenericSchema<string> {
  return createStringSchema(
    text => text.length >= minLength && text.length <= maxLength,
    `Expected a string of length ${minLength} to ${maxLength}`,
  );
}

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

/** Safe as one segment of a storage key, a file path or a Firestore path. */
export const idSchema = v.custom<string>(
  value => typeof value === 'string' && ID_PATTERN.test(value),
  `Expected an id that matches ${ID_PATTERN}`,
);
export const amountSchema = createIntegerSchema(0, MAX_AMOUNT);
export const positiveAmountSchema = createIntegerSchema(1, MAX_AMOUNT);
export const signedAmountSchema = createIntegerSchema(-MAX_AMOUNT, MAX_AMOUNT);
export const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
export const currencySchema = createStringSchema(
  isCurrencyCode,
  'Expected an ISO 4217 currency code',
);
export const dateSchema = createStringSchema(
  isValidDate,
  'Expected a YYYY-MM-DD date',
);
export const monthSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-(0[1-9]|1[0-2])$/),
);

/** The fields of every record. All but `syncState` are also in its cloud document. */
export const recordEntries = {
  id: idSchema,
  ownerId: idSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
  syncState: v.picklist(['local', 'synced', 'error']),
};

/** A record without the metadata that the store sets on each write. */
export type RecordContent<T> = Omit<T, 'ownerId' | 'updatedAt' | 'syncState'>;
