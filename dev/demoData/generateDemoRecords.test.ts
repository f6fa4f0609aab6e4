import * as v from 'valibot';
import { LANGUAGES } from '../../src/domain/language';
import { RECORD_SCHEMAS } from '../../src/domain/records/collections';
import { generateDemoRecords } from './generateDemoRecords';

const now = new Date(2027, 0, 8, 12).getTime();

test.each(LANGUAGES)('every record in %s satisfies its schema', language => {
  const invalidEntries = generateDemoRecords({ now, language }).filter(
    ({ collection, record }) => !v.is(RECORD_SCHEMAS[collection], record),
  );
  expect(invalidEntries).toEqual([]);
});

test('one seed always gives the same records', () => {
  expect(generateDemoRecords({ now, language: 'en', seed: 7 })).toEqual(
    generateDemoRecords({ now, language: 'en', seed: 7 }),
  );
});

test.each([2, 1000])('generates exactly %i bills', billCount => {
  const entries = generateDemoRecords({ now, language: 'en', billCount });
  expect(entries.filter(entry => entry.collection === 'bills')).toHaveLength(
    billCount,
  );
});
