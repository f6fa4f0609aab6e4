/** The real SDK's errors for failures of the network, which `fetch` is made to produce. */
import { SCAN_TIMEOUT_MS } from '../../../src/domain/scan';
import { buildEntry } from '../support/entries';
import { signInPhone } from '../support/phone';

let phone;

beforeEach(async () => {
  phone = await signInPhone();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const scanReceipt = () => phone.functions.scanReceipt({});

const REQUESTS = [
  [
    'pushRecords',
    60_000,
    () =>
      phone.database.pushRecords([
        buildEntry('people', { ownerId: phone.uid }),
      ]),
  ],
  [
    'pullRecords',
    60_000,
    () => phone.database.pullRecords(phone.uid, 'bills', null),
  ],
  ['getEntitlement', 30_000, () => phone.database.getEntitlement(phone.uid)],
  ['scanReceipt', SCAN_TIMEOUT_MS, scanReceipt],
];

describe.each(REQUESTS)('%s', (_name, timeoutMs, sendRequest) => {
  test('reports a dropped connection as unavailable', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));

    await expect(sendRequest()).rejects.toMatchObject({
      name: 'ServiceError',
      code: 'unavailable',
    });
  });

  test(`times out after ${timeoutMs} ms without a response`, async () => {
    jest.useFakeTimers();
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    const handleError = jest.fn();
    sendRequest().catch(handleError);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'timeout' }),
    );
  });
});

test.each([
  [429, 'Rate exceeded.', 'rateLimit'],
  [
    429,
    '{"error":{"status":"RESOURCE_EXHAUSTED","details":{"reason":"rateLimit"}}}',
    'rateLimit',
  ],
  [
    429,
    '{"error":{"status":"RESOURCE_EXHAUSTED","details":{"reason":"photoQuota"}}}',
    'photoQuota',
  ],
  [400, '{"error":{"status":"INVALID_ARGUMENT"}}', 'invalidRequest'],
  [403, '{"error":{"status":"PERMISSION_DENIED"}}', 'denied'],
  [404, 'Page not found', 'unavailable'],
  [503, 'Service unavailable', 'unavailable'],
  [504, 'Upstream timeout', 'timeout'],
  [200, '<html>Wi-Fi login</html>', 'unavailable'],
  [200, '{"result":{"items":"invalid"}}', 'unknown'],
])(
  'a callable response %d %s is reported as %s',
  async (status, body, expected) => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response(body, { status }));

    await expect(scanReceipt()).rejects.toMatchObject({ code: expected });
  },
);

test('a refused push does not log the records', async () => {
  const warn = jest.spyOn(console, 'warn');
  const entry = buildEntry('bills', { ownerId: 'another-user' });

  await expect(phone.database.pushRecords([entry])).rejects.toThrow();

  expect(warn).not.toHaveBeenCalled();
});
