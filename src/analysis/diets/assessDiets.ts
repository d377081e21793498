import type { DietFinding, Evidence } from '../../types/evaluation.type';
import type { Nutriments } from '../../types/product.type';
import type { Diet } from '../../types/profile.type';
import { appendEvidence, createEvidence, TAG_EVIDENCE } from '../evidence';
import { quoteIngredient } from '../parser/quoteIngredient';
import type { ProductReading } from '../readProduct';
import { assessKeto } from './assessKeto';
import {
  findDietConflicts,
  type DietMatch,
  type IngredientDiet,
} from './findDietConflicts';

type EvidenceByState = Record<DietMatch['state'], Evidence[]>;

const ANALYSIS_TAGS: Record<
  IngredientDiet,
  Record<DietFinding['state'], string>
> = {
  vegan: {
    conflict: 'en:non-vegan',
    uncertain: 'en:maybe-vegan',
    unknown: 'en:vegan-status-unknown',
    not_detected: 'en:vegan',
  },
  vegetarian: {
    conflict: 'en:non-vegetarian',
    uncertain: 'en:maybe-vegetarian',
    unknown: 'en:vegetarian-status-unknown',
    not_detected: 'en:vegetarian',
  },
  palm_free: {
    conflict: 'en:palm-oil',
    uncertain: 'en:may-contain-palm-oil',
    unknown: 'en:palm-oil-content-unknown',
    not_detected: 'en:palm-oil-free',
  },
};

function collectTextEvidence({
  lists,
}: ProductReading): Record<IngredientDiet, EvidenceByState> {
  const evidence: Record<IngredientDiet, EvidenceByState> = {
    vegan: { conflict: [], uncertain: [] },
    vegetarian: { conflict: [], uncertain: [] },
    palm_free: { conflict: [], uncertain: [] },
  };
  for (const reading of lists) {
    for (const match of findDietConflicts(reading)) {
      const item = createEvidence(
        reading.source,
        quoteIngredient(reading.list, match),
      );
      for (const diet of match.diets)
        appendEvidence(evidence[diet][match.state], item);
    }
  }
  return evidence;
}

function assessDiet(
  diet: IngredientDiet,
  textEvidence: EvidenceByState,
  { main, records }: ProductReading,
): DietFinding {
  const hasTag = (state: DietFinding['state']): boolean =>
    records.some(record =>
      record.analysisTags.includes(ANALYSIS_TAGS[diet][state]),
    );

  for (const state of ['conflict', 'uncertain'] as const) {
    const evidence = textEvidence[state].concat(
      hasTag(state) ? [TAG_EVIDENCE] : [],
    );
    if (evidence.length > 0) return { state, evidence };
  }
  const { status } = main.list;
  // Without a list, a compatible tag comes from a claim on the package.
  const isChecked =
    status === 'missing'
      ? hasTag('not_detected')
      : status === 'recognised' && !hasTag('unknown');
  return { state: isChecked ? 'not_detected' : 'unknown', evidence: [] };
}

export function assessDiets(
  nutriments: Nutriments,
  reading: ProductReading,
): Record<Diet, DietFinding> {
  const evidence = collectTextEvidence(reading);
  return {
    vegan: assessDiet('vegan', evidence.vegan, reading),
    vegetarian: assessDiet('vegetarian', evidence.vegetarian, reading),
    keto: assessKeto(reading.main.list.kind, nutriments),
    palm_free: assessDiet('palm_free', evidence.palm_free, reading),
  };
}
