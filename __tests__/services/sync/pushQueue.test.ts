import type { Mutation } from '../../../src/api/schema';
import { buildError, type FakeServer } from '../../support/userData/FakeServer';
import {
  buildEntry,
  EMAIL,
  getBarcode,
  launchApp,
  launchSignedIn,
  saveEntries,
  syncInOrder,
} from '../../support/userData/phone';

const REFUSED_BARCODE = getBarcode(1);

async function launchWithQueue(entryCount: number) {
  const phone = await launchSignedIn();
  await saveEntries(phone, entryCount);
  return phone;
}

function getBatches(server: FakeServer) {
  return server.getRequests('PUT /sync').map(({ body }) => body.mutations);
}

function isRefused({ record }: Mutation) {
  return record.type === 'historyEntry' && record.barcode === REFUSED_BARCODE;
}

function refuseEntry(server: FakeServer, { hasIndexes = true } = {}) {
  server.overrides.set('PUT /sync', request => {
    const index = request.body.mutations.findIndex(isRefused);
    if (index < 0) return server.handleRequest(request);
    return buildError(
      422,
      'invalid_request',
      hasIndexes ? { mutationIndexes: [index] } : {},
    );
  });
}

test('sends the queue in order and in batches of 500, also after a restart', async () => {
  const { sync, server } = await launchApp(await launchWithQueue(502));
  await sync.syncNow();
  expect(getBatches(server).map(batch => batch.length)).toEqual([500, 2]);
  expect(getBatches(server)[1]).toMatchObject([
    { record: buildEntry(500) },
    { record: buildEntry(501) },
  ]);
});

test('removes confirmed mutations from storage', async () => {
  const { sync, storage, getSyncStatus } = await launchWithQueue(3);
  await sync.syncNow();
  expect(getSyncStatus()).toMatchObject({ phase: 'idle', unsentEditCount: 0 });
  expect(storage.findKeys('/mutation')).toEqual([]);
});

test('retries with the same mutation ids after a lost response', async () => {
  const phone = await launchWithQueue(2);
  phone.server.runBeforeReply('PUT /sync', () =>
    Promise.reject(new Error('Connection reset')),
  );
  await phone.sync.syncNow();
  await (await launchApp(phone)).sync.syncNow();

  const [firstAttempt, retry] = getBatches(phone.server);
  expect(retry).toHaveLength(2);
  expect(retry).toEqual(firstAttempt);
});

test.each([
  ['a 503', buildError(503, 'service_unavailable')],
  ['a 429', buildError(429, 'rate_limited')],
  ["a proxy's 404", { status: 404, data: '<html>' }],
  ["a proxy's 401", { status: 401, data: '<html>' }],
  ["a captive portal's 200", { status: 200, data: '<html>' }],
])('keeps the queue after %s', async (_, reply) => {
  const { sync, server, getSyncStatus } = await launchWithQueue(2);
  server.overrides.set('PUT /sync', () => reply);
  await sync.syncNow();
  expect(getSyncStatus()).toEqual({
    phase: 'retrying',
    unsentEditCount: 2,
    refusedRecordCount: 0,
    lastSyncedAt: null,
  });
});

test('splits a batch whose body is too large', async () => {
  const { sync, server } = await launchWithQueue(5);
  server.overrides.set('PUT /sync', request =>
    request.body.mutations.length > 2
      ? { status: 413 }
      : server.handleRequest(request),
  );
  await sync.syncNow();
  expect(server.getRecords(EMAIL)).toMatchObject(
    [0, 1, 2, 3, 4].map(buildEntry),
  );
});

describe('a refused record', () => {
  test.each([true, false])(
    'does not block the queue (mutationIndexes given: %s)',
    async hasIndexes => {
      const { sync, server } = await launchWithQueue(4);
      refuseEntry(server, { hasIndexes });
      await sync.syncNow();
      expect(server.getRecords(EMAIL)).toMatchObject([0, 2, 3].map(buildEntry));
    },
  );

  test('stays on the phone and is counted, also after a restart', async () => {
    const phone = await launchWithQueue(2);
    refuseEntry(phone.server);
    await phone.sync.syncNow();

    const { getBarcodes, getSyncStatus } = await launchApp(phone);
    expect(getBarcodes()).toContain(REFUSED_BARCODE);
    expect(getSyncStatus()).toMatchObject({
      unsentEditCount: 0,
      refusedRecordCount: 1,
    });
  });

  test("is not overwritten by the server's older version", async () => {
    const phone = await launchWithQueue(2);
    const rescan = { ...buildEntry(9), barcode: REFUSED_BARCODE };
    phone.server.runBeforeReply('PUT /sync', async () => {
      refuseEntry(phone.server);
      await phone.history.saveEntry(rescan);
    });
    await syncInOrder(phone, phone);
    expect(phone.getHistory().entries[0]).toEqual(rescan);
  });

  test('is no longer counted once a later edit of it is accepted', async () => {
    const { sync, server, history, getSyncStatus } = await launchWithQueue(2);
    refuseEntry(server);
    await sync.syncNow();
    server.overrides.clear();
    await history.saveEntry(buildEntry(1));
    await sync.syncNow();
    expect(getSyncStatus().refusedRecordCount).toBe(0);
  });

  test('is no longer counted once the user deletes it', async () => {
    const { sync, server, history, getSyncStatus } = await launchWithQueue(2);
    refuseEntry(server);
    await sync.syncNow();
    await history.deleteEntry(REFUSED_BARCODE);
    await sync.syncNow();
    expect(getSyncStatus().refusedRecordCount).toBe(0);
  });
});
