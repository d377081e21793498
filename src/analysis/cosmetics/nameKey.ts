import { foldText } from '../../helpers/text.helper';

const SPELLING_VARIANT = /ph|th|y/g;
const COMMON_SPELLINGS: Record<string, string> = { ph: 'f', th: 't', y: 'i' };
const NON_ALPHANUMERIC = /[^a-z0-9]/g;

/** Gives INCI and Romance spellings of a folded word one key: "methyl", "metil". */
export function getWordKey(word: string): string {
  return word.replace(
    SPELLING_VARIANT,
    variant => COMMON_SPELLINGS[variant] ?? variant,
  );
}

/** The keys of the words of `name`, joined without separators. */
export function getNameKey(name: string): string {
  return foldText(name).split(NON_ALPHANUMERIC).map(getWordKey).join('');
}
