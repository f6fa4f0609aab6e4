import { findRegions } from './findRegions';

/** Each digit is a score in ninths. */
function findRegionSizes(rows: string[]) {
  const scores = Float32Array.from(rows.join(''), digit => Number(digit) / 9);
  return findRegions(scores, rows[0].length).map(region => region.length);
}

test('a region does not wrap around the edge', () => {
  expect(findRegionSizes(['0099', '9000'])).toEqual([2, 1]);
});

test('two lines share a weak bridge without merging', () => {
  expect(findRegionSizes(['9999', '0400', '0400', '9999'])).toEqual([5, 5]);
});

test('faint text with no strong pixel is a region', () => {
  expect(findRegionSizes(['0330', '0330'])).toEqual([4]);
});
