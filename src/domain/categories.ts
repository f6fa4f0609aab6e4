import type { Language } from './language';

/** What built-in and custom categories have in common. */
export interface Category {
  id: string;
  nameTh: string;
  nameEn: string;
  icon: string;
  colorIndex: number;
  builtIn: boolean;
}

export const DEFAULT_CATEGORY_ID = 'food';
/** Expenses of a deleted category count under this one. */
export const OTHER_CATEGORY_ID = 'other';

/** Constants, not records: they cannot be edited, so they never sync. */
export const BUILT_IN_CATEGORIES: readonly Category[] = [
  {
    id: DEFAULT_CATEGORY_ID,
    nameEn: 'Food',
    nameTh: 'อาหาร',
    icon: 'utensils',
  },
  {
    id: 'groceries',
    nameEn: 'Groceries',
    nameTh: 'ของเข้าบ้าน',
    icon: 'shopping-basket',
  },
  {
    id: 'transport',
    nameEn: 'Transport',
    nameTh: 'เดินทาง',
    icon: 'tram-front',
  },
  {
    id: 'entertainment',
    nameEn: 'Entertainment',
    nameTh: 'บันเทิง',
    icon: 'ticket',
  },
  { id: 'drinks', nameEn: 'Drinks', nameTh: 'เครื่องดื่ม', icon: 'coffee' },
  { id: 'travel', nameEn: 'Travel', nameTh: 'ท่องเที่ยว', icon: 'plane' },
  { id: 'shopping', nameEn: 'Shopping', nameTh: 'ช้อปปิ้ง', icon: 'shopping-bag' },
  { id: 'health', nameEn: 'Health', nameTh: 'สุขภาพ', icon: 'heart-pulse' },
  { id: 'housing', nameEn: 'Housing', nameTh: 'ค่าบ้านและน้ำไฟ', icon: 'house' },
  { id: OTHER_CATEGORY_ID, nameEn: 'Other', nameTh: 'อื่น ๆ', icon: 'shapes' },
].map((category, colorIndex) => ({ ...category, colorIndex, builtIn: true }));

export function getCategoryName(
  category: Category,
  language: Language,
): string {
  return language === 'th' ? category.nameTh : category.nameEn;
}
