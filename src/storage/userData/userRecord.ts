import { z } from 'zod';
import type { SyncRecord } from '../../api/schema';
import {
  productKindSchema,
  productSummarySchema,
} from '../../types/product.type';
import { ALLERGENS, DIETS } from '../../types/profile.type';

/** The unit of storage and of sync. A tombstone has `deleted` set and keeps its fields. */
export type UserRecord = SyncRecord;
export type RecordType = UserRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<
  UserRecord,
  { type: Type }
>;

/** A new version of a record, before it has a timestamp. */
export type RecordDraft = {
  [Type in RecordType]: Omit<RecordOf<Type>, 'updatedAt'>;
}[RecordType];

/** UTC with milliseconds, so that timestamps sort as text. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const baseSchema = z.object({
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const userRecordSchema: z.ZodType<UserRecord> = z.discriminatedUnion(
  'type',
  [
    baseSchema.extend({
      type: z.literal('member'),
      id: z.string(),
      name: z.string(),
      createdAt: timestampSchema,
    }),
    baseSchema.extend({
      type: z.literal('allergen'),
      id: z.string(),
      memberId: z.string(),
      allergen: z.enum(ALLERGENS),
    }),
    baseSchema.extend({
      type: z.literal('diet'),
      memberId: z.string(),
      diet: z.enum(DIETS),
    }),
    baseSchema.extend({
      type: z.literal('avoidTerm'),
      memberId: z.string(),
      term: z.string(),
    }),
    baseSchema.extend({
      type: z.literal('historyEntry'),
      barcode: z.string(),
      scannedAt: timestampSchema,
      product: productSummarySchema,
    }),
    baseSchema.extend({
      type: z.literal('collection'),
      id: z.string(),
      name: z.string(),
      createdAt: timestampSchema,
    }),
    baseSchema.extend({
      type: z.literal('collectionItem'),
      collectionId: z.string(),
      barcode: z.string(),
      addedAt: timestampSchema,
      product: productSummarySchema,
    }),
    baseSchema.extend({
      type: z.literal('labelResult'),
      barcode: z.string(),
      ingredientsText: z.string(),
      kind: productKindSchema,
      name: z.string().nullable(),
      hasDatabaseRecord: z.boolean(),
    }),
  ],
);

/** The fields that identify a record. */
export type RecordKey =
  | Pick<RecordOf<'member' | 'allergen' | 'collection'>, 'type' | 'id'>
  | Pick<RecordOf<'diet'>, 'type' | 'memberId' | 'diet'>
  | Pick<RecordOf<'avoidTerm'>, 'type' | 'memberId' | 'term'>
  | Pick<RecordOf<'historyEntry' | 'labelResult'>, 'type' | 'barcode'>
  | Pick<RecordOf<'collectionItem'>, 'type' | 'collectionId' | 'barcode'>;

export function getRecordId(key: RecordKey): string {
  switch (key.type) {
    case 'member':
    case 'allergen':
    case 'collection':
      return `${key.type}/${key.id}`;
    case 'diet':
      return `${key.type}/${key.memberId}/${key.diet}`;
    case 'avoidTerm':
      return `${key.type}/${key.memberId}/${key.term}`;
    case 'historyEntry':
    case 'labelResult':
      return `${key.type}/${key.barcode}`;
    case 'collectionItem':
      return `${key.type}/${key.collectionId}/${key.barcode}`;
  }
}

export function filterByType<Type extends RecordType>(
  records: readonly UserRecord[],
  ...types: Type[]
): RecordOf<Type>[] {
  return records.filter((record): record is RecordOf<Type> =>
    types.some(type => type === record.type),
  );
}

export function isLive(record: UserRecord): boolean {
  return !record.deleted;
}

export function toTombstone(record: RecordDraft): RecordDraft {
  return { ...record, deleted: true };
}

export function toTimestamp(time: number | string): string {
  return new Date(time).toISOString();
}
