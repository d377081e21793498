import type { TextMatch } from './text.type';

export const COSMETIC_CLASSES = [
  'sulfates',
  'parabens',
  'silicones',
  'microplastics',
  'endocrine_disruptors',
  'formaldehyde_releasers',
] as const;

export type CosmeticClass = (typeof COSMETIC_CLASSES)[number];

export interface CosmeticFlag {
  class: CosmeticClass;
  matches: TextMatch[];
}
