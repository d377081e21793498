import WebSocket from 'ws';
import { startCluster, type Cluster } from '../../../benchmarks/sync/cluster';
import { listViolations, runSchedule } from '../../../benchmarks/sync/schedule';
import { buildLabelResult } from '../../../dev/storageSeed';
import { MAX_INGREDIENTS_LENGTH } from '../../../src/analysis/limits';
import { createUserDataServices } from '../../../src/services/userData.service';
import type { Observable } from '../../../src/types/observable.type';
import { OWNER_ID } from '../../../src/types/profile.type';
import {
  buildEntry,
  buildSummary,
  createDevice,
  getBarcode,
} from '../../support/userData/phone';

const CLUSTER_TIMEOUT_MS = 180_000;

let cluster: Cluster;

beforeAll(async () => {
  // Node 20 has no global WebSocket.
  Object.assign(globalThis, { WebSocket });
  cluster = await startCluster('sync_test');
}, CLUSTER_TIMEOUT_MS);

afterAll(() => cluster?.stop());

async function launchPhone(apiUrl: string, email: string) {
  const services = await createUserDataServices({ ...createDevice(), apiUrl });
  await cluster.signIn(services.account, email);
  return services;
}

/** Each phone uses its own API process. */
async function launchTwoPhones(email: string) {
  const first = await launchPhone(cluster.apiUrls[0], email);
  return [first, await launchPhone(cluster.apiUrls[1], email)] as const;
}

function waitForChange(source: Pick<Observable<unknown>, 'subscribe'>) {
  return new Promise<void>(resolve => source.subscribe(resolve));
}

test.each([1, 2, 3, 4, 5])(
  'three phones converge and lose nothing in schedule %i',
  async seed => {
    expect(listViolations(await runSchedule(cluster, seed))).toEqual([]);
  },
);

test('an edit reaches a connected phone without a manual sync', async () => {
  const [first, second] = await launchTwoPhones('live@labelight.test');
  const stop = second.start();
  await waitForChange(second.entitlementApi);
  await second.sync.syncNow();

  await first.profile.setAllergen(OWNER_ID, 'milk', true);
  await Promise.all([
    waitForChange(second.profile.household),
    first.sync.syncNow(),
  ]);
  stop();
  expect(second.profile.household.getValue()[0].allergens).toEqual(['milk']);
});

test('a connected phone learns that its account was deleted', async () => {
  const [first, second] = await launchTwoPhones('deleted@labelight.test');
  const stop = second.start();
  await waitForChange(second.entitlementApi);
  await second.sync.syncNow();

  await Promise.all([
    waitForChange(second.account.state),
    first.account.deleteAccount(),
  ]);
  stop();
  expect(second.account.state.getValue()).toEqual({
    status: 'signed_out',
    wasDeletedElsewhere: true,
  });
});

test('the server accepts the longest and oddest text that the app stores', async () => {
  const [first, second] = await launchTwoPhones('limits@labelight.test');
  const name = `\0${'🥜'.repeat(40)}\ud83e`;
  const product = buildSummary({
    name: name.repeat(10),
    brand: '\0',
    additives: Array(150).fill('E150d'),
  });
  await first.profile.addAvoidTerm(await first.profile.addMember(name), name);
  await first.collections.createCollection(name);
  await first.history.saveEntry({ ...buildEntry(0), product });

  await first.sync.syncNow();
  await second.sync.syncNow();

  expect(first.sync.status.getValue()).toMatchObject({
    unsentEditCount: 0,
    refusedRecordCount: 0,
  });
  expect(second.profile.household.getValue()).toEqual(
    first.profile.household.getValue(),
  );
});

test("a queue larger than the server's body limit is sent", async () => {
  const { labelResults, sync } = await launchPhone(
    cluster.apiUrls[0],
    'large@labelight.test',
  );
  const ingredientsText = 'é'.repeat(MAX_INGREDIENTS_LENGTH);
  for (let index = 0; index < 120; index++) {
    await labelResults.saveResult(
      buildLabelResult(getBarcode(index), ingredientsText),
    );
  }
  await sync.syncNow();
  expect(sync.status.getValue()).toMatchObject({
    phase: 'idle',
    unsentEditCount: 0,
    refusedRecordCount: 0,
  });
});

test('a new account has the free entitlement', async () => {
  const { entitlementApi } = await launchPhone(
    cluster.apiUrls[0],
    'free@labelight.test',
  );
  expect(await entitlementApi.fetchEntitlement()).toMatchObject({
    isPremium: false,
    plan: 'none',
  });
});
