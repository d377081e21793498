import { decodeEntity } from 'html-entities';

/** The database escapes some texts twice: `&amp;quot;`. */
const ENTITY = /&(?:amp;)?(#?\w{1,10});/g;
const LINE_BREAK_TAG = /<\/?(?:br|p|div|li|ul)\b[^<>]{0,200}>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|strong|span|font|sub|sup|small)(?:\s+[\w-]+=[^<>]{0,200})?\s*>/gi;
/** Allergen underscores, soft hyphens and zero-width characters. */
const INVISIBLE_MARKUP = /[_\u00ad\u200b-\u200d\ufeff]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const TYPOGRAPHIC_LIGATURE = /[\ufb00-\ufb04]/g;
/** Most texts have only printable Latin-1 characters and need no cleaning. */
const IRREGULAR_CHARACTER = /[^ -%'-;=-^`-~\u00c0-\u00ff]/;

function collapseWhitespace(whitespace: string): string {
  const lineCount = whitespace.split(/\r\n|[\r\n]/).length;
  if (lineCount === 1) return ' ';
  return lineCount === 2 ? '\n' : '\n\n';
}

function removeHtml(text: string): string {
  const decoded = text.includes('&')
    ? text.replace(ENTITY, (_entity, name) => decodeEntity(`&${name};`))
    : text;
  if (!decoded.includes('<')) return decoded;
  return decoded.replace(LINE_BREAK_TAG, '\n').replace(INLINE_TAG, '');
}

/** The text for display: no entities, tags, underscores or repeated spaces. */
export function cleanText(text: string): string {
  if (!IRREGULAR_CHARACTER.test(text) && !text.includes('  '))
    return text.trim();
  return removeHtml(text)
    .normalize('NFC')
    .replace(INVISIBLE_MARKUP, '')
    .replace(TYPOGRAPHIC_LIGATURE, ligature => ligature.normalize('NFKC'))
    .replace(IRREGULAR_WHITESPACE, collapseWhitespace)
    .trim();
}
