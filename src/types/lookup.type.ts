import type { Product } from './product.type';

export interface Barcode {
  /** The product's one key, normalised as the databases normalise it. */
  code: string;
  /** The printed digits of a UPC-E code, under which some products are filed. */
  fallbackCode?: string;
}

/** `provider`: a 5xx or an unreadable body. `rate_limit`: the provider's limit is reached. */
export type LookupFailureCause = 'connection' | 'provider' | 'rate_limit';

export interface LookupFailure {
  status: 'failed';
  cause: LookupFailureCause;
  /** With `rate_limit`: the time until the next request is allowed. */
  retryAfterMs?: number;
}

export type LookupResult =
  /** `hasRefreshFailed`: `product` holds only an expired cached copy or a label result. */
  | { status: 'found'; product: Product; hasRefreshFailed: boolean }
  | { status: 'not_found' }
  | LookupFailure;

export interface SearchHit {
  barcode: string;
  name: string | null;
  brand: string | null;
  quantity: string | null;
  thumbnailUrl: string | null;
}

export type SearchResult =
  { status: 'found'; hits: SearchHit[] } | LookupFailure;
