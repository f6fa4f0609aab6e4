import { createGlyphs } from '../testFixtures';
import { correctSpelling, createLexicon } from './correctSpelling';
import { joinGlyphs } from './glyph';

const lexicon = createLexicon(['กาแฟ', 'ข้าวสวย']);

function correctText(text, candidatesByIndex) {
  return joinGlyphs(
    correctSpelling(createGlyphs(text, candidatesByIndex), lexicon),
  );
}

test('takes the runner-up letter that completes a word', () => {
  expect(correctText('2 กาแพ 60', { 5: { พ: 0.6, ฟ: 0.3 } })).toBe('2 กาแฟ 60');
});

test('takes the runner-up tone mark that completes a word', () => {
  expect(correctText('ขาวสวย', { 0: { ข: 0.9, ข้: 0.1 } })).toBe('ข้าวสวย');
});

test('keeps a confident spelling that is not in the lexicon', () => {
  expect(correctText('กาแพ', { 3: { พ: 0.99, ฟ: 0.005 } })).toBe('กาแพ');
});

test('never takes a letter that is not a candidate', () => {
  expect(correctText('กาแพ', { 3: { พ: 0.4, ผ: 0.3 } })).toBe('กาแพ');
});

test('does not restore a glyph that the recognisers rejected', () => {
  expect(correctText('กาแฟ', { 3: { '': 1, ฟ: 0.9 } })).toBe('กาแ');
});

test('does not skip a glyph to complete a word', () => {
  expect(correctText('กา7แฟ', { 2: { 7: 0.6, '': 0.55 } })).toBe('กา7แฟ');
});
