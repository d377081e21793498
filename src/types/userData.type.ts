import type { Observable } from './observable.type';
import type { ProductKind, ProductSummary } from './product.type';
import type { Allergen, Diet, Household } from './profile.type';

// An edit resolves once it is stored. When storage fails, it rejects and changes nothing.

export interface ProfileService {
  household: Observable<Household>;
  setAllergen(
    memberId: string,
    allergen: Allergen,
    isSelected: boolean,
  ): Promise<void>;
  setDiet(memberId: string, diet: Diet, isSelected: boolean): Promise<void>;
  addAvoidTerm(memberId: string, term: string): Promise<void>;
  removeAvoidTerm(memberId: string, term: string): Promise<void>;
  /** Resolves to the new member's id. */
  addMember(name: string): Promise<string>;
  renameMember(memberId: string, name: string): Promise<void>;
  removeMember(memberId: string): Promise<void>;
}

export interface HistoryEntry {
  barcode: string;
  scannedAt: string;
  product: ProductSummary;
}

export interface HistoryState {
  /** Newest first. Until `isComplete`, only the newest entries, and more than 20. */
  entries: readonly HistoryEntry[];
  isComplete: boolean;
}

export interface HistoryService {
  state: Observable<HistoryState>;
  /** Reads the older entries, after which `state` is complete. */
  loadAll(): Promise<void>;
  /** Adds the entry, or replaces the one with its barcode. Also undoes a deletion. */
  saveEntry(entry: HistoryEntry): Promise<void>;
  /** Replaces the summary of an existing entry and keeps its time. */
  updateSummary(barcode: string, product: ProductSummary): Promise<void>;
  deleteEntry(barcode: string): Promise<void>;
}

export interface CollectionItem {
  barcode: string;
  addedAt: string;
  product: ProductSummary;
}

export interface Collection {
  id: string;
  name: string;
  createdAt: string;
  /** Newest first. */
  items: readonly CollectionItem[];
}

export interface CollectionService {
  /** Oldest first; `null` until `loadAll` has resolved. */
  collections: Observable<readonly Collection[] | null>;
  loadAll(): Promise<void>;
  /** Resolves to the new collection's id. */
  createCollection(name: string): Promise<string>;
  renameCollection(collectionId: string, name: string): Promise<void>;
  deleteCollection(collectionId: string): Promise<void>;
  /** Undoes `deleteCollection`. */
  restoreCollection(collection: Collection): Promise<void>;
  /** Adds the item, or replaces the one with its barcode. Also undoes a removal. */
  saveItem(collectionId: string, item: CollectionItem): Promise<void>;
  /** Replaces the product's summary in each collection that holds it. */
  updateSummary(barcode: string, product: ProductSummary): Promise<void>;
  removeItem(collectionId: string, barcode: string): Promise<void>;
}

export interface LabelResult {
  barcode: string;
  ingredientsText: string;
  kind: ProductKind;
  /** The user's name for a product that has none in a database. */
  name: string | null;
  /** Whether a database had the product too, so that a phone without that record lacks its alerts. */
  hasDatabaseRecord: boolean;
}

export interface LabelResultService {
  /** Increases when any label result changes, on this phone or through sync. */
  changeCount: Observable<number>;
  getResult(barcode: string): Promise<LabelResult | null>;
  saveResult(result: LabelResult): Promise<void>;
  deleteResult(barcode: string): Promise<void>;
}
