/** The limit that a user reached, which the paywall names. */
export type PremiumFeature =
  'scans' | 'history' | 'diets' | 'avoidTerms' | 'labelPhoto';

export interface Tier {
  dailyScanLimit: number;
  visibleHistoryLimit: number;
  /** Diet and avoid-term alerts. Allergen alerts belong to every tier. */
  hasPersonalAlerts: boolean;
  hasLabelAnalysis: boolean;
}

export const FREE_TIER: Tier = {
  dailyScanLimit: 5,
  visibleHistoryLimit: 20,
  hasPersonalAlerts: false,
  hasLabelAnalysis: false,
};

const PREMIUM_TIER: Tier = {
  dailyScanLimit: Infinity,
  visibleHistoryLimit: Infinity,
  hasPersonalAlerts: true,
  hasLabelAnalysis: true,
};

export function getTier({ isPremium }: { isPremium: boolean }): Tier {
  return isPremium ? PREMIUM_TIER : FREE_TIER;
}
