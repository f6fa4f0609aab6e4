/** The seed fixes the operations. Requests run concurrently, so the expectations hold for any interleaving. */
import { createRandom } from '../../dev/demoData/random';
import { createBillExpense } from '../../src/domain/billExpense';
import { COLLECTIONS } from '../../src/domain/records/collections';
import { ServiceError } from '../../src/services/ServiceError';
import { readAccount } from '../../src/store/persistence/readAccount';
import { createRecordTable } from '../../src/store/records/recordTables';
import { syncNow } from '../../src/store/sync/syncThunks';
import { TEST_NOW } from '../support/testDevice';
import {
  readCloudRecords,
  startPhone,
  startSecondPhone,
  syncPhones,
} from './support/phone';
import { createRandomEdit } from './support/randomEdits';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATION_COUNT = 500;
const CLOCK_SKEWS_MS = [0, 0, -3_600_000, 20_000, 100_000_000_000];

/** Drops `percentage` of a method's requests, and as many responses, while `network.isLossy`. */
function injectPacketLoss(service, methodName, percentage, network) {
  const method = service[methodName];
  function dropRandomly(part) {
    if (network.isLossy && network.random.pickInteger(1, 100) <= percentage) {
      network.drops.add(`${methodName} ${part}`);
      throw new ServiceError('unavailable', `The ${part} was dropped`);
    }
  }
  service[methodName] = async (...args) => {
    dropRandomly('request');
    const response = await method(...args);
    dropRandomly('response');
    return response;
  };
}

/** Appends each version that a save writes to `versionsByPath`, under `collection/id`. */
function recordSavedVersions(storage, versionsByPath) {
  const { setMany } = storage;
  storage.setMany = textByKey => {
    for (const [key, text] of Object.entries(textByKey)) {
      const { data } = JSON.parse(text);
      if (data?.syncState === 'local') {
        const path = key.split('/').slice(-2).join('/');
        versionsByPath.set(path, [...(versionsByPath.get(path) ?? []), data]);
      }
    }
    return setMany(textByKey);
  };
}

async function runRandomOperations(phones, random) {
  const skewsMs = phones.map(() => 0);
  for (let step = 1; step <= OPERATION_COUNT; step += 1) {
    const index = random.pickInteger(0, phones.length - 1);
    const { settings, store, restart } = phones[index];
    settings.set({ now: TEST_NOW + step * 1000 + skewsMs[index] });
    const percentile = random.pickInteger(1, 100);
    if (percentile <= 80) {
      await store.dispatch(createRandomEdit(random, step));
    } else if (percentile <= 87) {
      await store.dispatch(syncNow());
    } else if (percentile <= 90) {
      // Not awaited, so that the next operations overlap this sync.
      store.dispatch(syncNow());
    } else if (percentile <= 95) {
      settings.set({ isOnline: random.pickInteger(1, 3) > 1 });
    } else if (percentile <= 97) {
      phones[index] = await restart();
    } else {
      skewsMs[index] = random.pickElement(CLOCK_SKEWS_MS);
    }
  }
}

function listLatestVersions(versions) {
  const latestTime = Math.max(...versions.map(({ updatedAt }) => updatedAt));
  return versions
    .filter(({ updatedAt }) => updatedAt === latestTime)
    .map(version => ({ ...version, syncState: 'synced' }));
}

describe(`three phones after random operations (seed ${SEED})`, () => {
  const network = {
    isLossy: true,
    random: createRandom(-SEED),
    drops: new Set(),
  };
  const versionsByPath = new Map();
  let phones;
  let records;

  beforeAll(async () => {
    const first = await startPhone();
    phones = [
      first,
      await startSecondPhone(first),
      await startSecondPhone(first),
    ];
    for (const { services } of phones) {
      injectPacketLoss(services.database, 'pushRecords', 25, network);
      injectPacketLoss(services.database, 'pullRecords', 2, network);
      recordSavedVersions(services.storage, versionsByPath);
    }

    await runRandomOperations(phones, createRandom(SEED));
    network.isLossy = false;
    await syncPhones(...phones, ...phones);
    records = phones[0].store.getState().records;
  });

  test('have saved over 100 records on a lossy network', () => {
    expect(network.drops.size).toBeGreaterThan(2);
    expect(versionsByPath.size).toBeGreaterThan(100);
  });

  test('display the same records', () => {
    for (const { store } of phones) {
      expect(store.getState().records).toEqual(records);
    }
  });

  test('have stored the records that they display', async () => {
    for (const { services, store } of phones) {
      const { ownerId } = store.getState().session;
      const stored = await readAccount(services.storage, ownerId);
      expect(stored.records).toEqual(records);
    }
  });

  test.each(COLLECTIONS)('have the same %s as the cloud', async collection => {
    const cloudRecords = await readCloudRecords(phones[0], collection);
    expect(createRecordTable(cloudRecords)).toEqual(records[collection]);
  });

  test('have the latest saved version of every record', () => {
    for (const [path, versions] of versionsByPath) {
      const [collection, id] = path.split('/');
      expect(listLatestVersions(versions)).toContainEqual(
        records[collection].get(id),
      );
    }
  });

  test("have each bill's own version of its expense", () => {
    for (const expense of [...records.bills.values()].map(createBillExpense)) {
      expect(records.expenses.get(expense.id)).toMatchObject(expense);
    }
  });
});
