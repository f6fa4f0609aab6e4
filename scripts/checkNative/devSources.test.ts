import path from 'node:path';
import { assertNoDevSources } from './devSources';

test.each([
  ['a relative', 'dev/phone.js'],
  ['an absolute', path.resolve('dev/phone.js')],
])('rejects %s path in dev/', (_description, source) => {
  expect(() => assertNoDevSources('ios', ['index.js', source])).toThrow(
    `The ios bundle contains ${source}`,
  );
});

test('accepts other directories with similar names', () => {
  const sources = ['device/index.js', 'node_modules/library/dev/index.js'];

  expect(() => assertNoDevSources('ios', sources)).not.toThrow();
});
