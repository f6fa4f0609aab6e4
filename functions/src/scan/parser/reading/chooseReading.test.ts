import { detectAmountFormat } from '../amounts/amountFormat';
import { readLines } from '../rows/lines';
import { readRows } from '../rows/readRows';
import { createPage } from '../testing/parseText';
import { chooseReading } from './chooseReading';

test('the narrowest beam keeps the reading that a later total confirms', () => {
  const lines = readLines(
    createPage(`
      Goulash      11.00
      Lager         6.00
      VAT 10%       1.00
      VAT 20%       1.00
      Total        17.00`),
  );
  const format = detectAmountFormat(
    lines.map(line => line.text),
    'EUR',
  );
  expect(chooseReading(readRows(lines, format), format, 1).isBalanced).toBe(
    true,
  );
});
