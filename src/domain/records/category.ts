import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../limits';
import {
  countSchema,
  createTextSchema,
  idSchema,
  recordEntries,
} from './fields';

/** A category that the user created. Built-in categories have no record. */
export const customCategorySchema = v.object({
  ...recordEntries,
  nameTh: createTextSchema(1, MAX_NAME_LENGTH),
  nameEn: createTextSchema(1, MAX_NAME_LENGTH),
  /** A Lucide icon name. */
  icon: idSchema,
  /** An index into the theme's category colours. */
  colorIndex: countSchema,
  builtIn: v.literal(false),
});

export type CustomCategory = v.InferOutput<typeof customCategorySchema>;
