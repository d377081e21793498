import { z } from 'zod';
import { removeDuplicates } from '../helpers/unique.helper';
import type { SearchResult } from '../types/lookup.type';
import { parseIdentity } from './provider/parseIdentity';
import {
  createProviderApi,
  SEARCH_TIMEOUT_MS,
  SEARCHES_PER_MINUTE,
  type ProviderDependencies,
} from './provider/providerApi';
import {
  createListSchema,
  IDENTITY_FIELDS,
  identityRecordSchema,
} from './provider/providerRecord';

const HIT_COUNT = 30;
const LUCENE_OPERATORS = /[+\-&|!(){}[\]^"“”~*?:\\/<>=]/g;

const searchResponseSchema = z
  .object({
    hits: createListSchema(identityRecordSchema),
    timed_out: z.boolean().catch(false),
  })
  // An empty page after a timeout does not show that nothing matches.
  .refine(body => body.hits.length > 0 || !body.timed_out);

export interface SearchService {
  /** Searches food by name or brand. Never rejects. */
  searchByName(query: string, signal?: AbortSignal): Promise<SearchResult>;
}

export function createSearchService({
  endpoints,
  isOnline,
  locale,
}: ProviderDependencies): SearchService {
  const api = createProviderApi({
    baseUrl: endpoints.nameSearchUrl,
    requestsPerMinute: SEARCHES_PER_MINUTE,
    isOnline,
  });

  return {
    searchByName: async (query, signal) => {
      const plainQuery = removeQuerySyntax(query);
      if (!plainQuery) return { status: 'found', hits: [] };

      const { language } = locale.getValue();
      const params = {
        q: plainQuery,
        langs: language === 'en' ? 'en' : `${language},en`,
        page_size: HIT_COUNT,
        fields: IDENTITY_FIELDS,
      };
      const response = await api.fetchJson('/search', searchResponseSchema, {
        params,
        signal,
        timeout: SEARCH_TIMEOUT_MS,
      });
      if (response.status === 'failed') return response;

      const hits = response.body.hits
        .filter(record => record.code)
        .map(record => parseIdentity(record, language));
      return {
        status: 'found',
        hits: removeDuplicates(hits, hit => hit.barcode),
      };
    },
  };
}

/** The provider parses Lucene syntax. Lower case also disables AND, OR and NOT. */
function removeQuerySyntax(query: string): string {
  return query
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(LUCENE_OPERATORS, ' ')
    .split(/[\s,]+/)
    .map(word => word.replace(/^'+/, ''))
    .filter(Boolean)
    .join(' ');
}
