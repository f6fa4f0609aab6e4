import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import * as v from 'valibot';
import {
  findPlan,
  type ProductIds,
  type PurchaseVerifier,
  type Subscription,
} from './PurchaseVerifier';

/**
 * App Review and TestFlight buy in the sandbox. The library skips the signature
 * check in its other two environments, so they must never be listed here.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const NOT_FOUND_ERRORS: APIException['apiError'][] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** A subscription id is `{environment}/{originalTransactionId}`. */
const subscriptionIdSchema = v.tuple([v.picklist(ENVIRONMENTS), v.string()]);

interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  productIds: ProductIds;
  rootCertificate: Buffer;
  /** Asks the issuer (OCSP) whether a signing certificate is revoked. */
  enableOnlineChecks: boolean;
  createClient(environment: Environment): AppStoreServerAPIClient;
}

function createSignatureVerifier(
  settings: AppStoreSettings,
  environment: Environment,
): SignedDataVerifier {
  return new SignedDataVerifier(
    [settings.rootCertificate],
    settings.enableOnlineChecks,
    environment,
    settings.bundleId,
    settings.appAppleId,
  );
}

function isInvalidToken(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** Only the id is taken from the app's transaction, which may predate a renewal or a refund. */
async function getSubscriptionId(
  settings: AppStoreSettings,
  signedTransaction: string,
): Promise<string | null> {
  for (const environment of ENVIRONMENTS) {
    const verifier = createSignatureVerifier(settings, environment);
    try {
      const { originalTransactionId } =
        await verifier.verifyAndDecodeTransaction(signedTransaction);
      return `${environment}/${originalTransactionId}`;
    } catch (error) {
      if (!isInvalidToken(error)) {
        throw error;
      }
    }
  }
  return null;
}

async function fetchLastTransaction(
  client: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(
      originalTransactionId,
    );
    return groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (
      error instanceof APIException &&
      NOT_FOUND_ERRORS.includes(error.apiError)
    ) {
      return undefined;
    }
    throw error;
  }
}

async function getSubscription(
  settings: AppStoreSettings,
  subscriptionId: string,
): Promise<Subscription | null> {
  const [environment, originalTransactionId] = v.parse(
    subscriptionIdSchema,
    subscriptionId.split('/'),
  );
  const client = settings.createClient(environment);
  const item = await fetchLastTransaction(client, originalTransactionId);
  if (item === undefined) {
    return null;
  }

  const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = item;
  const verifier = createSignatureVerifier(settings, environment);
  const { productId, expiresDate, revocationDate, appAccountToken } =
    await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const plan = findPlan(settings.productIds, productId);
  if (plan === null) {
    return null;
  }

  const accountToken = appAccountToken?.toLowerCase();
  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal =
      await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    const expiresAt = renewal.gracePeriodExpiresDate ?? null;
    return { entitlement: { active: true, plan, expiresAt }, accountToken };
  }
  const active = status === Status.ACTIVE && revocationDate === undefined;
  return {
    entitlement: { active, plan, expiresAt: expiresDate ?? null },
    accountToken,
  };
}

export function createAppStoreVerifier(
  settings: AppStoreSettings,
): PurchaseVerifier {
  return {
    getSubscriptionId: token => getSubscriptionId(settings, token),
    getSubscription: subscriptionId =>
      getSubscription(settings, subscriptionId),
  };
}
