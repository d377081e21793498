import { MAX_INGREDIENTS_LENGTH } from '../analysis/limits';
import { createObservable } from '../helpers/observable.helper';
import { normalizeInput } from '../helpers/validation.helper';
import type { UserDatabase } from '../storage/userData/userDatabase';
import { toTombstone } from '../storage/userData/userRecord';
import type { LabelResultService } from '../types/userData.type';

/** Throws past the limit, because truncation could remove an allergen. */
function normalizeIngredients(text: string): string {
  const normalized = text.split('\n').map(normalizeInput).join('\n').trim();
  if (normalized.length > MAX_INGREDIENTS_LENGTH) {
    throw new RangeError(
      `ingredientsText has ${normalized.length} characters; the limit is ${MAX_INGREDIENTS_LENGTH}`,
    );
  }
  return normalized;
}

export function createLabelResultService(
  database: UserDatabase,
): LabelResultService {
  const changeCount = createObservable(0);
  const countChange = () => changeCount.setValue(changeCount.getValue() + 1);
  database.addIndex({
    stageChanges: async changes =>
      changes.some(({ type }) => type === 'labelResult')
        ? [{ apply: countChange }]
        : [],
    reset: countChange,
  });

  const readResult = (barcode: string) =>
    database.records.readLive({ type: 'labelResult', barcode });

  return {
    changeCount,

    async getResult(barcode) {
      const record = await readResult(barcode);
      if (!record) return null;
      const { ingredientsText, kind, name, hasDatabaseRecord } = record;
      return { barcode, ingredientsText, kind, name, hasDatabaseRecord };
    },

    saveResult: ({ barcode, ingredientsText, kind, name, hasDatabaseRecord }) =>
      database.editRecords(() => [
        {
          type: 'labelResult',
          barcode,
          ingredientsText: normalizeIngredients(ingredientsText),
          kind,
          name: normalizeInput(name ?? '') || null,
          hasDatabaseRecord,
          deleted: false,
        },
      ]),

    deleteResult: barcode =>
      database.editRecords(async () => {
        const record = await readResult(barcode);
        return record ? [toTombstone(record)] : [];
      }),
  };
}
