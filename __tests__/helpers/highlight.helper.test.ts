import { splitHighlights } from '../../src/helpers/highlight.helper';
import type { Conflict } from '../../src/types/evaluation.type';

function buildConflict(
  state: 'contains' | 'may_contain',
  start: number,
  end: number,
): Conflict {
  const evidence = [
    { source: 'ingredients' as const, text: null, span: { start, end } },
  ];
  return { type: 'allergen', allergen: 'milk', state, evidence, memberIds: [] };
}

function getSegments(text: string, conflicts: Conflict[]) {
  return splitHighlights(text, conflicts).map(segment => [
    segment.text,
    segment.tone,
  ]);
}

test('evidence is highlighted in the tone of its conflict', () => {
  expect(
    getSegments('milk, salt, nuts', [
      buildConflict('contains', 0, 4),
      buildConflict('may_contain', 12, 16),
    ]),
  ).toEqual([
    ['milk', 'danger'],
    [', salt, ', null],
    ['nuts', 'caution'],
  ]);
});

test('a certain conflict wins where spans overlap', () => {
  expect(
    getSegments('soy milk', [
      buildConflict('may_contain', 0, 8),
      buildConflict('contains', 4, 8),
    ]),
  ).toEqual([
    ['soy ', 'caution'],
    ['milk', 'danger'],
  ]);
});

test('a flagged span is highlighted as a caution', () => {
  expect(
    splitHighlights('Aqua, Triclosan', [], [{ start: 6, end: 15 }]),
  ).toMatchObject([
    { text: 'Aqua, ', tone: null },
    { text: 'Triclosan', tone: 'caution' },
  ]);
});
