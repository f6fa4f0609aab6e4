import { createGlyphs } from '../testFixtures';
import { joinGlyphs } from './glyph';
import { mergeGlyphs } from './mergeGlyphs';

describe('in a Latin line', () => {
  test.each([
    ['restores a space', '1_43.00', '1 43.00', '1 43.00'],
    ['restores a decimal point', '12_00', '12.00', '12.00'],
    ['restores a lone quantity', '__Tea', '1 Tea', '1 Tea'],
    ['prefers a point to a space', '58.30', '58 30', '58.30'],
    ['prefers ฿ to 8', '8790', '฿790', '฿790'],
    ['prefers a confident $ to ฿', '$2.18', '฿2.18', '$2.18'],
    ['rejects a £ read as a digit', '_16.05', '216.05', '16.05'],
    ['rejects a pen stroke read as a minus', '3.09_', '3.09-', '3.09'],
    ['rejects a Thai lookalike of a digit', '7.00', '7.0บ', '7.00'],
  ])('%s', (_name, latin, thai, expected) => {
    const merged = mergeGlyphs(createGlyphs(latin), createGlyphs(thai), false);
    expect(joinGlyphs(merged)).toBe(expected);
  });

  test('rejects the second reading of one wide digit', () => {
    const latin = createGlyphs('50');
    const duplicate = { ...latin[1], position: latin[1].position + 0.1 };
    expect(joinGlyphs(mergeGlyphs(latin, [...latin, duplicate], false))).toBe(
      '50',
    );
  });

  test('keeps the second of two narrow letters', () => {
    const latin = createGlyphs('Gril');
    const second = { ...latin[3], position: latin[3].position + 0.15 };
    expect(joinGlyphs(mergeGlyphs(latin, [...latin, second], false))).toBe(
      'Grill',
    );
  });

  test('the confident recogniser outvotes the doubtful one', () => {
    const latin = createGlyphs('Tofal', { 2: { f: 0.5, t: 0.4 } });
    expect(joinGlyphs(mergeGlyphs(latin, createGlyphs('Total'), false))).toBe(
      'Total',
    );
  });
});

describe('in a Thai line', () => {
  test('Thai letters replace their Latin lookalikes', () => {
    const merged = mergeGlyphs(
      createGlyphs('uun 20'),
      createGlyphs('บาท 20'),
      true,
    );
    expect(joinGlyphs(merged)).toBe('บาท 20');
  });

  test('PP-OCR still votes on digits', () => {
    const thai = createGlyphs('รวม 63', { 5: { 3: 0.5, 8: 0.4 } });
    expect(joinGlyphs(mergeGlyphs(createGlyphs('____68'), thai, true))).toBe(
      'รวม 68',
    );
  });
});
