import { createI18n } from './createI18n';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', 1, '1 person'],
  ['en', 2, '2 people'],
  ['th', 1, '1 คน'],
  ['th', 2, '2 คน'],
])('%s pluralises %d without Intl.PluralRules', (language, count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  expect(createI18n(language).t('personCount', { count })).toBe(expected);
});

test('an interpolated value stays as typed', () => {
  const value = 'A&W <b> $t(me) {{label}}';
  expect(createI18n('en').t('labelWithValue', { label: 'Name', value })).toBe(
    `Name: ${value}`,
  );
});
