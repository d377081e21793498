import { z } from 'zod';
import {
  getAdditive,
  isFlaggedRisk,
  parseAdditiveTag,
} from '../../src/analysis/additiveCatalog';
import { additiveData } from '../../src/data/additives';
import { LANGUAGES } from '../../src/types/locale.type';

const { additives, authorities, explanations, findings, functions } =
  additiveData;
const codes = Object.keys(additives);

function createKeySchema(table: object) {
  return z.enum(Object.keys(table));
}

function createTableSchema(shape: z.ZodRawShape) {
  return z.record(z.string(), z.strictObject(shape));
}

const textSchema = z.record(z.enum(LANGUAGES), z.string().min(3).max(240));
const dataSchema = z.strictObject({
  additives: createTableSchema({
    name: textSchema,
    function: createKeySchema(functions),
    finding: createKeySchema(findings).optional(),
    group: createKeySchema(additives).optional(),
  }),
  authorities: z.record(z.string(), textSchema),
  explanations: z.partialRecord(createKeySchema(additives), textSchema),
  findings: createTableSchema({
    risk: z.enum(['none', 'low', 'moderate', 'high']),
    authority: createKeySchema(authorities),
    year: z.int().min(1950).nullable(),
    text: textSchema,
  }),
  functions: createTableSchema({ name: textSchema, explanation: textSchema }),
});

describe('bundled additive data', () => {
  it('has both languages and valid references in every record', () => {
    expect(dataSchema.safeParse(additiveData).error?.issues).toBeUndefined();
  });

  it('is keyed by normalised codes', () => {
    expect(codes.map(parseAdditiveTag)).toEqual(codes);
  });

  it('uses every finding', () => {
    const usedIds = new Set(
      Object.values(additives).map(additive => additive.finding),
    );

    expect(Object.keys(findings).filter(id => !usedIds.has(id))).toEqual([]);
  });

  it('has an explanation for each moderate and high risk additive', () => {
    const flaggedCodes = codes.filter(code =>
      isFlaggedRisk(getAdditive(code).risk),
    );

    expect(flaggedCodes).toContain('E250');
    expect(flaggedCodes.filter(code => !explanations[code])).toEqual([]);
  });

  it.each(LANGUAGES)('repeats no explanation in %s', language => {
    const texts = Object.values(explanations).map(text => text[language]);

    expect(new Set(texts).size).toBe(texts.length);
  });

  it('never calls an additive safe or harmless', () => {
    expect(
      JSON.stringify(additiveData).match(
        /\b(safe|harmless|segur[oa]s?|inocu[oa]s?)\b/gi,
      ),
    ).toBeNull();
  });
});
