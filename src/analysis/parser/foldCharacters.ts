import { foldText } from '../../helpers/text.helper';

const NON_ASCII = /[\u0080-\uffff]/g;
const LIGATURE = /[ßœæ]/g;
const LIGATURE_LETTERS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae' };
const LIGATURES = Object.keys(LIGATURE_LETTERS);

/** A cache of `foldText`, seeded with the letters that Unicode does not decompose. */
const foldedCharacters: Record<string, string> = { ł: 'l', Ł: 'l' };

function foldCharacter(character: string): string {
  const folded = (foldedCharacters[character] ??= foldText(character));
  return folded.length === 1 ? folded : character;
}

/** Like `foldText`, but an index into the result is also an index into `text`. */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII, foldCharacter).toLowerCase();
}

export function hasLigatures(foldedText: string): boolean {
  return LIGATURES.some(ligature => foldedText.includes(ligature));
}

export function expandLigatures(foldedText: string): string {
  return foldedText.replace(
    LIGATURE,
    ligature => LIGATURE_LETTERS[ligature] ?? ligature,
  );
}
