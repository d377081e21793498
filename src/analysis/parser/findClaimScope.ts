import type {
  Boundary,
  TermMatch,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import { hasClass, isFoodWord, isNameWord } from '../terms/wordClasses';
import {
  findItemEnd,
  getBoundary,
  MAX_SCOPE_LENGTH,
  readLinkedItems,
  type ClaimContext,
  type Direction,
  type LinkedItem,
} from './claimItems';

/** The items that a cue could be about, in reading direction. */
interface Series {
  cue: TermMatch;
  /** The index of the far word of the item next to the cue. */
  firstEnd: number;
  linkedItems: LinkedItem[];
  /** The index of the far word of the last item. */
  end: number;
}

type Link = LinkedItem['link'];

/** What can stand between a cue and its subject: "free from: milk", "soja (traces)". */
const ATTACHING_BOUNDARIES: Record<Direction, Boundary[]> = {
  [1]: ['none', 'colon'],
  [-1]: ['none', 'dash', 'open'],
};
/** The links that continue a claim inside a list: "harina sin gluten y huevo" has egg. */
const INLINE_LINKS: Link[] = ['nor'];
const CONJUNCTION_LINKS: Link[] = ['nor', 'and'];
const ALL_LINKS: Link[] = ['nor', 'and', 'comma'];

/** Whether the sentence or bracket names no ingredient from `index` on in `direction`. */
function isClauseEnd(
  context: ClaimContext,
  index: number,
  direction: Direction,
): boolean {
  const { words, statementsByWord } = context;
  for (let distance = 0; distance < MAX_SCOPE_LENGTH; distance++) {
    const current = index + distance * direction;
    const next = words[current + direction];
    if (!next || getBoundary(context, current, direction) === 'sentence')
      return true;
    if (next.depth < (words[index]?.depth ?? 0)) return true;
    if (next.presence === 'negated') return true;
    if (direction === 1 && statementsByWord.has(current + 1)) return true;
    if (isNameWord(next)) return false;
  }
  return false;
}

function isOrdinaryIngredient(word: Word | undefined): boolean {
  return (
    hasClass(word, 'nutrient') || (isFoodWord(word) && !hasClass(word, 'alert'))
  );
}

/** Salt, sugar or cocoa past a comma shows that the commas separate ingredients. */
function resemblesList(
  { words }: ClaimContext,
  { linkedItems }: Series,
): boolean {
  const commaIndex = linkedItems.findIndex(item => item.link === 'comma');
  return linkedItems
    .slice(commaIndex)
    .some(item => isOrdinaryIngredient(words[item.end]));
}

/** The links that continue a claim such as "free from wheat, milk and egg". */
function getForwardLinks(context: ClaimContext, series: Series): Link[] {
  const { words } = context;
  const { cue, firstEnd, linkedItems, end } = series;
  const cueBoundary = words[cue.first]?.boundary;
  // Unlike "no" or "sin", a phrase such as "does not contain" introduces a series.
  const isPhrase = cue.last > cue.first;
  // "Ingredients: no added sugar, milk and eggs".
  const opensList =
    (!isPhrase && cue.first === 0 && end === words.length - 1) ||
    cueBoundary === 'colon';
  if (opensList || !isClauseEnd(context, cue.first, -1)) return INLINE_LINKS;

  const links = linkedItems.map(item => item.link);
  const isAnnounced =
    words[cue.last + 1]?.boundary === 'colon' ||
    (isPhrase && cue.first > 0 && cueBoundary === 'sentence');
  const isUnambiguous = isAnnounced || links[links.length - 1] === 'nor';
  // "No added sugar and almonds" has almonds.
  if (!isUnambiguous && hasClass(words[firstEnd], 'nutrient'))
    return INLINE_LINKS;

  const isSeries =
    isUnambiguous || (links.includes('and') && !resemblesList(context, series));
  return isSeries && isClauseEnd(context, end, 1)
    ? ALL_LINKS
    : CONJUNCTION_LINKS;
}

/** The links that continue "wheat, milk and egg free", but not "milk, gluten free". */
function getBackwardLinks(context: ClaimContext, series: Series): Link[] {
  const { words, statementsByWord } = context;
  const { cue, linkedItems, end } = series;
  const isDeclared = statementsByWord.get(end - 1) === 'contains';
  if (isDeclared || !isClauseEnd(context, cue.last, 1)) return INLINE_LINKS;

  // "Almonds, gluten and dairy free" is a list that ends in a claim.
  const opensList =
    words[end]?.boundary === 'colon' ||
    words[end]?.presence === 'precautionary' ||
    (end === 0 && statementsByWord.get(cue.last + 1) !== 'heading');
  const isSeries =
    linkedItems[0]?.link !== 'comma' &&
    !opensList &&
    !resemblesList(context, series);
  return isSeries && isClauseEnd(context, end, -1)
    ? ALL_LINKS
    : CONJUNCTION_LINKS;
}

/** The words that the claim `cue` is about, or `null` when there are none. */
export function findClaimScope(
  context: ClaimContext,
  cue: TermMatch,
  direction: Direction,
): WordRange | null {
  const cueEdge = direction === 1 ? cue.last : cue.first;
  const boundary = getBoundary(context, cueEdge, direction);
  if (!ATTACHING_BOUNDARIES[direction].includes(boundary)) return null;

  const firstEnd = findItemEnd(context, cueEdge, direction);
  const linkedItems = readLinkedItems(context, firstEnd, direction);
  const end = linkedItems[linkedItems.length - 1]?.end ?? firstEnd;
  const getLinks = direction === 1 ? getForwardLinks : getBackwardLinks;
  const links = getLinks(context, { cue, firstEnd, linkedItems, end });

  let scopeEnd = firstEnd;
  for (const item of linkedItems) {
    if (!links.includes(item.link)) break;
    scopeEnd = item.end;
  }
  return direction === 1
    ? { first: cue.last + 1, last: scopeEnd }
    : { first: scopeEnd, last: cue.first - 1 };
}
