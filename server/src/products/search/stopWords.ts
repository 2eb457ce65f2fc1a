import type {SearchWord} from './searchTerms';

const createTermSet = (text: string): Set<string> => new Set(text.split(/\s+/));

const GERMAN_FUNCTION_WORDS = `fuer fuers fur gegen wegen bei beim mit und oder von vom vor nach zu
  zum zur im in ins an am auf aus unter ueber um seit waehrend durch als der die das den dem des
  ein eine einer einen einem ich mich mir man es sich mein meine meinen meinem meiner was wie welche
  welcher welches etwas sehr viel immer oft einmal bitte ist sind bin habe hab hat kann muss
  soll darf tun tut gibt hilft helfen wirkt brauche suche nehmen bekommen`;

const GERMAN_GENERIC_WORDS = `mittel medikament medikamente medikamenten arznei arzneimittel medizin
  praeparat praeparate wirkstoff pillen packung beschwerden problem probleme symptome erkrankung
  krankheit leiden stoerung stoerungen syndrom morbus mangel werte typ behandlung behandeln therapie
  hilfe lindern stoppen loswerden entfernen vorbeugen vorbeugung prophylaxe gut gute gutes beste
  bestes besten kaufen preis apotheke beipackzettel packungsbeilage nebenwirkung nebenwirkungen
  wechselwirkungen wirkung dosierung dosis einnahme`;

const ENGLISH_FUNCTION_WORDS = `for against with and or of the to from on my that what which how is
  can have need take help helps something`;

const ENGLISH_GENERIC_WORDS = `medicine medicines medication medications meds drug drugs remedy
  remedies substance pills relief treatment therapy prevention problem problems symptoms disease
  disorder syndrome deficiency type best leaflet dosage side effects`;

/** Terms that say nothing about a product. A query loses them without a notice. */
export const STOP_TERMS = createTermSet(`${GERMAN_FUNCTION_WORDS} ${GERMAN_GENERIC_WORDS}
  ${ENGLISH_FUNCTION_WORDS} ${ENGLISH_GENERIC_WORDS}`);

/** Terms that exclude the next word. */
export const NEGATION_TERMS = createTermSet('ohne kein keine nicht ausser without not no');

/** Keeps the stop words when nothing else was typed, since they may start a name. */
export const removeStopWords = <Word extends SearchWord>(words: Word[]): Word[] => {
  const meaningfulWords = words.filter(({term}) => !STOP_TERMS.has(term));
  return meaningfulWords.length > 0 ? meaningfulWords : words;
};
