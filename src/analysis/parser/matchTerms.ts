import type {
  Boundary,
  TermMatch,
  Word,
} from '../../types/ingredientList.type';
import type { TermMeaning } from '../../types/term.type';
import type { TrieNode } from '../terms/termTrie';

export interface Candidate extends TermMatch {
  meaning: TermMeaning;
}

/** A pattern continues past these boundaries only where it has their symbol. */
const BOUNDARY_SYMBOLS: Partial<Record<Boundary, string>> = {
  open: '(',
  colon: '(',
  close: ')',
};

const UNKNOWN_KEYS = ['@unknown'];

/** Keeps `candidates` ordered by first word, then longest first. */
function insertCandidate(candidates: Candidate[], candidate: Candidate): void {
  let index = candidates.length;
  while (index > 0) {
    const previous = candidates[index - 1];
    if (previous?.first !== candidate.first || previous.last >= candidate.last)
      break;
    candidates[index--] = previous;
  }
  candidates[index] = candidate;
}

/** Every occurrence of a pattern in `words`: by trie, by first word, then longest first. */
export function matchTerms(
  tries: readonly TrieNode[],
  words: readonly Word[],
): Candidate[] {
  const candidates: Candidate[] = [];

  function addCandidates(
    meanings: TermMeaning[],
    first: number,
    last: number,
  ): void {
    meanings.forEach(meaning => {
      const { category, value } = meaning;
      insertCandidate(candidates, { category, value, first, last, meaning });
    });
  }

  function visitNode(
    { meanings, children }: TrieNode,
    first: number,
    last: number,
  ): void {
    if (meanings) addCandidates(meanings, first, last);
    const nextWord = children && words[last + 1];
    if (!nextWord) return;
    if (nextWord.boundary === 'none')
      return followEdges(children, nextWord, first, last + 1);

    const symbol = BOUNDARY_SYMBOLS[nextWord.boundary];
    const symbolNode = symbol ? children.get(symbol) : undefined;
    if (symbolNode?.meanings) addCandidates(symbolNode.meanings, first, last);
    if (symbolNode?.children)
      followEdges(symbolNode.children, nextWord, first, last + 1);
  }

  function followEdges(
    edges: Map<string, TrieNode>,
    word: Word,
    first: number,
    index: number,
  ): void {
    const keys = word.entry ? word.entry.keys : UNKNOWN_KEYS;
    for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
      const node = edges.get(keys[keyIndex] as string);
      if (node) visitNode(node, first, index);
    }
    const wildcardNode = index > first && edges.get('*');
    if (wildcardNode) visitNode(wildcardNode, first, index);
  }

  tries.forEach(({ children }) => {
    if (children)
      words.forEach((word, index) => followEdges(children, word, index, index));
  });
  return candidates;
}
