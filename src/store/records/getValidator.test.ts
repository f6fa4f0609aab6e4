import * as v from 'valibot';
import { billDraftSchema } from '../../domain/draft/billDraft';
import { RECORD_SCHEMAS } from '../../domain/records/collections';
import { accountValuesSchema } from '../accountValues/accountValues';
import version1Fixture from '../persistence/formatVersion1.fixture.json';
import { getValidator } from './getValidator';

/** In JSON, `undefined` omits a key. */
const REPLACEMENTS = [undefined, null, true, -1, 0, 0.5, '', 'a', [], {}];

/** Returns each variant of `value` in which one part, at any depth, is replaced or made too long. */
function listMutations(value) {
  if (typeof value === 'string') {
    return [...REPLACEMENTS, 'a'.repeat(1000)];
  }
  if (typeof value !== 'object' || value === null) {
    return REPLACEMENTS;
  }
  const isArray = Array.isArray(value);
  return [
    ...REPLACEMENTS,
    ...(isArray ? [Array(201).fill(value[0])] : []),
    ...Object.entries(value).flatMap(([key, child]) =>
      listMutations(child).map(mutation =>
        Object.assign(isArray ? [] : {}, value, { [key]: mutation }),
      ),
    ),
  ];
}

function getSchema(storageKey) {
  const [, , kind, name] = storageKey.split('/');
  return {
    ...RECORD_SCHEMAS,
    draft: billDraftSchema,
    values: accountValuesSchema.entries[name],
  }[kind];
}

test.each(Object.keys(version1Fixture).filter(getSchema))(
  'agrees with Valibot on every mutation of %s',
  storageKey => {
    const schema = getSchema(storageKey);
    const { data } = version1Fixture[storageKey];
    const values = JSON.parse(JSON.stringify([data, ...listMutations(data)]));

    expect(
      values.filter(
        value => getValidator(schema)(value) !== v.is(schema, value),
      ),
    ).toEqual([]);
  },
);
