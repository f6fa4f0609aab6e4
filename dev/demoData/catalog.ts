/** The invented friends, shops and prices of the demo data. Prices are in major units. */
import type { Language } from '../../src/domain/language';

export type Translation = Record<Language, string>;
export type Product = Translation & { price: number };

export interface Merchant {
  name: Translation;
  categoryId: string;
  currency: string;
  /** `added`: 10% service charge and 7% VAT. `included`: 7% VAT in the prices. */
  charges: 'added' | 'included' | 'none';
  products: Product[];
}

/** Keyed by person id. */
export const FRIENDS: Record<string, Translation> = {
  ploy: { en: 'Ploy', th: 'พลอย' },
  nat: { en: 'Nat', th: 'นัท' },
  ben: { en: 'Ben', th: 'เบน' },
  fah: { en: 'Fah', th: 'ฟ้า' },
  namwan: { en: 'Namwan', th: 'น้ำหวาน' },
};

export const ARCHIVED_FRIENDS: Record<string, Translation> = {
  ton: { en: 'Ton', th: 'ต้น' },
  june: { en: 'June', th: 'จูน' },
};

export const LOCAL_MERCHANTS = {
  kitchen: {
    name: { en: 'Baan Suan Kitchen', th: 'ครัวบ้านสวน' },
    categoryId: 'food',
    currency: 'THB',
    charges: 'added',
    products: [
      { en: 'Tom yum goong', th: 'ต้มยำกุ้ง', price: 280 },
      { en: 'Pad thai', th: 'ผัดไทย', price: 120 },
      { en: 'Green curry', th: 'แกงเขียวหวาน', price: 180 },
      { en: 'Thai iced tea', th: 'ชาไทยเย็น', price: 60 },
      { en: 'Mango sticky rice', th: 'ข้าวเหนียวมะม่วง', price: 140 },
    ],
  },
  grill: {
    name: { en: 'Riverside Grill', th: 'ริมน้ำปิ้งย่าง' },
    categoryId: 'food',
    currency: 'THB',
    charges: 'added',
    products: [
      { en: 'River prawns', th: 'กุ้งแม่น้ำเผา', price: 690 },
      { en: 'Grilled pork neck', th: 'คอหมูย่าง', price: 220 },
      { en: 'Crab fried rice', th: 'ข้าวผัดปู', price: 260 },
      { en: 'Coconut water', th: 'น้ำมะพร้าว', price: 80 },
    ],
  },
  somTam: {
    name: { en: 'Auntie Noi’s Som Tam', th: 'ส้มตำป้าน้อย' },
    categoryId: 'food',
    currency: 'THB',
    charges: 'none',
    products: [
      { en: 'Papaya salad', th: 'ตำไทย', price: 70 },
      { en: 'Grilled chicken', th: 'ไก่ย่าง', price: 160 },
      { en: 'Pork larb', th: 'ลาบหมู', price: 90 },
      { en: 'Sticky rice', th: 'ข้าวเหนียว', price: 15 },
    ],
  },
  coffee: {
    name: { en: 'Soi 11 Coffee', th: 'กาแฟซอย 11' },
    categoryId: 'drinks',
    currency: 'THB',
    charges: 'included',
    products: [
      { en: 'Iced latte', th: 'ลาเต้เย็น', price: 95 },
      { en: 'Iced matcha', th: 'มัทฉะเย็น', price: 95 },
      { en: 'Croissant', th: 'ครัวซองต์', price: 85 },
    ],
  },
  market: {
    name: { en: 'Corner Market', th: 'ตลาดหัวมุม' },
    categoryId: 'groceries',
    currency: 'THB',
    charges: 'included',
    products: [
      { en: 'Jasmine rice 5 kg', th: 'ข้าวหอมมะลิ 5 กก.', price: 245 },
      { en: 'Eggs', th: 'ไข่ไก่', price: 135 },
      { en: 'Salmon', th: 'ปลาแซลมอน', price: 349 },
      { en: 'Laundry liquid', th: 'น้ำยาซักผ้า', price: 171 },
    ],
  },
  cinema: {
    name: { en: 'Night Cinema', th: 'ไนท์ซีนีมา' },
    categoryId: 'entertainment',
    currency: 'THB',
    charges: 'included',
    products: [
      { en: 'Ticket', th: 'ตั๋วหนัง', price: 220 },
      { en: 'Popcorn', th: 'ป๊อปคอร์น', price: 120 },
    ],
  },
} satisfies Record<string, Merchant>;

export const FOREIGN_MERCHANTS = {
  ramen: {
    name: { en: 'Ramen Yokocho', th: 'ราเมงโยโกโจ' },
    categoryId: 'food',
    currency: 'JPY',
    charges: 'none',
    products: [
      { en: 'Miso ramen', th: 'มิโซะราเมง', price: 1200 },
      { en: 'Gyoza', th: 'เกี๊ยวซ่า', price: 660 },
    ],
  },
  taxi: {
    name: { en: 'Airport taxi', th: 'แท็กซี่สนามบิน' },
    categoryId: 'transport',
    currency: 'USD',
    charges: 'none',
    products: [
      { en: 'Fare', th: 'ค่าโดยสาร', price: 42 },
      { en: 'Toll', th: 'ค่าทางด่วน', price: 6 },
    ],
  },
} satisfies Record<string, Merchant>;

export type Purchase = Product & { categoryId: string };

/** What the user buys alone and enters as an expense. */
export const PURCHASES = {
  train: {
    en: 'Train pass',
    th: 'บัตรรถไฟฟ้า',
    price: 1100,
    categoryId: 'transport',
  },
  taxi: {
    en: 'Taxi home',
    th: 'แท็กซี่กลับบ้าน',
    price: 220,
    categoryId: 'transport',
  },
  lunch: { en: 'Lunches', th: 'ข้าวกลางวัน', price: 650, categoryId: 'food' },
  dinner: {
    en: 'Family dinner',
    th: 'มื้อเย็นกับที่บ้าน',
    price: 1620,
    categoryId: 'food',
  },
  market: {
    en: 'Fresh market',
    th: 'ตลาดสด',
    price: 840,
    categoryId: 'groceries',
  },
  pharmacy: {
    en: 'Pharmacy',
    th: 'ร้านขายยา',
    price: 185,
    categoryId: 'health',
  },
  shirt: { en: 'T-shirt', th: 'เสื้อยืด', price: 390, categoryId: 'shopping' },
} satisfies Record<string, Purchase>;
