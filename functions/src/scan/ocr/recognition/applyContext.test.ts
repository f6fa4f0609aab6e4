import { createGlyphs } from '../testFixtures';
import { applyContext } from './applyContext';
import { joinGlyphs } from './glyph';

test('a doubtful letter between digits becomes a digit', () => {
  const glyphs = createGlyphs('1O5', { 1: { O: 0.7, 0: 0.2 } });
  expect(joinGlyphs(applyContext(glyphs))).toBe('105');
});

test('a doubtful digit after letters becomes a letter', () => {
  const glyphs = createGlyphs('Tota1', { 4: { 1: 0.6, l: 0.3 } });
  expect(joinGlyphs(applyContext(glyphs))).toBe('Total');
});

test('a confident suffix stays a letter', () => {
  const glyphs = createGlyphs('30B', { 2: { B: 0.9, 8: 0.1 } });
  expect(joinGlyphs(applyContext(glyphs))).toBe('30B');
});
