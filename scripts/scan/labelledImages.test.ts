import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { listLabelledImages } from './labelledImages';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'salueng-labels-'));
  writeFileSync(path.join(directory, 'receipt.jpg'), '');
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeLabel(text: string) {
  writeFileSync(path.join(directory, 'receipt.json'), text);
}

test('skips an image without a label', () => {
  expect(listLabelledImages(directory)).toEqual([]);
});

test('reads an empty label as an image without items', () => {
  writeLabel('{}');
  expect(listLabelledImages(directory)).toMatchObject([
    { label: { items: [], total: null } },
  ]);
});

test.each([
  ['an amount in major units', '{ "total": 12.5 }'],
  ['a syntax error', '{ "total": }'],
])('names the label file that has %s', (_, text) => {
  writeLabel(text);
  expect(() => listLabelledImages(directory)).toThrow(
    'receipt.json is not a valid label',
  );
});
