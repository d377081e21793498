import type { LanguageTerms } from '../../types/term.type';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import inci from './inci.json';
import it from './it.json';
import ca from './partial/ca.json';
import nl from './partial/nl.json';
import nordic from './partial/nordic.json';
import other from './partial/other.json';
import th from './partial/th.json';
import pt from './pt.json';

export const LANGUAGE_TERMS: readonly LanguageTerms[] = [
  en,
  es,
  fr,
  de,
  it,
  pt,
  inci,
  nl,
  ca,
  nordic,
  th,
  other,
];
