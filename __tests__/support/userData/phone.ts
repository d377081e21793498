import { MemoryTokenStorage } from '../../../dev/fakes/MemoryTokenStorage';
import { createObservable } from '../../../src/helpers/observable.helper';
import { createUserDataServices } from '../../../src/services/userData.service';
import type { ProductSummary } from '../../../src/types/product.type';
import { FakeServer, SIGN_IN_CODE } from './FakeServer';
import { MeteredStorage } from './MeteredStorage';

export const EMAIL = 'ana@example.test';
export const OTHER_EMAIL = 'ben@example.test';

export type Device = ReturnType<typeof createDevice>;
export type Phone = Awaited<ReturnType<typeof launchApp>>;

/** What outlives the app's process. */
export function createDevice(server = new FakeServer()) {
  return {
    server,
    apiUrl: 'https://api.example.test' as string | null,
    storage: new MeteredStorage(),
    tokenStorage: new MemoryTokenStorage(),
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    getTime: () => Date.now(),
  };
}

/** Pass a running phone as `device` to restart its app. */
export async function launchApp(device = createDevice()) {
  const services = await createUserDataServices(device);
  services.serverClient.defaults.adapter = device.server.adapter;
  const getHistory = () => services.history.state.getValue();
  return {
    ...device,
    ...services,
    getHistory,
    getBarcodes: () => getHistory().entries.map(({ barcode }) => barcode),
    getOwner: () => services.profile.household.getValue()[0],
    getMembers: () => services.profile.household.getValue().slice(1),
    getCollections: services.collections.collections.getValue,
    getAccount: services.account.state.getValue,
    getSyncStatus: services.sync.status.getValue,
    signIn: (email = EMAIL) => services.account.verifyCode(email, SIGN_IN_CODE),
  };
}

export async function launchSignedIn(device = createDevice()) {
  const phone = await launchApp(device);
  await phone.signIn();
  return phone;
}

export async function launchTwoPhones() {
  const first = await launchSignedIn();
  return [first, await launchSignedIn(createDevice(first.server))] as const;
}

export async function syncInOrder(...phones: Phone[]) {
  for (const phone of phones) await phone.sync.syncNow();
}

export function buildSummary(
  fields: Partial<ProductSummary> = {},
): ProductSummary {
  return {
    name: 'Oat drink',
    brand: null,
    imageUrl: null,
    kind: 'food',
    light: 'orange',
    score: 60,
    additives: [],
    ...fields,
  };
}

export function getBarcode(index: number) {
  return String(40_000_000 + index);
}

/** An entry with a higher `index` is newer. */
export function buildEntry(index: number) {
  const scannedAt = new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
  return { barcode: getBarcode(index), scannedAt, product: buildSummary() };
}

export function buildItem(index: number) {
  const { scannedAt, ...fields } = buildEntry(index);
  return { ...fields, addedAt: scannedAt };
}

export async function saveEntries(phone: Phone, entryCount: number) {
  for (let index = 0; index < entryCount; index++) {
    await phone.history.saveEntry(buildEntry(index));
  }
}
