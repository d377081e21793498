import { ALLERGENS, type Allergen } from '../../types/profile.type';
import { readText } from '../readText';

const LANGUAGE_PREFIX = /^[a-z]{2}:/;
const STANDARD_TAGS = new Map<string, Allergen[]>([
  ...ALLERGENS.map((allergen): [string, Allergen[]] => [
    `en:${allergen}`,
    [allergen],
  ]),
  ['en:soybeans', ['soy']],
  ['en:sesame-seeds', ['sesame']],
  ['en:sulphur-dioxide-and-sulphites', ['sulphites']],
  ['en:none', []],
]);

function readFreeText(tag: string): Allergen[] {
  const text = tag.replace(LANGUAGE_PREFIX, '').replace(/-/g, ' ');
  const { allergens } = readText(text, 'database', { kind: 'food' });
  return allergens.map(match => match.allergen);
}

/** The allergens of a database tag, which can be free text: `es:Grasa de la leche`. */
export function readAllergenTag(tag: string): Allergen[] {
  return STANDARD_TAGS.get(tag) ?? readFreeText(tag);
}
