import type { LanguageTerms } from '../../types/term.type';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import inci from './inci.json';
import it from './it.json';
import nl from './nl.json';
import bg from './partial/bg.json';
import ca from './partial/ca.json';
import cs from './partial/cs.json';
import fi from './partial/fi.json';
import hr from './partial/hr.json';
import hu from './partial/hu.json';
import nordic from './partial/nordic.json';
import other from './partial/other.json';
import ro from './partial/ro.json';
import th from './partial/th.json';
import pl from './pl.json';
import pt from './pt.json';

export const LANGUAGE_TERMS: readonly LanguageTerms[] = [
  en,
  es,
  fr,
  de,
  it,
  pt,
  nl,
  pl,
  inci,
  bg,
  ca,
  cs,
  fi,
  hr,
  hu,
  nordic,
  ro,
  th,
  other,
];
