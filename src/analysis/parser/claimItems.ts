import type {
  Boundary,
  TermMatch,
  Word,
} from '../../types/ingredientList.type';
import { hasClass, isFoodWord, isLinkWord } from '../terms/wordClasses';

/** 1 reads the words after a cue ("free from milk"), -1 those before it ("milk-free"). */
export type Direction = 1 | -1;

export interface ClaimContext {
  words: readonly Word[];
  /** For each word of a term, the longest term that includes it. */
  termsByWord: ReadonlyMap<number, TermMatch>;
}

const MAX_SKIPPED_WORDS = 6;

export function createClaimContext(
  words: readonly Word[],
  matches: readonly TermMatch[],
): ClaimContext {
  const termsByWord = new Map<number, TermMatch>();
  for (const match of matches) {
    if (match.category === 'statement' || match.category === 'derivative')
      continue;
    for (let index = match.first; index <= match.last; index++) {
      if (!termsByWord.has(index)) termsByWord.set(index, match);
    }
  }
  return { words, termsByWord };
}

/** The boundary between the word at `index` and its neighbour in `direction`. */
export function getBoundary(
  { words }: ClaimContext,
  index: number,
  direction: Direction,
): Boundary {
  return words[direction === 1 ? index + 1 : index]?.boundary ?? 'sentence';
}

/** Whether the claim is about the word after `index`: "no added X", "sans huile de X". */
function isSkipped(
  { words, termsByWord }: ClaimContext,
  index: number,
  direction: Direction,
): boolean {
  const word = words[index];
  const nextWord = words[index + direction];
  if (
    direction === 1 &&
    (isLinkWord(word) || (nextWord?.token === word?.token && !word?.isGuessed))
  )
    return true;
  return (
    hasClass(word, 'filler') &&
    (!termsByWord.has(index) || hasClass(nextWord, 'of'))
  );
}

/** The far end of the term or word next to `index`. */
export function findItemEnd(
  context: ClaimContext,
  index: number,
  direction: Direction,
): number {
  let end = index + direction;
  while (
    getBoundary(context, end, direction) === 'none' &&
    isSkipped(context, end, direction)
  ) {
    if (Math.abs(end - index) === MAX_SKIPPED_WORDS) break;
    end += direction;
  }
  const term = context.termsByWord.get(end);
  if (!term) return end;
  return direction === 1 ? term.last : term.first;
}

function canBeDenied(
  { words, termsByWord }: ClaimContext,
  index: number,
): boolean {
  return (
    termsByWord.has(index) ||
    isFoodWord(words[index]) ||
    hasClass(words[index], 'inci')
  );
}

/** The far end of the next item of a series, and what links it to the item at `index`. */
export function findNextItem(
  context: ClaimContext,
  index: number,
  direction: Direction,
): { end: number; link: 'comma' | 'and' | 'nor' } | null {
  const boundary = getBoundary(context, index, direction);
  const neighbour = context.words[index + direction];
  const isNor = hasClass(neighbour, 'nor');
  const hasLinkWord = isNor || hasClass(neighbour, 'and');
  const isLinked =
    boundary === 'separator' ||
    boundary === 'conjunction' ||
    (hasLinkWord && (boundary === 'none' || boundary === 'dash'));
  if (!isLinked) return null;

  const end = findItemEnd(
    context,
    hasLinkWord ? index + direction : index,
    direction,
  );
  if (!canBeDenied(context, end)) return null;
  if (isNor) return { end, link: 'nor' };
  return {
    end,
    link: hasLinkWord || boundary === 'conjunction' ? 'and' : 'comma',
  };
}
