import { findBestMatching } from './findBestMatching';

function createMatch(firstIndex: number, secondIndex: number, score: number) {
  return { firstIndex, secondIndex, score };
}

function selectMatches(candidates: ReturnType<typeof createMatch>[]) {
  return findBestMatching(candidates, match => match.score);
}

test('keeps only the better of two crossing matches', () => {
  const [worse, better] = [createMatch(0, 1, 1), createMatch(1, 0, 2)];
  expect(selectMatches([worse, better])).toEqual([better]);
});

test('maximises the total score, not that of one match', () => {
  const [first, last] = [createMatch(0, 0, 2), createMatch(1, 1, 2)];
  expect(selectMatches([first, createMatch(0, 1, 3), last])).toEqual([
    first,
    last,
  ]);
});

test('omits a match with a negative score', () => {
  expect(selectMatches([createMatch(0, 0, -1)])).toEqual([]);
});
