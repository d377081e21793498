import type { Evidence } from '../types/evaluation.type';
import type { TextMatch } from '../types/text.type';

/** The text that a finding comes from. Only `ingredients` is displayed, so only it has spans. */
export type TextSource = Exclude<Evidence['source'], 'nutrition'>;

export const TAG_EVIDENCE: Evidence = {
  source: 'database',
  text: null,
  span: null,
};

export function createEvidence(
  source: TextSource,
  { text, start, end }: TextMatch,
): Evidence {
  return {
    source,
    text: text.includes('\n')
      ? text.replace(/-\n/g, '-').replace(/\n+/g, ' ')
      : text,
    span: source === 'ingredients' ? { start, end } : null,
  };
}

/** Appends `item` unless `evidence` already ends with the same tag or with overlapping words. */
export function appendEvidence(evidence: Evidence[], item: Evidence): void {
  const previous = evidence[evidence.length - 1];
  const isRepeated =
    previous?.span && item.span
      ? item.span.start < previous.span.end &&
        previous.span.start < item.span.end
      : previous?.source === item.source && previous.text === item.text;
  if (!isRepeated) evidence.push(item);
}
