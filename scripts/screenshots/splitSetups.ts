import { LOCAL_MERCHANTS } from '../../dev/demoData/catalog';
import type { Language } from '../../src/domain/language';
import { MAX_NAME_LENGTH } from '../../src/domain/limits';
import { ME_PERSON_ID } from '../../src/domain/records/person';
import {
  buildDraft,
  buildDraftItem,
  buildPerson,
} from '../../tests/support/recordFactories';
import type { ScenarioSetup } from './scenario';

const NAMES = {
  en: 'Ploy Nat Ben Fah Golf Kwan Jay Namwan Ton June Mint Oat Pim Tee Bow Earth Nan Kai Aom'.split(
    ' ',
  ),
  th: 'พลอย นัท เบน ฟ้า กอล์ฟ ขวัญ เจ น้ำหวาน ต้น จูน มิ้นท์ โอ๊ต พิม ตี๋ โบว์ เอิร์ธ แนน ไก่ อ้อม'.split(
    ' ',
  ),
};
export const LONG_NAME = 'พี่ณัฏฐ์ธัญญา ศรีสุวรรณภูมิพิพัฒน์กุลวงศ์ใหญ่'.slice(
  0,
  MAX_NAME_LENGTH,
);
const LONG_ITEM_NAME = 'ปลากะพงทอดน้ำปลากับยำมะม่วงและน้ำจิ้มซีฟู้ดสูตรพิเศษของร้าน';

interface GroupOptions {
  personCount: number;
  itemCount: number;
  /** The items from this index on are unassigned. */
  assignedCount: number;
  hasLongNames?: boolean;
}

/** A phone with an unfinished bill for a large group. */
export function buildGroupSetup(
  language: Language,
  { personCount, itemCount, assignedCount, hasLongNames = false }: GroupOptions,
): ScenarioSetup {
  const names = hasLongNames
    ? [LONG_NAME, ...NAMES[language]]
    : NAMES[language];
  const friends = Array.from({ length: personCount - 1 }, (_, index) =>
    buildPerson({
      name: names[index] ?? `${names[index % names.length]} ${index}`,
      colorIndex: index,
    }),
  );
  const personIds = [ME_PERSON_ID, ...friends.map(friend => friend.id)];
  const products = Object.values(LOCAL_MERCHANTS).flatMap(
    merchant => merchant.products,
  );
  const items = Array.from({ length: itemCount }, (_, index) => {
    const product = products[index % products.length];
    const assignees = [personIds, personIds.slice(1, 2), personIds.slice(1, 4)][
      index % 3
    ];
    return buildDraftItem(String(product.price * 3), {
      name:
        hasLongNames && index % 2 === 0 ? LONG_ITEM_NAME : product[language],
      quantityText: '3',
      assignments:
        index < assignedCount
          ? assignees.map(personId => ({ personId, weight: 1 }))
          : [],
    });
  });
  return {
    records: friends.map(record => ({ collection: 'people', record })),
    draft: buildDraft({ items, personIds }),
  };
}
