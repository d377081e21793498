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
  /** For each word of a statement's cue, the statement's value. */
  statementsByWord: ReadonlyMap<number, string>;
}

export interface LinkedItem {
  /** The index of the item's far word. */
  end: number;
  /** What joins the item to the previous one. */
  link: 'comma' | 'and' | 'nor';
}

/** Bounds the words that are read for one cue. */
export const MAX_SCOPE_LENGTH = 40;
const MAX_SKIPPED_WORDS = 6;

export function createClaimContext(
  words: readonly Word[],
  matches: readonly TermMatch[],
): ClaimContext {
  const termsByWord = new Map<number, TermMatch>();
  const statementsByWord = new Map<number, string>();
  for (const match of matches) {
    if (match.category === 'derivative') continue;
    for (let index = match.first; index <= match.last; index++) {
      if (match.category === 'statement')
        statementsByWord.set(index, match.value);
      else if (!termsByWord.has(index)) termsByWord.set(index, match);
    }
  }
  return { words, termsByWord, statementsByWord };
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
    (isLinkWord(word) || (nextWord?.token === word?.token && !word?.isRepaired))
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
  if (direction === 1) return term?.last ?? end;
  // Read backwards, the item also includes its modifier: "refined sugar free".
  const start = term?.first ?? end;
  const hasModifier =
    getBoundary(context, start, -1) === 'none' &&
    isSkipped(context, start - 1, -1);
  return hasModifier ? start - 1 : start;
}

function canBeNegated(
  { words, termsByWord }: ClaimContext,
  index: number,
): boolean {
  return (
    termsByWord.has(index) ||
    isFoodWord(words[index]) ||
    hasClass(words[index], 'inci')
  );
}

/** True at "with" and "traces" in "no gluten, with milk" and "no gluten, traces of milk". */
function startsClause(
  { words, statementsByWord }: ClaimContext,
  index: number,
): boolean {
  return (
    statementsByWord.has(index) ||
    (hasClass(words[index], 'link') && !hasClass(words[index], 'of'))
  );
}

function findNextItem(
  context: ClaimContext,
  index: number,
  direction: Direction,
): LinkedItem | null {
  const boundary = getBoundary(context, index, direction);
  const neighbour = context.words[index + direction];
  const isNor = hasClass(neighbour, 'nor');
  const hasLinkWord = isNor || hasClass(neighbour, 'and');
  const isLinked =
    boundary === 'separator' ||
    boundary === 'conjunction' ||
    (hasLinkWord && (boundary === 'none' || boundary === 'dash'));
  if (!isLinked) return null;

  const linkIndex = hasLinkWord ? index + direction : index;
  if (!isNor && startsClause(context, linkIndex + direction)) return null;
  const end = findItemEnd(context, linkIndex, direction);
  if (!canBeNegated(context, end)) return null;
  if (isNor) return { end, link: 'nor' };
  return {
    end,
    link: hasLinkWord || boundary === 'conjunction' ? 'and' : 'comma',
  };
}

/** The items that follow, in `direction`, the item whose far word is at `firstEnd`. */
export function readLinkedItems(
  context: ClaimContext,
  firstEnd: number,
  direction: Direction,
): LinkedItem[] {
  const items: LinkedItem[] = [];
  let item = findNextItem(context, firstEnd, direction);
  while (item && Math.abs(item.end - firstEnd) <= MAX_SCOPE_LENGTH) {
    items.push(item);
    item = findNextItem(context, item.end, direction);
  }
  return items;
}
