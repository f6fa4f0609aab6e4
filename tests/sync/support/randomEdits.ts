import { deleteBill, saveBill } from '../../../src/store/bills/billThunks';
import { saveRecords } from '../../../src/store/records/saveRecords';
import { savePreferences } from '../../../src/store/preferences/preferenceThunks';
import {
  buildBill,
  buildBudget,
  buildCategory,
  buildExpense,
  buildItem,
  buildPerson,
  buildRepayment,
} from '../../support/recordFactories';

/** Few ids, so that phones often edit the same record. */
const SHARED_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

/** `step` makes the content of each edit unique. */
const CONTENT_FACTORIES = {
  budgets: (id, step) => buildBudget({ categoryId: id, limit: step }),
  categories: (id, step) => buildCategory({ id, nameEn: `Category ${step}` }),
  expenses: (id, step) => buildExpense({ id, amount: step }),
  people: (id, step) => buildPerson({ id, name: `Friend ${step}` }),
  repayments: (id, step) => buildRepayment({ id, personId: 'a', amount: step }),
};

/** Returns a thunk that creates, edits or deletes a record. */
export function createRandomEdit(random, step) {
  const isShared = random.pickInteger(1, 3) > 1;
  const id = isShared ? random.pickElement(SHARED_IDS) : `unique-${step}`;
  const deleted = isShared && random.pickInteger(1, 4) === 1;
  const collection = random.pickElement([
    ...Object.keys(CONTENT_FACTORIES),
    ...Array(5).fill('bills'),
    'profiles',
  ]);
  if (collection === 'profiles') {
    return savePreferences({ displayName: `Name ${step}` });
  }
  if (collection === 'bills') {
    const bill = buildBill({
      id,
      items: [buildItem(step)],
      personIds: ['me', 'a'],
    });
    return deleted ? deleteBill(bill) : saveBill(bill);
  }
  const content = { ...CONTENT_FACTORIES[collection](id, step), deleted };
  return saveRecords([{ collection, content }]);
}
