import { additiveData } from '../data/additives';
import type { Additive, AdditiveRisk } from '../types/additive.type';

const LANGUAGE_PREFIX = /^[a-z]{2}:/;
/** Captures the number and its letter, and drops a Roman-numeral subtype. */
const E_NUMBER = /^e(\d{3,4}[a-hj]?)(?:[ivx]+|\([ivx]+\))?$/;
const IRREGULAR_CODES = new Map([
  // Modified starch and caramel colour of an unstated type.
  ['e14xx', 'E14xx'],
  ['e15x', 'E150'],
  // Alternative numbers of propylene glycol and nitrogen.
  ['e490', 'E1520'],
  ['e931', 'E941'],
  // The letter after E161h, not a Roman numeral.
  ['e161i', 'E161i'],
]);

/**
 * Converts a database tag or a code to an E-code without a subtype: `en:e450i`
 * and `E450(i)` give `E450`. Returns `null` when `tag` has no E-number.
 */
export function parseAdditiveTag(tag: string): string | null {
  const id = tag.toLowerCase().replace(LANGUAGE_PREFIX, '');
  const match = E_NUMBER.exec(id);
  return IRREGULAR_CODES.get(id) ?? (match ? `E${match[1]}` : null);
}

/** Most codes are already keys of the catalogue, which saves parsing them. */
function normalizeCode(code: string): string | null {
  return additiveData.additives[code]?.function ? code : parseAdditiveTag(code);
}

function getAssessment(
  findingId: string | undefined,
): Pick<Additive, 'risk' | 'finding'> {
  const finding = findingId ? additiveData.findings[findingId] : undefined;
  const authority = finding && additiveData.authorities[finding.authority];
  if (!finding || !authority) return { risk: 'not_assessed', finding: null };
  return {
    risk: finding.risk,
    finding: { text: finding.text, authority, year: finding.year },
  };
}

/** Resolves a subtype to its parent. A code missing from the bundled data is `not_assessed`. */
export function getAdditive(code: string): Additive {
  const parentCode = normalizeCode(code);
  const record = parentCode && additiveData.additives[parentCode];
  if (!record) {
    return {
      code: parentCode ?? code,
      name: null,
      functionName: null,
      explanation: null,
      risk: 'not_assessed',
      finding: null,
    };
  }
  const functionalClass = additiveData.functions[record.function];
  return {
    code: parentCode,
    name: record.name,
    functionName: functionalClass?.name ?? null,
    explanation:
      additiveData.explanations[parentCode] ??
      functionalClass?.explanation ??
      null,
    ...getAssessment(record.finding),
  };
}

/**
 * Removes duplicates, and a general code such as `E150` when `codes` also has a
 * member such as `E150d`. Keeps the order of first occurrence.
 */
export function mergeAdditiveCodes(codes: readonly string[]): string[] {
  const distinctCodes = [
    ...new Set(codes.map(code => normalizeCode(code) ?? code)),
  ];
  const generalCodes = new Set(
    distinctCodes.map(code => additiveData.additives[code]?.group),
  );
  return distinctCodes.filter(code => !generalCodes.has(code));
}

export function isFlaggedRisk(risk: AdditiveRisk): boolean {
  return risk === 'moderate' || risk === 'high';
}
