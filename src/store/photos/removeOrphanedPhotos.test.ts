import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildDraft,
} from '../../../tests/support/recordFactories';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { writeAccount } from '../persistence/writeAccount';

const photoKey = 'receipt';

async function listFilesAfterRestart(ownerId, changes) {
  const { services, restart } = await createTestStore();
  await services.photoStore.put(photoKey, 'anBlZw==');
  await services.photoStore.put('orphan', 'anBlZw==');
  await writeAccount(services.storage, ownerId, changes);
  await restart();
  await flushPromises();
  return services.photoStore.listKeys();
}

describe.each([
  ['the active account', SIGNED_OUT_OWNER_ID],
  ['another account', 'user1'],
])('start-up removes an orphan, and in %s keeps', (_, ownerId) => {
  test.each([
    ['a bill', { entries: buildBillEntries({ photoKey }) }],
    [
      'a bill that fails validation',
      { entries: buildBillEntries({ photoKey, date: 'invalid' }) },
    ],
    ['the draft', { draft: buildDraft({ photoKey }) }],
    [
      'a deferred draft',
      { values: { deferredDrafts: [buildDraft({ photoKey })] } },
    ],
  ])('the photo of %s', async (_title, changes) => {
    expect(await listFilesAfterRestart(ownerId, changes)).toEqual([photoKey]);
  });
});
