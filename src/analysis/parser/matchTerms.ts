import type {
  Boundary,
  TermMatch,
  Word,
} from '../../types/ingredientList.type';
import type { ProductKind } from '../../types/product.type';
import type { TermMeaning, TrieNode } from '../../types/term.type';
import type { TermIndex } from '../terms/termIndex';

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
  { trie, cosmeticTrie }: TermIndex,
  words: readonly Word[],
  kind: ProductKind,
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
    if (symbolNode) followEdges(symbolNode.children, nextWord, first, last + 1);
  }

  function followEdges(
    edges: TrieNode['children'],
    word: Word,
    first: number,
    index: number,
  ): void {
    if (!edges) return;
    const keys = word.entry ? word.entry.keys : UNKNOWN_KEYS;
    for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
      const node = edges.get(keys[keyIndex] as string);
      if (node) visitNode(node, first, index);
    }
    const wildcardNode = index > first && edges.get('*');
    if (wildcardNode) visitNode(wildcardNode, first, index);
  }

  words.forEach((word, index) => {
    const nodes = word.entry?.startNodes;
    if (!nodes) return followEdges(trie.children, word, index, index);
    for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++)
      visitNode(nodes[nodeIndex] as TrieNode, index, index);
  });
  if (kind === 'cosmetic')
    words.forEach((word, index) =>
      followEdges(cosmeticTrie.children, word, index, index),
    );
  return candidates;
}
