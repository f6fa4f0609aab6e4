import { en } from './locales/en';
import { th } from './locales/th';

function listMessages(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        listMessages(child, [...path, key]),
      );
}

function listKeys(namespace) {
  return listMessages(namespace)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(namespace) {
  const placeholders = listMessages(namespace).flatMap(([key, message]) =>
    (message.match(/{{.+?}}/g) ?? []).map(name => `${key} ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

describe.each(Object.keys(en))('the %s namespace', name => {
  test('has the same keys in Thai and English', () => {
    expect(listKeys(th[name])).toEqual(listKeys(en[name]));
  });

  test('has the same placeholders in Thai and English', () => {
    expect(listPlaceholders(th[name])).toEqual(listPlaceholders(en[name]));
  });
});
