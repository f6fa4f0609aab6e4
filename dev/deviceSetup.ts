import { getAccountToken } from '../src/domain/accountToken';
import type { BillDraft } from '../src/domain/draft/billDraft';
import {
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../src/domain/records/collections';
import type { Services } from '../src/services/Services';
import type { AccountValues } from '../src/store/accountValues/accountValues';
import { writeActiveOwnerId } from '../src/store/persistence/activeOwner';
import { writeAccount } from '../src/store/persistence/writeAccount';
import { generateDemoRecords } from './demoData/generateDemoRecords';
import { SAMPLE_PHOTO_KEY } from './demoData/recentBills';
import type { StandIns } from './standIns/createStandIns';

/** What a phone already holds when the app starts. It is plain JSON. */
export interface DeviceSetup {
  /** Stored under the active account, whatever their `ownerId`. */
  records?: RecordEntry[] | 'demo';
  demoBillCount?: number;
  values?: Partial<AccountValues>;
  draft?: BillDraft;
  isSignedIn?: boolean;
  /** Signs in, then buys the annual plan and has the server verify it. */
  isPremium?: boolean;
}

async function signInTestLogin({
  auth,
  identity,
  storage,
}: Services): Promise<string> {
  const { uid, providerUserIds } = await auth.signIn(
    await identity.requestCredential('google'),
  );
  await writeActiveOwnerId(storage, uid, { values: { providerUserIds } });
  return uid;
}

async function purchasePremium(
  { billing, functions }: Services,
  ownerId: string,
): Promise<Partial<AccountValues>> {
  await billing.purchase('annual', getAccountToken(ownerId));
  return {
    entitlement: await functions.verifyPurchase(await billing.current()),
  };
}

function listEntries(
  { clock, locale }: Services,
  ownerId: string,
  { records = [], demoBillCount }: DeviceSetup,
): RecordEntry[] {
  const isDemo = records === 'demo';
  const entries = isDemo
    ? generateDemoRecords({
        now: clock.now(),
        language: locale.getLanguage(),
        billCount: demoBillCount,
      })
    : records;
  // Otherwise each signed-in scenario would start by uploading hundreds of records.
  const isSynced = isDemo && ownerId !== SIGNED_OUT_OWNER_ID;
  return entries.map(
    ({ collection, record }) =>
      ({
        collection,
        record: {
          ...record,
          ownerId,
          syncState: isSynced ? 'synced' : record.syncState,
        },
      }) as RecordEntry,
  );
}

async function writeSetup(
  { services, settings }: StandIns,
  setup: DeviceSetup,
): Promise<string> {
  const ownerId =
    setup.isSignedIn || setup.isPremium
      ? await signInTestLogin(services)
      : SIGNED_OUT_OWNER_ID;
  const entries = listEntries(services, ownerId, setup);
  const premiumValues = setup.isPremium
    ? await purchasePremium(services, ownerId)
    : {};
  await writeAccount(services.storage, ownerId, {
    entries,
    values: {
      hasRestored: ownerId !== SIGNED_OUT_OWNER_ID,
      ...premiumValues,
      ...setup.values,
    },
    draft: setup.draft,
  });

  const { cameraPhotoUri } = settings.get();
  const usesSamplePhoto =
    setup.draft?.photoKey === SAMPLE_PHOTO_KEY ||
    entries.some(
      ({ collection, record }) =>
        collection === 'bills' && record.photoKey === SAMPLE_PHOTO_KEY,
    );
  if (usesSamplePhoto && cameraPhotoUri !== null) {
    await services.photoStore.put(
      SAMPLE_PHOTO_KEY,
      await services.photoEncoder.encodePhoto(cameraPhotoUri),
    );
  }
  return ownerId;
}

/**
 * Applies `setup` before the app starts, and returns the active `ownerId`.
 * Settings that make calls fail take effect only afterwards.
 */
export async function applyDeviceSetup(
  standIns: StandIns,
  setup: DeviceSetup,
): Promise<string> {
  const { settings, outputs } = standIns;
  const { isOnline, signInOutcome, billingOutcome, faults } = settings.get();
  settings.set({
    isOnline: true,
    signInOutcome: 'succeed',
    billingOutcome: 'succeed',
    faults: {},
  });
  const ownerId = await writeSetup(standIns, setup);
  settings.set({ isOnline, signInOutcome, billingOutcome, faults });
  outputs.set({ calls: [] });
  return ownerId;
}
