import type { RequestHandler } from 'express';
import type { JsonObject } from '../readJsonLines';
import { getTags, type Catalog } from './catalog';
import { sendHtml } from './faults';
import { getQuery, selectFields, type Query } from './recordResponse';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const MAX_ANONYMOUS_PAGE = 10;
const GRADES_FROM_WORST: unknown[] = ['e', 'd', 'c', 'b', 'a'];

const countryNames = new Intl.DisplayNames('en', {
  type: 'region',
  fallback: 'none',
});

/** `GET /api/v2/search` on the food database. */
export function createCategorySearchHandler({
  databases,
}: Catalog): RequestHandler {
  return (request, response) => {
    const query = getQuery(request);
    const page = Number(query.page) || 1;
    if (page > MAX_ANONYMOUS_PAGE) return sendHtml(response, 401);

    const filters = getTagFilters(query);
    const getRank =
      query.sort_by === 'nutriscore_score' ? getGradeRank : getScanCount;
    const matches = [...databases.off.values()]
      .filter(record =>
        filters.every(([field, filter]) =>
          matchesFilter(getTags(record, field), filter),
        ),
      )
      .sort((first, second) => getRank(second) - getRank(first));

    const pageSize = Math.min(
      Number(query.page_size) || DEFAULT_PAGE_SIZE,
      MAX_PAGE_SIZE,
    );
    const skip = (page - 1) * pageSize;
    const records = matches.slice(skip, skip + pageSize);
    return response.json({
      count: matches.length,
      // The provider echoes a requested page as a string.
      page: query.page ?? page,
      page_count: records.length,
      page_size: pageSize,
      skip,
      products: records.map(record => selectFields(record, request)),
    });
  };
}

/** Other parameters and an unknown `cc` are ignored. */
function getTagFilters(query: Query): [field: string, filter: string][] {
  const filters = Object.entries(query).filter(([name]) =>
    name.endsWith('_tags'),
  );
  const { cc = '' } = query;
  const country = /^[a-z]{2}$/.test(cc) && countryNames.of(cc.toUpperCase());
  if (country) {
    filters.push([
      'countries_tags',
      `en:${country.toLowerCase().replaceAll(' ', '-')}`,
    ]);
  }
  return filters;
}

/** In `filter`, a comma is AND, a vertical bar is OR and a leading hyphen is NOT. */
function matchesFilter(tags: unknown[], filter: string): boolean {
  const matchesTerm = (term: string): boolean =>
    term.startsWith('-') ? !tags.includes(term.slice(1)) : tags.includes(term);
  return filter.split(',').every(terms => terms.split('|').some(matchesTerm));
}

function getGradeRank(record: JsonObject): number {
  return GRADES_FROM_WORST.indexOf(record.nutriscore_grade);
}

function getScanCount(record: JsonObject): number {
  return Number(record.unique_scans_n) || 0;
}
