import { z } from 'zod';

const routeSchema = z.enum([
  'food',
  'cosmetics',
  'categorySearch',
  'nameSearch',
]);

/** `faults.ts` defines each response. */
const faultSchema = z.enum([
  'unavailable',
  'unavailable_without_cors',
  'rate_limited',
  'published_rate_limit',
  'html_body',
  'truncated_json',
  'empty_body',
  'database_error',
  'slow',
  'timeout',
  'dropped_connection',
]);

export const faultsSchema = z.partialRecord(routeSchema, faultSchema);

/** `food` and `cosmetics` are the product reads of the two databases. */
export type ProviderRoute = z.infer<typeof routeSchema>;
export type Fault = z.infer<typeof faultSchema>;
export type Faults = z.infer<typeof faultsSchema>;

/** Every route answers 503. */
export const PROVIDER_OUTAGE: Faults = {
  food: 'unavailable',
  cosmetics: 'unavailable',
  categorySearch: 'unavailable',
  nameSearch: 'unavailable',
};

export interface LoggedRequest {
  route: ProviderRoute;
  /** The requested code of a product read; `null` for a search. */
  barcode: string | null;
  query: Record<string, string>;
  userAgent: string | null;
  xUserAgent: string | null;
  hasAuthorization: boolean;
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

export interface SampleSummary {
  barcode: string;
  name: string | null;
  description: string;
  kind: 'food' | 'cosmetic';
  thumbnailUrl: string | null;
}
