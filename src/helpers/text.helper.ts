const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, for comparing and searching text that users typed. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
