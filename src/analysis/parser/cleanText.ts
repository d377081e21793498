import { decode } from 'html-entities';

const LINE_BREAK_TAG = /<\/?(?:br|p|div|li|ul)\b[^<>]{0,200}>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|strong|span|font|sub|sup|small)(?:\s+[\w-]+=[^<>]{0,200})?\s*>/gi;
/** Allergen underscores, soft hyphens and zero-width characters. */
const INVISIBLE_MARKUP = /[_\u00ad\u200b-\u200d\ufeff]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const TYPOGRAPHIC_LIGATURE = /[\ufb00-\ufb04]/g;

function collapseWhitespace(whitespace: string): string {
  const lineCount = whitespace.split(/\r\n|[\r\n]/).length;
  if (lineCount === 1) return ' ';
  return lineCount === 2 ? '\n' : '\n\n';
}

function removeHtml(text: string): string {
  // The database escapes some texts twice: `&amp;quot;`.
  const decoded = text.includes('&') ? decode(decode(text)) : text;
  if (!decoded.includes('<')) return decoded;
  return decoded.replace(LINE_BREAK_TAG, '\n').replace(INLINE_TAG, '');
}

/** The text for display: no entities, tags, underscores or repeated spaces. */
export function cleanText(text: string): string {
  return removeHtml(text)
    .normalize('NFC')
    .replace(INVISIBLE_MARKUP, '')
    .replace(TYPOGRAPHIC_LIGATURE, ligature => ligature.normalize('NFKC'))
    .replace(IRREGULAR_WHITESPACE, collapseWhitespace)
    .trim();
}
