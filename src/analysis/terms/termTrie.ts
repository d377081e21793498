import type { TermMeaning, TrieNode } from '../../types/term.type';

export interface PatternElement {
  alternatives: string[];
  isOptional: boolean;
}

export function createTrieNode(): TrieNode {
  return { children: null, meanings: null };
}

/** Parses a pattern such as `lait|creme @of? coco`. */
export function parsePattern(pattern: string): PatternElement[] {
  return pattern.split(' ').map(element => {
    const isOptional = element.endsWith('?');
    const alternatives = (isOptional ? element.slice(0, -1) : element).split(
      '|',
    );
    return { alternatives, isOptional };
  });
}

function ensureChild(node: TrieNode, key: string): TrieNode {
  node.children ??= new Map();
  let child = node.children.get(key);
  if (!child) {
    child = createTrieNode();
    node.children.set(key, child);
  }
  return child;
}

/** Several languages list "gluten", and one match for it is enough. */
function impliesMeaning(existing: TermMeaning, added: TermMeaning): boolean {
  return (
    !existing.isHomograph &&
    !existing.isException &&
    !added.isException &&
    existing.category === added.category &&
    existing.value === added.value
  );
}

export function insertPattern(
  node: TrieNode,
  elements: readonly PatternElement[],
  meaning: TermMeaning,
  index = 0,
): void {
  const element = elements[index];
  if (!element) {
    node.meanings ??= [];
    if (!node.meanings.some(other => impliesMeaning(other, meaning)))
      node.meanings.push(meaning);
    return;
  }
  if (element.isOptional) insertPattern(node, elements, meaning, index + 1);
  element.alternatives.forEach(key =>
    insertPattern(ensureChild(node, key), elements, meaning, index + 1),
  );
}
