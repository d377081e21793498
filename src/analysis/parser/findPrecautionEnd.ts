import type { TermMatch, Word } from '../../types/ingredientList.type';
import { hasClass, isLinkWord, isNameWord } from '../terms/wordClasses';

export interface PrecautionContext {
  words: readonly Word[];
  /** The words at which a precaution ends although its sentence continues. */
  stopIndexes: ReadonlySet<number>;
  allergenIndexes: ReadonlySet<number>;
}

/** No label warns of traces of salt or sugar, so they show that a list has resumed. */
const STOP_VALUES = ['contains', 'heading', 'salt', 'sugar'];

export function createPrecautionContext(
  words: readonly Word[],
  matches: readonly TermMatch[],
): PrecautionContext {
  const stopIndexes = new Set<number>();
  const allergenIndexes = new Set<number>();
  for (const { category, value, first, last } of matches) {
    if (STOP_VALUES.includes(value)) stopIndexes.add(first);
    if (category !== 'allergen') continue;
    for (let index = first; index <= last; index++) allergenIndexes.add(index);
  }
  return { words, stopIndexes, allergenIndexes };
}

/** Whether a sentence has only allergens, as after a misread comma: "May contain egg. Soy." */
function isAllergenSentence(
  { words, allergenIndexes }: PrecautionContext,
  start: number,
): boolean {
  for (let index = start; ; index++) {
    const word = words[index];
    if (!word || (index > start && word.boundary === 'sentence')) return true;
    const isConnective =
      isLinkWord(word) || hasClass(word, 'and') || hasClass(word, 'filler');
    if (!isConnective && !allergenIndexes.has(index)) return false;
  }
}

/** Whether the word at `index` names the next part of the product: "; Sauce: soy beans". */
function isSubheading(
  { words, allergenIndexes }: PrecautionContext,
  index: number,
): boolean {
  const word = words[index];
  return (
    word?.boundary === 'separator' &&
    words[index + 1]?.boundary === 'colon' &&
    isNameWord(word) &&
    !allergenIndexes.has(index)
  );
}

/** A precaution runs to the end of its sentence or bracket, or to the next statement. */
export function findPrecautionEnd(
  context: PrecautionContext,
  cue: TermMatch,
): number {
  const { words, stopIndexes } = context;
  const cueDepth = words[cue.first]?.depth ?? 0;
  for (let index = cue.last + 1; ; index++) {
    const word = words[index];
    const hasEnded =
      !word ||
      word.depth < cueDepth ||
      (word.depth === cueDepth &&
        (stopIndexes.has(index) || isSubheading(context, index))) ||
      (word.boundary === 'sentence' && !isAllergenSentence(context, index));
    if (hasEnded) return index - 1;
  }
}
