import {
  buildBill,
  buildItem,
} from '../../../../tests/support/recordFactories';
import { createI18n } from '../../../i18n/createI18n';
import { formatBillSummary } from './formatBillSummary';

function formatLines(fields, language = 'en') {
  return formatBillSummary(buildBill(fields), {
    t: createI18n(language).getFixedT(language, 'bills'),
    language,
    formatItemName: item => item.name,
    resolvePerson: name => ({ name }),
  }).split('\n');
}

test('a bill split by item lists what each person had', () => {
  const fields = {
    splitMode: 'item',
    personIds: ['me', 'Ploy'],
    items: [
      buildItem(6000, ['Ploy']),
      buildItem(4000, ['me', 'Ploy'], { name: 'Som tam' }),
    ],
    serviceCharge: 1000,
    tax: 770,
  };
  expect(formatLines(fields)).toEqual([
    'Baan Suan Kitchen · 8 Jan 2027',
    'Total ฿117.70, paid by me',
    '',
    'Ploy: ฿94.16',
    'Pad thai, Som tam (1/2)',
    '',
    'Me: ฿23.54 (already paid)',
    'Som tam (1/2)',
    '',
    'Amounts include service and tax.',
  ]);
});

test('an equal split that a friend paid reads naturally in Thai', () => {
  const fields = {
    merchant: 'ครัวบ้านสวน',
    personIds: ['me', 'พลอย'],
    payerPersonId: 'พลอย',
    tax: 700,
  };
  expect(formatLines(fields, 'th')).toEqual([
    'ครัวบ้านสวน · 8 ม.ค. 2570',
    'ยอดรวม ฿107.00 พลอย จ่ายไปแล้ว',
    '',
    'หารเท่ากัน 2 คน',
    'เรา: ฿53.50',
    'พลอย: ฿53.50 (จ่ายแล้ว)',
    '',
    'ทุกยอดคิดภาษีแล้ว',
  ]);
});

test('a person with nothing to pay is left out', () => {
  const lines = formatLines({
    personIds: ['me', 'Ploy'],
    items: [buildItem(1)],
  });
  expect(lines.join()).not.toContain('Ploy');
});

test('names stay as typed', () => {
  expect(formatLines({ personIds: ['me', "Tom & Jo's"] })).toContain(
    "Tom & Jo's: ฿50.00",
  );
});
