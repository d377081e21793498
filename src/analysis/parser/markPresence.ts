import type {
  Presence,
  TermMatch,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import {
  createClaimContext,
  type ClaimContext,
  type Direction,
} from './claimItems';
import { findClaimScope } from './findClaimScope';
import {
  createPrecautionContext,
  findPrecautionEnd,
  type PrecautionContext,
} from './findPrecautionEnd';

/** Statements about the adjacent term or series of terms. */
const CLAIMS: Record<string, { presence: Presence; direction: Direction }> = {
  negationBefore: { presence: 'negated', direction: 1 },
  negationAfter: { presence: 'negated', direction: -1 },
  precautionAfter: { presence: 'precautionary', direction: -1 },
};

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

/** "Suitable for" is a claim only where no "not" or "no longer" can precede it. */
function getStatementType(
  words: readonly Word[],
  { value, first }: TermMatch,
): string {
  if (value !== 'suitability') return value;
  const boundary = words[first]?.boundary;
  return boundary === 'sentence' || boundary === 'separator'
    ? 'negationBefore'
    : 'precaution';
}

/** Sets the `presence` of the words that precautions and "free from" claims cover. */
export function markPresence(
  words: readonly Word[],
  matches: readonly TermMatch[],
): void {
  let precautionContext: PrecautionContext | undefined;
  let claimContext: ClaimContext | undefined;
  let precautionEnd = -1;
  // "We cannot guarantee that it is nut-free" is a precaution, not a claim.
  let disclaimerEnd = -1;

  matches.forEach(cue => {
    if (
      cue.category !== 'statement' ||
      words[cue.first]?.presence === 'negated'
    )
      return;
    const type = getStatementType(words, cue);
    const claim = CLAIMS[type];
    if (claim && cue.first > disclaimerEnd) {
      claimContext ??= createClaimContext(words, matches);
      const scope = findClaimScope(claimContext, cue, claim.direction);
      if (scope) setPresence(words, scope, claim.presence);
    } else if (type === 'precaution' || type === 'disclaimer') {
      if (cue.last > precautionEnd) {
        precautionContext ??= createPrecautionContext(words, matches);
        precautionEnd = findPrecautionEnd(precautionContext, cue);
        setPresence(
          words,
          { first: cue.first, last: precautionEnd },
          'precautionary',
        );
      }
      if (type === 'disclaimer') disclaimerEnd = precautionEnd;
    }
  });
}
