import { createGlyphs } from '../testFixtures';
import { findDoubtfulSpan } from './findDoubtfulSpan';

test('a confident sentence has none', () => {
  expect(findDoubtfulSpan(createGlyphs('Thank you, come again'))).toBeNull();
});

test('an amount is doubtful however confident it is', () => {
  expect(findDoubtfulSpan(createGlyphs('Green curry 180.00 V'))).toEqual({
    start: 12,
    end: 18,
  });
});

test('an uncertain letter makes its whole word doubtful', () => {
  const glyphs = createGlyphs('Mango stlcky rice', { 8: { l: 0.6 } });
  expect(findDoubtfulSpan(glyphs)).toEqual({ start: 6, end: 12 });
});
