import type {
  Boundary,
  TermMatch,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import { hasClass, isFoodWord, isLinkWord } from '../terms/wordClasses';

/** 1 reads the words after a cue ("free from milk"), -1 those before it ("milk-free"). */
export type Direction = 1 | -1;

export interface ClaimContext {
  words: readonly Word[];
  /** For each word of a term, the longest term that includes it. */
  termsByWord: ReadonlyMap<number, TermMatch>;
}

/** Bounds the words that are read for one cue. */
const MAX_SCOPE_LENGTH = 40;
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
function getBoundary(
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
    hasClass(word, '@filler') &&
    (!termsByWord.has(index) || hasClass(nextWord, '@of'))
  );
}

/** The far end of the term or word next to `index`. */
function findItemEnd(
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

/** Whether the sentence or bracket names no ingredient from `index` on in `direction`. */
function isClauseEnd(
  context: ClaimContext,
  index: number,
  direction: Direction,
): boolean {
  const { words, termsByWord } = context;
  for (let distance = 0; distance < MAX_SCOPE_LENGTH; distance++) {
    const current = index + distance * direction;
    const next = words[current + direction];
    if (!next || getBoundary(context, current, direction) === 'sentence')
      return true;
    if (next.depth < (words[index]?.depth ?? 0)) return true;
    if (next.presence === 'negated') return true;
    if (isFoodWord(next) || termsByWord.has(current + direction)) return false;
  }
  return false;
}

/**
 * The far end of a series such as "milk, egg and soy" that starts with the item
 * at `firstEnd`. Commas count only in a series that ends its clause, and inside
 * an ingredient only "nor" continues a series: "harina sin gluten y huevo" has egg.
 */
function findSeriesEnd(
  context: ClaimContext,
  firstEnd: number,
  direction: Direction,
  isStandalone: boolean,
): number {
  const { words, termsByWord } = context;
  let confirmedEnd = firstEnd;
  let end = firstEnd;
  let hasComma = false;
  while (Math.abs(end - firstEnd) < MAX_SCOPE_LENGTH) {
    const boundary = getBoundary(context, end, direction);
    const neighbour = words[end + direction];
    const isNor = hasClass(neighbour, '@nor');
    const isConjunctionWord = isNor || hasClass(neighbour, '@and');
    const isSeparated = boundary === 'separator' || boundary === 'conjunction';
    if (!isSeparated && !(boundary === 'none' && isConjunctionWord)) break;
    if (!isStandalone && !isNor) break;

    const itemEnd = findItemEnd(
      context,
      isConjunctionWord ? end + direction : end,
      direction,
    );
    if (
      !termsByWord.has(itemEnd) &&
      !isFoodWord(words[itemEnd]) &&
      !hasClass(words[itemEnd], '@inci')
    )
      break;
    end = itemEnd;
    hasComma ||= boundary === 'separator';
    if (isNor || !hasComma) confirmedEnd = end;
  }
  return isClauseEnd(context, end, direction) ? end : confirmedEnd;
}

/** The words that the claim `cue` is about, or `null` when there are none. */
export function findClaimScope(
  context: ClaimContext,
  cue: TermMatch,
  direction: Direction,
): WordRange | null {
  const [nearEdge, farEdge] =
    direction === 1 ? [cue.last, cue.first] : [cue.first, cue.last];
  const boundary = getBoundary(context, nearEdge, direction);
  const isAttached =
    boundary === 'none' || boundary === (direction === 1 ? 'colon' : 'dash');
  if (!isAttached) return null;

  const isStandalone = isClauseEnd(context, farEdge, direction === 1 ? -1 : 1);
  const end = findSeriesEnd(
    context,
    findItemEnd(context, nearEdge, direction),
    direction,
    isStandalone,
  );
  return direction === 1
    ? { first: nearEdge + 1, last: end }
    : { first: end, last: nearEdge - 1 };
}
