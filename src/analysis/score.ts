import type { Additive, AdditiveRisk } from '../types/additive.type';
import type { ScoreParts } from '../types/evaluation.type';
import type { Light, NovaGroup, NutriScore } from '../types/product.type';

export const MAX_SCORE_PARTS: Record<keyof ScoreParts, number> = {
  nova: 50,
  nutriscore: 30,
  additives: 20,
};

/** Points that one additive subtracts from the additive part. */
export const ADDITIVE_PENALTIES: Record<AdditiveRisk, number> = {
  high: 6,
  moderate: 3,
  low: 0,
  none: 0,
  not_assessed: 0,
};

const NOVA_POINTS: Record<NovaGroup, number> = { 1: 50, 2: 40, 3: 25, 4: 5 };
const NUTRISCORE_POINTS: Record<NutriScore, number> = {
  a: 30,
  b: 24,
  c: 16,
  d: 8,
  e: 0,
};
const NOVA_LIGHTS: Record<NovaGroup, Light> = {
  1: 'green',
  2: 'green',
  3: 'orange',
  4: 'red',
};

const PART_NAMES = ['nova', 'nutriscore', 'additives'] as const;
const MIN_KNOWN_PART_COUNT = 2;
const MIN_GREEN_SCORE = 70;
const MIN_ORANGE_SCORE = 40;

interface ScoreInputs {
  nova: NovaGroup | null;
  nutriscore: NutriScore | null;
  /** Distinct additives. `null` is unknown; an empty array is additive-free. */
  additives: Additive[] | null;
}

function calculateAdditivePoints(additives: Additive[]): number {
  const penalty = additives.reduce(
    (sum, additive) => sum + ADDITIVE_PENALTIES[additive.risk],
    0,
  );
  return Math.max(0, MAX_SCORE_PARTS.additives - penalty);
}

export function getScoreParts({
  nova,
  nutriscore,
  additives,
}: ScoreInputs): ScoreParts {
  return {
    nova: nova === null ? null : NOVA_POINTS[nova],
    nutriscore: nutriscore === null ? null : NUTRISCORE_POINTS[nutriscore],
    additives: additives === null ? null : calculateAdditivePoints(additives),
  };
}

/** Rescales the known parts to 0-100. Returns `null` when fewer than two are known. */
export function calculateScore(parts: ScoreParts): number | null {
  let knownPartCount = 0;
  let points = 0;
  let maxPoints = 0;
  for (const name of PART_NAMES) {
    const partPoints = parts[name];
    if (partPoints === null) continue;
    knownPartCount += 1;
    points += partPoints;
    maxPoints += MAX_SCORE_PARTS[name];
  }
  if (knownPartCount < MIN_KNOWN_PART_COUNT) return null;
  return Math.round((100 * points) / maxPoints);
}

/** `nova` decides the light; `score` is used only when `nova` is unknown. */
export function getLight(nova: NovaGroup | null, score: number | null): Light {
  if (nova !== null) return NOVA_LIGHTS[nova];
  if (score === null) return 'grey';
  if (score >= MIN_GREEN_SCORE) return 'green';
  return score >= MIN_ORANGE_SCORE ? 'orange' : 'red';
}
