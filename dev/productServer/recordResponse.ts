import type { Request } from 'express';
import type { JsonObject } from '../readJsonLines';

export type Query = Record<string, string>;

/** The last value of a repeated parameter wins. */
export function getQuery(request: Request): Query {
  return Object.fromEntries(
    Object.entries(request.query).map(([name, value]) => [
      name,
      String([value].flat().at(-1)),
    ]),
  );
}

/** The URL of the record's drawing on this server; `null` for a record without an image. */
export function getImageUrl(
  record: JsonObject,
  request: Request,
  size: 200 | 400,
): string | null {
  if (!record.image_url) return null;
  return `${request.protocol}://${request.host}/images/${record.code}/${size}.png`;
}

/** Points the image URLs at this server, then keeps the requested fields that have a value. */
export function selectFields(record: JsonObject, request: Request): JsonObject {
  const fields = getQuery(request).fields?.split(',');
  const localRecord = {
    ...record,
    image_url: getImageUrl(record, request, 400),
    image_front_small_url: getImageUrl(record, request, 200),
  };
  return Object.fromEntries(
    Object.entries(localRecord).filter(
      ([field, value]) => value !== null && (fields?.includes(field) ?? true),
    ),
  );
}
