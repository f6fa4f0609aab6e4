import type { ReceiptLabel } from '../receiptLabel';
import { RULE, type ReceiptLine } from './renderReceipt';

export interface SampleReceipt {
  lines: ReceiptLine[];
  label: ReceiptLabel;
}

export const ENGLISH_RECEIPT: SampleReceipt = {
  lines: [
    'BAAN SUAN KITCHEN',
    '08/01/2570  19:42',
    RULE,
    ['1 Tom yum goong', '280.00'],
    ['2 Pad thai', '240.00'],
    ['1 Green curry', '180.00'],
    ['3 Thai iced tea', '180.00'],
    ['1 Mango sticky rice', '140.00'],
    RULE,
    ['Subtotal', '1,020.00'],
    ['Discount', '-20.00'],
    ['Service 10%', '100.00'],
    ['VAT 7%', '77.00'],
    RULE,
    ['TOTAL', '1,177.00'],
    '',
    'THANK YOU',
  ],
  label: {
    merchant: 'Baan Suan Kitchen',
    date: '2027-01-08',
    currency: 'THB',
    items: [
      { name: 'Tom yum goong', lineTotal: 28000 },
      { name: 'Pad thai', lineTotal: 24000 },
      { name: 'Green curry', lineTotal: 18000 },
      { name: 'Thai iced tea', lineTotal: 18000 },
      { name: 'Mango sticky rice', lineTotal: 14000 },
    ],
    tax: 7700,
    serviceCharge: 10000,
    discount: 2000,
    roundingAdjustment: 0,
    total: 117700,
  },
};

export const THAI_RECEIPT: SampleReceipt = {
  lines: [
    'ร้านส้มตำริมคลอง',
    'ใบเสร็จรับเงิน/ใบกำกับภาษีอย่างย่อ',
    'วันที่ 7 ม.ค. 2570  12:35',
    RULE,
    ['2 ส้มตำไทย', '130.00'],
    ['1 ไก่ย่างครึ่งตัว', '160.00'],
    ['1 ลาบหมู', '95.00'],
    ['1 ต้มแซ่บกระดูกอ่อน', '137.00'],
    ['3 ข้าวเหนียว', '45.00'],
    ['3 น้ำมะพร้าว', '75.00'],
    RULE,
    ['รวมทั้งสิ้น', '642.00'],
    ['ยอดก่อนภาษี', '600.00'],
    ['ภาษีมูลค่าเพิ่ม 7%', '42.00'],
    RULE,
    ['เงินสด', '700.00'],
    ['เงินทอน', '58.00'],
    'ขอบคุณที่ใช้บริการ',
  ],
  label: {
    merchant: 'ร้านส้มตำริมคลอง',
    date: '2027-01-07',
    currency: 'THB',
    items: [
      { name: 'ส้มตำไทย', lineTotal: 13000 },
      { name: 'ไก่ย่างครึ่งตัว', lineTotal: 16000 },
      { name: 'ลาบหมู', lineTotal: 9500 },
      { name: 'ต้มแซ่บกระดูกอ่อน', lineTotal: 13700 },
      { name: 'ข้าวเหนียว', lineTotal: 4500 },
      { name: 'น้ำมะพร้าว', lineTotal: 7500 },
    ],
    tax: 0,
    serviceCharge: 0,
    discount: 0,
    roundingAdjustment: 0,
    total: 64200,
  },
};
