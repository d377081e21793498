import { ALLERGENS, type Allergen } from '../../types/profile.type';
import { readText } from '../readText';

const LANGUAGE_PREFIX = /^[a-z]{2}:/;
const IRREGULAR_TAGS = new Map<string, Allergen[]>([
  ['en:soybeans', ['soy']],
  ['en:sesame-seeds', ['sesame']],
  ['en:sulphur-dioxide-and-sulphites', ['sulphites']],
  ['en:none', []],
]);

/** The allergens of a database tag, which can be free text: `es:Grasa de la leche`. */
export function readAllergenTag(tag: string): Allergen[] {
  const allergen =
    ALLERGENS[ALLERGENS.indexOf(tag.slice('en:'.length) as Allergen)];
  if (allergen) return [allergen];
  const text = tag.replace(LANGUAGE_PREFIX, '').replace(/-/g, ' ');
  return (
    IRREGULAR_TAGS.get(tag) ??
    readText(text, 'database', { kind: 'food' }).allergens.map(
      match => match.allergen,
    )
  );
}
