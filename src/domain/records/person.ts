import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../limits';
import { countSchema, createTextSchema, recordEntries } from './fields';

/** The user's id in every bill. It has no record, so two phones cannot create two. */
export const ME_PERSON_ID = 'me';

/** A friend. A deleted friend keeps `name`, which old bills display. */
export const personSchema = v.object({
  ...recordEntries,
  name: createTextSchema(1, MAX_NAME_LENGTH),
  /** The order of creation, which selects the avatar colour. */
  colorIndex: countSchema,
  archived: v.boolean(),
});

export type Person = v.InferOutput<typeof personSchema>;
