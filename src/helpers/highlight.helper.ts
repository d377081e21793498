import type { Conflict } from '../types/evaluation.type';
import type { TextSpan } from '../types/text.type';
import { isCertainConflict } from './verdictText.helper';

export interface TextSegment {
  start: number;
  text: string;
  tone: 'danger' | 'caution' | null;
}

/** Splits `text` at the conflicts' evidence and at `flaggedSpans`. Where spans overlap, a certain conflict wins. */
export function splitHighlights(
  text: string,
  conflicts: Conflict[],
  flaggedSpans: TextSpan[] = [],
): TextSegment[] {
  const spans = conflicts.flatMap(conflict =>
    conflict.evidence.flatMap(({ span }) =>
      span ? [{ ...span, isCertain: isCertainConflict(conflict) }] : [],
    ),
  );
  spans.push(...flaggedSpans.map(span => ({ ...span, isCertain: false })));
  const offsets = new Set([
    0,
    ...spans.flatMap(({ start, end }) => [start, end]),
  ]);
  const segmentStarts = [...offsets]
    .filter(offset => offset < text.length)
    .sort((first, second) => first - second);

  return segmentStarts.map((start, index) => {
    const coveringSpans = spans.filter(
      span => span.start <= start && start < span.end,
    );
    const tone = coveringSpans.some(span => span.isCertain)
      ? 'danger'
      : 'caution';
    return {
      start,
      text: text.slice(start, segmentStarts[index + 1]),
      tone: coveringSpans.length > 0 ? tone : null,
    };
  });
}
