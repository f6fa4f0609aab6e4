import { createGlyphs } from '../testFixtures';
import { listAlternatives } from './listAlternatives';

test('lists single-digit changes, likeliest first', () => {
  const glyphs = createGlyphs('63.00', {
    0: { 6: 0.9, 5: 0.1 },
    1: { 3: 0.6, 8: 0.4 },
  });
  expect(listAlternatives(glyphs)).toEqual(['68.00', '53.00']);
});

test('offers a decimal point that the vote rejected', () => {
  const glyphs = createGlyphs('7.50', { 1: { '': 0.5, '.': 0.3 } });
  expect(listAlternatives(glyphs)).toEqual(['7.50']);
});

test('ignores a doubt between letters', () => {
  expect(
    listAlternatives(createGlyphs('Tea', { 0: { T: 0.5, I: 0.4 } })),
  ).toEqual([]);
});
