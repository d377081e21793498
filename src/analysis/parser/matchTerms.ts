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

function crossBoundary(
  node: TrieNode,
  boundary: Boundary,
): TrieNode | undefined {
  if (boundary === 'none') return node;
  const symbol = BOUNDARY_SYMBOLS[boundary];
  return symbol ? node.children?.get(symbol) : undefined;
}

/** Every occurrence of a pattern in `words`, by first word, then longest first. */
export function matchTerms(
  trie: TrieNode,
  words: readonly Word[],
): Candidate[] {
  const candidates: Candidate[] = [];

  function addCandidate(
    meaning: TermMeaning,
    first: number,
    last: number,
  ): void {
    const { category, value } = meaning;
    const candidate = { category, value, first, last, meaning };
    let index = candidates.length;
    while (index > 0) {
      const previous = candidates[index - 1];
      if (previous?.first !== first || previous.last >= last) break;
      candidates[index--] = previous;
    }
    candidates[index] = candidate;
  }

  function visitNode(node: TrieNode, first: number, last: number): void {
    node.meanings?.forEach(meaning => addCandidate(meaning, first, last));
    const nextWord = words[last + 1];
    const parent = nextWord && crossBoundary(node, nextWord.boundary);
    if (parent) followEdges(parent, first, last + 1);
  }

  function followEdges(
    { children }: TrieNode,
    first: number,
    index: number,
  ): void {
    if (!children) return;
    for (const key of words[index]?.entry?.keys ?? []) {
      const child = children.get(key);
      if (child) visitNode(child, first, index);
    }
    const wildcardChild = children.get('*');
    if (wildcardChild) visitNode(wildcardChild, first, index);
  }

  for (let index = 0; index < words.length; index++) {
    followEdges(trie, index, index);
  }
  return candidates;
}
