import { getLocalDate } from '../src/helpers/date.helper';
import { createObservable } from '../src/helpers/observable.helper';
import { createUserDataServices } from '../src/services/userData.service';
import { createDeviceStores } from '../src/storage/deviceStores';
import type { ProductSummary } from '../src/types/product.type';
import { type MemberProfile, OWNER_ID } from '../src/types/profile.type';
import type {
  HistoryEntry,
  LabelResult,
  ProfileService,
} from '../src/types/userData.type';
import { MemoryTokenStorage } from './fakes/MemoryTokenStorage';
import { MemoryStorage } from './MemoryStorage';

type AlertSettings = Partial<
  Pick<MemberProfile, 'allergens' | 'diets' | 'avoidTerms'>
>;

/** What a user who has finished onboarding has on the phone. */
export interface StorageSeed extends AlertSettings {
  /** Alert settings by member name. */
  members?: Record<string, AlertSettings>;
  history?: HistoryEntry[];
  /** Products by collection name. */
  collections?: Record<string, HistoryEntry[]>;
  labelResults?: LabelResult[];
  todayScanCount?: number;
}

/** Builds "Food <number>", scanned `number` seconds ago unless `scannedAt` is given. */
export function buildHistoryEntry(
  number: number,
  product: Partial<ProductSummary> = {},
  scannedAt = new Date(Date.now() - number * 1000),
): HistoryEntry {
  return {
    barcode: String(5_000_000_000_000 + number),
    scannedAt: scannedAt.toISOString(),
    product: {
      name: `Food ${number}`,
      brand: null,
      imageUrl: null,
      kind: 'food',
      light: 'green',
      score: 90,
      additives: [],
      ...product,
    },
  };
}

/** Builds "Food 1" to "Food <entryCount>", newest first. */
export function buildHistory(entryCount: number): HistoryEntry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildHistoryEntry(index + 1),
  );
}

/** Builds the result for an unnamed food that no database has. */
export function buildLabelResult(
  barcode: string,
  ingredientsText: string,
): LabelResult {
  return {
    barcode,
    ingredientsText,
    kind: 'food',
    name: null,
    hasDatabaseRecord: false,
  };
}

async function saveAlertSettings(
  profile: ProfileService,
  memberId: string,
  { allergens = [], diets = [], avoidTerms = [] }: AlertSettings,
): Promise<void> {
  for (const allergen of allergens)
    await profile.setAllergen(memberId, allergen, true);
  for (const diet of diets) await profile.setDiet(memberId, diet, true);
  for (const term of avoidTerms) await profile.addAvoidTerm(memberId, term);
}

/** Returns the storage entries that the app's own services write for `seed`. */
export async function buildStorageEntries(
  seed: StorageSeed = {},
): Promise<Record<string, string>> {
  const storage = new MemoryStorage();
  const stores = createDeviceStores(storage);
  const { profile, history, collections, labelResults } =
    await createUserDataServices({
      storage,
      tokenStorage: new MemoryTokenStorage(),
      apiUrl: null,
      isOnline: createObservable(false),
      isForeground: createObservable(true),
    });

  await stores.onboarding.writeValue({
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  await stores.scanCounter.writeValue({
    dateLocal: getLocalDate(Date.now()),
    count: seed.todayScanCount ?? 0,
  });
  await saveAlertSettings(profile, OWNER_ID, seed);
  for (const [name, settings] of Object.entries(seed.members ?? {})) {
    await saveAlertSettings(profile, await profile.addMember(name), settings);
  }
  for (const entry of [...(seed.history ?? [])].reverse())
    await history.saveEntry(entry);
  for (const result of seed.labelResults ?? [])
    await labelResults.saveResult(result);
  for (const [name, entries] of Object.entries(seed.collections ?? {})) {
    const collectionId = await collections.createCollection(name);
    for (const { barcode, scannedAt, product } of entries) {
      await collections.saveItem(collectionId, {
        barcode,
        addedAt: scannedAt,
        product,
      });
    }
  }
  return Object.fromEntries(storage.entries);
}
