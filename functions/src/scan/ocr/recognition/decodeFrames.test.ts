import { decodeFrames } from './decodeFrames';
import { joinGlyphs } from './glyph';

function decode(frames: number[][], alphabet = ['', '0', '1']) {
  return decodeFrames(
    frames.map(frame => Float32Array.from(frame)),
    alphabet,
    frames.length,
  );
}

const [BLANK, ZERO, ONE] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

test('merges repeated frames unless a blank separates them', () => {
  expect(joinGlyphs(decode([ONE, ONE, ZERO, BLANK, ZERO]))).toBe('100');
});

test('a glyph takes its position and confidence from its best frame', () => {
  expect(decode([BLANK, [0.25, 0.5, 0.25], [0, 0.75, 0.25]])).toMatchObject([
    { text: '0', confidence: 0.75, position: 1 },
  ]);
});

test('sums the classes that stand for one character', () => {
  const [glyph] = decode([[0, 0.5, 0.5]], ['', ',', ',']);
  expect(glyph.confidence).toBe(1);
});
