import { toImagePoint } from '../orientedBox';
import { createBox } from '../testFixtures';
import { groupRows } from './groupRows';

const LINE_PITCH = 22;

/** Returns a name and a price for each offset, by which the price is lower than its name. */
function createRows(priceOffsets: number[]) {
  return priceOffsets.map((offset, index) => [
    createBox({ x: 80, y: index * LINE_PITCH, width: 160 }),
    createBox({ x: 450, y: index * LINE_PITCH + offset, width: 60 }),
  ]);
}

test('orders rows from the top and boxes from the left', () => {
  const rows = createRows([0, 0, 0]);
  expect(groupRows(rows.flat().reverse())).toEqual(rows);
});

test('follows the tilt of the paper', () => {
  const axes = { x: 0, y: 0, angle: 0.3 };
  const rows = createRows([0, 0, 0, 0]).map(row =>
    row.map(box => ({ ...box, ...toImagePoint(axes, box), angle: axes.angle })),
  );
  expect(groupRows(rows.flat())).toEqual(rows);
});

test('keeps prices on their rows when a fold moves them nearer to the next', () => {
  const rows = createRows([0, 4, 8, 12, 14, 14]);
  expect(groupRows(rows.flat())).toEqual(rows);
});

test('a price printed below its name is a row of its own', () => {
  const [[name, price]] = createRows([LINE_PITCH]);
  expect(groupRows([name, price])).toEqual([[name], [price]]);
});

test('a name without a price does not take the next one', () => {
  const [first, [note], last] = createRows([0, 0, 0]);
  expect(groupRows([...first, note, ...last])).toEqual([first, [note], last]);
});
