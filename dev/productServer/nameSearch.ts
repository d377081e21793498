import type { RequestHandler } from 'express';
import { foldText } from '../../src/helpers/text.helper';
import type { JsonObject } from '../readJsonLines';
import type { Catalog } from './catalog';
import { getQuery, selectFields } from './recordResponse';

const DEFAULT_PAGE_SIZE = 10;
/** Stricter than the provider, which accepts well-formed Lucene syntax. */
const LUCENE_SYNTAX = /["()[\]{}:^~\\/]/;

/** `GET /search` on the name search host, which has food only. */
export function createNameSearchHandler({
  databases,
}: Catalog): RequestHandler {
  return (request, response) => {
    const query = getQuery(request);
    if (!query.q || LUCENE_SYNTAX.test(query.q)) {
      return response.status(400).json({ detail: 'q is missing or malformed' });
    }

    const words = foldText(query.q).split(/\s+/);
    const matches = [...databases.off.values()].filter(record =>
      matchesWords(record, words),
    );
    const page = Number(query.page) || 1;
    const pageSize = Number(query.page_size) || DEFAULT_PAGE_SIZE;
    return response.json({
      hits: matches
        .slice((page - 1) * pageSize, page * pageSize)
        .map(record =>
          selectFields({ ...record, brands: listBrands(record) }, request),
        ),
      count: matches.length,
      is_count_exact: true,
      page,
      page_size: pageSize,
      page_count: Math.ceil(matches.length / pageSize),
      timed_out: false,
    });
  };
}

function matchesWords(record: JsonObject, words: string[]): boolean {
  const text = foldText(
    [record.product_name, record.generic_name, record.brands].join(' '),
  );
  return words.every(word => text.includes(word));
}

function listBrands({ brands }: JsonObject): string[] | null {
  return brands ? String(brands).split(/\s*,\s*/) : null;
}
