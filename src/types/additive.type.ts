import type { LocalizedText } from './locale.type';

export type AdditiveRisk =
  'none' | 'low' | 'moderate' | 'high' | 'not_assessed';

/** A conclusion of a regulator or scientific body that supports a risk level. */
export interface RiskFinding {
  text: LocalizedText;
  authority: LocalizedText;
  year: number | null;
}

export interface Additive {
  /** E-code without a subtype, such as `E450` or `E150d`. */
  code: string;
  /** `null` when the code is missing from the bundled data. */
  name: LocalizedText | null;
  /** The functional class, such as "Emulsifier". */
  functionName: LocalizedText | null;
  explanation: LocalizedText | null;
  risk: AdditiveRisk;
  finding: RiskFinding | null;
}
