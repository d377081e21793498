import type {
  Boundary,
  TermMatch,
  WordRange,
} from '../../types/ingredientList.type';
import { hasClass, isNameWord } from '../terms/wordClasses';
import {
  findItemEnd,
  findNextItem,
  getBoundary,
  type ClaimContext,
  type Direction,
} from './claimItems';

/** Bounds the words that are read for one cue. */
const MAX_SCOPE_LENGTH = 40;
/** What can stand between a cue and its subject: "free from: milk", "soja (traces)". */
const ATTACHING_BOUNDARIES: Record<Direction, Boundary[]> = {
  [1]: ['none', 'colon'],
  [-1]: ['none', 'dash', 'open'],
};

/** Whether the sentence or bracket names no ingredient from `index` on in `direction`. */
function isClauseEnd(
  context: ClaimContext,
  index: number,
  direction: Direction,
): boolean {
  const { words } = context;
  for (let distance = 0; distance < MAX_SCOPE_LENGTH; distance++) {
    const current = index + distance * direction;
    const next = words[current + direction];
    if (!next || getBoundary(context, current, direction) === 'sentence')
      return true;
    if (next.depth < (words[index]?.depth ?? 0)) return true;
    if (next.presence === 'negated') return true;
    if (isNameWord(next)) return false;
  }
  return false;
}

/** Inside an ingredient only "nor" continues a claim: "harina sin gluten y huevo" has egg. */
function findInlineSeriesEnd(
  context: ClaimContext,
  firstEnd: number,
  direction: Direction,
): number {
  let end = firstEnd;
  while (Math.abs(end - firstEnd) < MAX_SCOPE_LENGTH) {
    const item = findNextItem(context, end, direction);
    if (item?.link !== 'nor') break;
    end = item.end;
  }
  return end;
}

/**
 * Commas continue a claim only in a series that fills its sentence and is
 * announced by its cue or has a conjunction: "wheat, milk and egg free", but
 * not "milk, gluten free".
 */
function findStandaloneSeriesEnd(
  context: ClaimContext,
  firstEnd: number,
  direction: Direction,
  isAnnounced: boolean,
): number {
  let endBeforeComma: number | null = null;
  let end = firstEnd;
  let isSeries = isAnnounced;
  while (Math.abs(end - firstEnd) < MAX_SCOPE_LENGTH) {
    const item = findNextItem(context, end, direction);
    if (!item) break;
    if (item.link === 'comma') endBeforeComma ??= end;
    // Read backwards, the conjunction comes before the commas.
    else isSeries ||= direction === 1 || endBeforeComma === null;
    end = item.end;
  }
  return isSeries && isClauseEnd(context, end, direction)
    ? end
    : (endBeforeComma ?? end);
}

/** Whether the cue opens the list itself: "Ingredients: no added sugar, milk and eggs". */
function opensList(
  { words }: ClaimContext,
  cue: TermMatch,
  firstEnd: number,
  end: number,
): boolean {
  const coversText = cue.first === 0 && end === words.length - 1;
  return (
    coversText ||
    words[cue.first]?.boundary === 'colon' ||
    hasClass(words[firstEnd], 'nutrient')
  );
}

function findScopeEnd(
  context: ClaimContext,
  cue: TermMatch,
  direction: Direction,
): number {
  const { words } = context;
  const [nearEdge, farEdge] =
    direction === 1 ? [cue.last, cue.first] : [cue.first, cue.last];
  const firstEnd = findItemEnd(context, nearEdge, direction);
  const inlineEnd = findInlineSeriesEnd(context, firstEnd, direction);
  if (!isClauseEnd(context, farEdge, direction === 1 ? -1 : 1))
    return inlineEnd;

  const followsSentence =
    cue.first > 0 && words[cue.first]?.boundary === 'sentence';
  const isAnnounced =
    followsSentence || words[cue.last + 1]?.boundary === 'colon';
  const end = findStandaloneSeriesEnd(
    context,
    firstEnd,
    direction,
    direction === 1 && isAnnounced,
  );
  return direction === 1 && opensList(context, cue, firstEnd, end)
    ? inlineEnd
    : end;
}

/** The words that the claim `cue` is about, or `null` when there are none. */
export function findClaimScope(
  context: ClaimContext,
  cue: TermMatch,
  direction: Direction,
): WordRange | null {
  const boundary = getBoundary(
    context,
    direction === 1 ? cue.last : cue.first,
    direction,
  );
  if (!ATTACHING_BOUNDARIES[direction].includes(boundary)) return null;
  const end = findScopeEnd(context, cue, direction);
  return direction === 1
    ? { first: cue.last + 1, last: end }
    : { first: end, last: cue.first - 1 };
}
