import type {
  Presence,
  TermMatch,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import {
  createClaimContext,
  findClaimScope,
  type ClaimContext,
  type Direction,
} from './findClaimScope';

/** Statements about the adjacent term or series of terms. */
const CLAIMS: Record<string, { presence: Presence; direction: Direction }> = {
  negationBefore: { presence: 'negated', direction: 1 },
  negationAfter: { presence: 'negated', direction: -1 },
  precautionAfter: { presence: 'precautionary', direction: -1 },
};

/** No label warns of traces of these, so they show that the list has resumed. */
const STAPLE_MARKERS = ['salt', 'sugar'];

function setPresence(
  words: readonly Word[],
  { first, last }: WordRange,
  presence: Presence,
): void {
  for (const word of words.slice(first, last + 1)) {
    word.presence = presence;
    word.token.presence = presence;
  }
}

function endsPrecaution({ category, value }: TermMatch): boolean {
  if (category === 'novaMarker') return STAPLE_MARKERS.includes(value);
  return (
    category === 'statement' && (value === 'contains' || value === 'heading')
  );
}

/** A precaution runs to the end of its sentence or bracket, or to the next statement. */
function findPrecautionEnd(
  words: readonly Word[],
  cue: TermMatch,
  stopIndexes: ReadonlySet<number>,
): number {
  const cueDepth = words[cue.first]?.depth ?? 0;
  for (let index = cue.last + 1; ; index++) {
    const word = words[index];
    if (!word || word.boundary === 'sentence' || word.depth < cueDepth)
      return index - 1;
    if (word.depth === cueDepth && stopIndexes.has(index)) return index - 1;
  }
}

/** Sets the `presence` of the words that precautions and "free from" claims cover. */
export function markPresence(
  words: readonly Word[],
  matches: readonly TermMatch[],
): void {
  let stopIndexes: Set<number> | undefined;
  let claimContext: ClaimContext | undefined;
  let precautionEnd = -1;
  // "We cannot guarantee that it is nut-free" is a precaution, not a claim.
  let disclaimerEnd = -1;

  for (const cue of matches) {
    if (
      cue.category !== 'statement' ||
      words[cue.first]?.presence === 'negated'
    )
      continue;
    const claim = CLAIMS[cue.value];
    if (claim && cue.first > disclaimerEnd) {
      claimContext ??= createClaimContext(words, matches);
      const scope = findClaimScope(claimContext, cue, claim.direction);
      if (scope) setPresence(words, scope, claim.presence);
    } else if (cue.value === 'precaution' || cue.value === 'disclaimer') {
      if (cue.last > precautionEnd) {
        stopIndexes ??= new Set(
          matches.filter(endsPrecaution).map(match => match.first),
        );
        precautionEnd = findPrecautionEnd(words, cue, stopIndexes);
        setPresence(
          words,
          { first: cue.first, last: precautionEnd },
          'precautionary',
        );
      }
      if (cue.value === 'disclaimer') disclaimerEnd = precautionEnd;
    }
  }
}
