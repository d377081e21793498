import { buildError } from '../../support/userData/FakeServer';
import {
  FakeWebSocket,
  installFakeTimersAndSockets,
} from '../../support/userData/FakeWebSocket';
import {
  createDevice,
  EMAIL,
  launchApp,
  launchSignedIn,
  saveEntries,
} from '../../support/userData/phone';

installFakeTimersAndSockets();

async function startSignedIn() {
  const phone = await launchSignedIn();
  const stop = phone.start();
  await jest.advanceTimersByTimeAsync(0);
  phone.server.requests.length = 0;
  return { ...phone, stop };
}

async function startWithServerDown() {
  const phone = await startSignedIn();
  phone.server.overrides.set('PUT /sync', () =>
    buildError(503, 'service_unavailable'),
  );
  await saveEntries(phone, 1);
  return phone;
}

test('quick edits are sent in one request', async () => {
  const phone = await startSignedIn();
  await saveEntries(phone, 3);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(phone.server.getRequests('PUT /sync')).toHaveLength(1);
  expect(phone.server.getRecords(EMAIL)).toHaveLength(3);
});

test('an edit made during a pull is sent afterwards', async () => {
  const phone = await startSignedIn();
  phone.server.runBeforeReply('GET /sync', () => saveEntries(phone, 1));
  await phone.sync.syncNow();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(phone.server.getRecords(EMAIL)).toHaveLength(1);
});

test('signing in starts the upload', async () => {
  const phone = await launchApp();
  phone.start();
  await saveEntries(phone, 2);
  await phone.signIn();
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.server.getRecords(EMAIL)).toHaveLength(2);
});

test('offline edits wait, and are sent when the connection returns', async () => {
  const phone = await startSignedIn();
  phone.isOnline.setValue(false);
  await saveEntries(phone, 2);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.server.requests).toEqual([]);
  expect(phone.getSyncStatus()).toMatchObject({
    phase: 'offline',
    unsentEditCount: 2,
  });

  phone.isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.getSyncStatus()).toMatchObject({
    phase: 'idle',
    unsentEditCount: 0,
  });
});

test('returning to the foreground pulls', async () => {
  const { isForeground, server } = await startSignedIn();
  isForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(0);
  server.requests.length = 0;

  isForeground.setValue(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.requests).toMatchObject([{ route: 'GET /sync' }]);
});

test('retries back off while the server is down', async () => {
  const { server } = await startWithServerDown();
  await jest.advanceTimersByTimeAsync(60_000);
  // The delays are 2, 4, 8, 16 and 32 seconds, or down to half of each.
  expect([5, 6]).toContain(server.requests.length);
});

test('sync recovers within a minute of the end of a long outage', async () => {
  const { server, getSyncStatus } = await startWithServerDown();
  await jest.advanceTimersByTimeAsync(3_600_000);
  server.overrides.clear();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getSyncStatus()).toMatchObject({ phase: 'idle', unsentEditCount: 0 });
});

test('an expired session makes no further request', async () => {
  const phone = await startSignedIn();
  phone.server.accountsByToken.clear();
  await saveEntries(phone, 1);
  await jest.runAllTimersAsync();
  expect(phone.server.requests).toHaveLength(1);
});

test('stopping cancels the pending retry', async () => {
  const { stop } = await startWithServerDown();
  await jest.advanceTimersByTimeAsync(500);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a build without a server keeps its data and opens no connection', async () => {
  const phone = await launchApp({ ...createDevice(), apiUrl: null });
  phone.start();
  await saveEntries(phone, 1);
  await phone.sync.syncNow();
  expect(phone.getBarcodes()).toHaveLength(1);
  expect([...phone.server.requests, ...FakeWebSocket.instances]).toEqual([]);
});
