import { parse } from 'papaparse';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildExpenseEntry,
} from '../../../tests/support/recordFactories';
import { en } from '../../i18n/locales/en';
import { exportExpenses } from './exportExpenses';

async function exportFile(records, settings = {}) {
  const { store, outputs } = await createTestStore({ records, settings });
  await store.dispatch(exportExpenses(en.settings.export.columns));
  return outputs.get().sharedFiles[0];
}

/** Returns the data rows as a spreadsheet reads them. */
async function exportRows(records, settings = {}) {
  const { content } = await exportFile(records, settings);
  return parse(content, { delimiter: ',' }).data.slice(1);
}

test('shares a dated CSV file that starts with a byte-order mark', async () => {
  expect(await exportFile([buildExpenseEntry({ note: 'ข้าวผัด' })])).toEqual({
    name: 'salueng-expenses-2027-01-08.csv',
    mimeType: 'text/csv',
    content:
      '\ufeffDate,Merchant,Category,Amount,Currency,Note\r\n2027-01-08,,Food,100.00,THB,ข้าวผัด',
  });
});

test('a bill exports its merchant and only my share', async () => {
  const records = buildBillEntries({ personIds: ['me', 'ploy'] });
  expect(await exportRows(records)).toEqual([
    ['2027-01-08', 'Baan Suan Kitchen', 'Food', '50.00', 'THB', ''],
  ]);
});

test('a note with a comma, a quote and a newline stays in one cell', async () => {
  const note = 'Rice, "large"\nand tea';
  expect(await exportRows([buildExpenseEntry({ note })])).toEqual([
    ['2027-01-08', '', 'Food', '100.00', 'THB', note],
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  'the merchant %j stays text',
  async merchant => {
    const [[, merchantCell]] = await exportRows(buildBillEntries({ merchant }));
    expect(merchantCell).toBe(`'${merchant}`);
  },
);

test.each(['7-11', '0812345678', '1/2'])(
  'the note %j is not read as a date or a number',
  async note => {
    const [row] = await exportRows([buildExpenseEntry({ note })]);
    expect(row.at(-1)).toBe(`'${note}`);
  },
);

test('Thai exports a plain decimal amount and a Gregorian date', async () => {
  const records = [buildExpenseEntry({ amount: 111859, currency: 'EUR' })];
  expect(await exportRows(records, { language: 'th' })).toEqual([
    ['2027-01-08', '', 'อาหาร', '1118.59', 'EUR', ''],
  ]);
});

test('lists every month and currency, newest first', async () => {
  const rows = await exportRows([
    buildExpenseEntry({ date: '2024-02-29', amount: 1000, currency: 'JPY' }),
    buildExpenseEntry({ date: '2027-01-01', amount: 1234, currency: 'KWD' }),
  ]);
  expect(rows).toEqual([
    ['2027-01-01', '', 'Food', '1.234', 'KWD', ''],
    ['2024-02-29', '', 'Food', '1000', 'JPY', ''],
  ]);
});

test('shares no file when every expense is deleted', async () => {
  expect(
    await exportFile([buildExpenseEntry({ deleted: true })]),
  ).toBeUndefined();
});
