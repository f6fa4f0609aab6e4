import { createBillExpense } from '../../src/domain/billExpense';
import { toLocalDate } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import {
  type Collection,
  type RecordByCollection,
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../../src/domain/records/collections';
import type { RecordContent } from '../../src/domain/records/fields';
import type { Person } from '../../src/domain/records/person';
import { createBillFromTemplate } from './billTemplate';
import { createBudgets } from './budgets';
import { ARCHIVED_FRIENDS, FRIENDS } from './catalog';
import { generateManualExpenses } from './expenses';
import { generateOlderBills } from './olderBills';
import { createRandom } from './random';
import { RECENT_BILLS } from './recentBills';
import { generateRepayments } from './repayments';

interface DemoOptions {
  /** The timestamp from which all dates count back. */
  now: number;
  language: Language;
  billCount?: number;
  seed?: number;
}

function createFriends(language: Language): RecordContent<Person>[] {
  return Object.entries({ ...FRIENDS, ...ARCHIVED_FRIENDS }).map(
    ([id, name], colorIndex) => ({
      id,
      deleted: false,
      name: name[language],
      colorIndex,
      archived: id in ARCHIVED_FRIENDS,
    }),
  );
}

/** Returns 13 months of signed-out records, in which only the recent bills are unsettled. */
export function generateDemoRecords({
  now,
  language,
  billCount = 100,
  seed = 1,
}: DemoOptions): RecordEntry[] {
  const random = createRandom(seed);
  const today = toLocalDate(now);
  const metadata = {
    ownerId: SIGNED_OUT_OWNER_ID,
    updatedAt: now,
    syncState: 'local',
  } as const;

  function createEntries<C extends Collection>(
    collection: C,
    contents: RecordContent<RecordByCollection[C]>[],
  ): RecordEntry[] {
    return contents.map(
      content =>
        ({
          collection,
          record: { ...content, ...metadata },
        }) as unknown as RecordEntry,
    );
  }

  const bills = [
    ...RECENT_BILLS,
    ...generateOlderBills(random, billCount - RECENT_BILLS.length),
  ]
    .slice(0, billCount)
    .map((template, index) => ({
      ...createBillFromTemplate(
        template,
        `demo-bill-${index}`,
        today,
        language,
      ),
      ...metadata,
    }));
  const olderBills = bills.slice(RECENT_BILLS.length);

  return [
    ...createEntries('people', createFriends(language)),
    ...createEntries('bills', bills),
    ...createEntries('expenses', bills.map(createBillExpense)),
    ...createEntries(
      'expenses',
      generateManualExpenses(random, today, language),
    ),
    ...createEntries('budgets', createBudgets(today)),
    ...createEntries(
      'repayments',
      generateRepayments(random, olderBills, language),
    ),
  ];
}
