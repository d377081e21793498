import type { AdditiveRisk } from '../../types/additive.type';
import type { LocalizedText } from '../../types/locale.type';
import additives from './additives.json';
import authorities from './authorities.json';
import explanations from './explanations.json';
import findings from './findings.json';
import functions from './functions.json';

interface AdditiveRecord {
  name: LocalizedText;
  /** Key of `functions`. */
  function: string;
  /** Key of `findings`. Absent when the additive is not assessed. */
  finding?: string;
  /** The general code that includes this one: `E150` for `E150d`. */
  group?: string;
}

interface FindingRecord {
  risk: Exclude<AdditiveRisk, 'not_assessed'>;
  /** Key of `authorities`. */
  authority: string;
  year: number | null;
  text: LocalizedText;
}

interface FunctionRecord {
  name: LocalizedText;
  /** Used for an additive that has no entry in `explanations`. */
  explanation: LocalizedText;
}

interface AdditiveData {
  additives: Record<string, AdditiveRecord>;
  authorities: Record<string, LocalizedText>;
  explanations: Record<string, LocalizedText>;
  findings: Record<string, FindingRecord>;
  functions: Record<string, FunctionRecord>;
}

/**
 * Metro's inline requires defer a named import until its first use. Read this
 * object only inside functions, so that the tables are not loaded at start-up.
 */
export const additiveData: AdditiveData = {
  additives,
  authorities,
  explanations,
  findings: findings as Record<string, FindingRecord>,
  functions,
};
